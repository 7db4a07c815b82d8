import { execFileSync } from 'node:child_process';
import {
  fillField,
  getButton,
  openTabs,
  pressButton,
  pressControl,
  receiveSharedFile,
} from './preview.js';

const BUILD_TIMEOUT_MS = 180_000;

/** Completes the builder's first step. `purpose` is the start of its label, such as "Show shared care". */
export async function startPack(page, { purpose, statement = '' }) {
  await openTabs(page, 'Case', 'Pack');
  await pressButton(page, 'Start a pack');
  await pressControl(page, 'radio', new RegExp(`^${purpose}`));
  await fillField(page, 'Your statement', statement);
  await pressButton(page, 'Choose what goes in');
}

export function waitUntilPackReady(page) {
  return getButton(page, 'Share PDF').waitFor({ timeout: BUILD_TIMEOUT_MS });
}

/** Goes from the builder's second step to the shared `{ fileName, path }`. */
export async function finishPack(page) {
  await pressButton(page, 'Check the index');
  const sharedFile = await receiveSharedFile(page, 'Make the PDF');
  await waitUntilPackReady(page);
  return sharedFile;
}

/** Returns the text of each page, laid out in lines. Needs poppler's pdftotext. */
export function readPageTexts(pdfPath) {
  return execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}
