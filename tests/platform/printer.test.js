import * as Print from 'expo-print';
import { Platform } from 'react-native';
import { markup, renderHtmlDocument } from '../../src/pdf/html.js';
import { createPrinter } from '../../src/platform/printer.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'print.pdf' })) }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ bytes: async () => new Uint8Array(), delete: () => {} })),
}));

afterEach(() => jest.restoreAllMocks());

async function printOn(operatingSystem) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  await createPrinter().printToPdf(renderHtmlDocument({ styles: '', body: markup`Text` }));
  return Print.printToFileAsync.mock.lastCall[0];
}

test('Android receives the margins as an @page rule', async () => {
  expect((await printOn('android')).html).toContain('@page');
});

test('iOS receives no @page rule, which would apply its margins twice', async () => {
  expect((await printOn('ios')).html).not.toContain('@page');
});
