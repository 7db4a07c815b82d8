import * as fc from 'fast-check';
import { formatPence, MAX_AMOUNT_PENCE, parsePence } from '../../src/domain/money.js';

test.each([
  ['£1,200', 120_000],
  ['1200.5', 120_050],
  [' £ 1 200.50 ', 120_050],
  ['.99', 99],
  ['0', 0],
  ['19.99', 1999],
])('parsePence reads "%s" as %i pence', (text, expectedPence) => {
  expect(parsePence(text)).toBe(expectedPence);
});

test.each(['12,50', '1.200', '1.200,50', '1,20,000', '4 00', '-5', '1e3', '£', '.', '', 'ten'])(
  'parsePence refuses "%s"',
  (text) => {
    expect(parsePence(text)).toBeNull();
  },
);

test('formatPence groups thousands and shows two decimals', () => {
  expect(formatPence(120_005)).toBe('£1,200.05');
});

test('parsePence inverts formatPence', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_PENCE), (pence) => parsePence(formatPence(pence)) === pence),
  );
});
