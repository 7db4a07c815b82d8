// Joins screenshots into the images of the README and the user guide. Run `npm run screenshots` first.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { createImageStrip } from './support/createImageStrip.js';

const OUTPUT_DIRECTORY = 'docs/images';

const SCREENS_BY_IMAGE = {
  overview: [
    'light/home-payer',
    'light/nights-month',
    'light/payments-list',
    'light/pack-index',
    'dark/timeline',
  ],
  nights: ['light/nights-month', 'light/nights-pattern', 'light/nights-sheet', 'light/nights-year'],
  payments: [
    'light/payments-list',
    'light/payments-editor',
    'light/payments-bank-rows',
    'light/payments-bank-preview',
  ],
  'case-file': [
    'light/document-editor-deadline',
    'light/letter-text',
    'light/reminders',
    'light/timeline',
  ],
  pack: ['light/pack-purpose', 'light/pack-selection', 'light/pack-index', 'light/pack-viewer'],
  tools: ['light/calculator', 'light/guidance', 'light/support', 'light/settings'],
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [imageName, screenNames] of Object.entries(SCREENS_BY_IMAGE)) {
  const strip = await createImageStrip(screenNames.map((name) => `output/screenshots/${name}.png`));
  await sharp(strip).png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/${imageName}.png`);
}
