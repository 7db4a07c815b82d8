// Draws the icon files in src/assets from the brand mark.
import sharp from 'sharp';
import { BRAND_MARK } from '../src/styles/brandMark.js';
import { PALETTES } from '../src/styles/palettes.js';

const { brand, brandShade, onBrand } = PALETTES.light;
const MARK = `<path d="${BRAND_MARK.path}" stroke="${onBrand}" stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round"/>`;

const ICONS = {
  'icon.png': `<rect width="100" height="100" fill="${brand}"/><circle cx="92" cy="6" r="46" fill="${brandShade}"/>${MARK}`,
  // Android masks the outer third of an adaptive icon.
  'adaptive-icon.png': `<g transform="translate(15 15) scale(0.7)">${MARK}</g>`,
  'notification-icon.png': `<g transform="translate(-25 -25) scale(1.5)">${MARK}</g>`,
  'splash-icon.png': `<rect width="100" height="100" rx="${BRAND_MARK.cornerRadius}" fill="${brand}"/>${MARK}`,
};

for (const [fileName, shapes] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(`src/assets/${fileName}`);
}
