// Usage: npm run screenshots [-- AREA...] where AREA is part of a file name in tests/e2e/scenes.
// SCENE=text runs only the scenes whose name contains that text.
import { mkdirSync, writeFileSync } from 'node:fs';
import { launchChromium } from '../dev/node/launchChromium.js';
import { scaleText } from '../tests/e2e/support/scaleText.js';
import { openPreview, PHONE_VIEWPORT } from '../tests/e2e/support/preview.js';
import { createImageStrip } from './support/createImageStrip.js';
import { importDirectory } from './support/importDirectory.js';
import { withPreviewServer } from './support/previewServer.js';

const OUTPUT_DIRECTORY = 'output/screenshots';

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, textScale: 1 },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, textScale: 1 },
  { name: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 }, textScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: PHONE_VIEWPORT, textScale: 2 },
];

async function applyVariant(page, { colorScheme, viewport, textScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await scaleText(page, textScale);
}

async function saveVariants(page, screenName) {
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    images.push(
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${screenName}.png` }),
    );
  }
  await applyVariant(page, VARIANTS[0]);
  writeFileSync(`${OUTPUT_DIRECTORY}/${screenName}.png`, await createImageStrip(images));
  console.log(`${OUTPUT_DIRECTORY}/${screenName}.png`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const sceneModules = await importDirectory(
  new URL('../tests/e2e/scenes/', import.meta.url),
  process.argv.slice(2),
);
const scenes = sceneModules
  .flatMap((module) => module.SCENES)
  .filter(({ name }) => name.includes(process.env.SCENE ?? ''));

await withPreviewServer(async (url) => {
  const browser = await launchChromium();
  try {
    for (const scene of scenes) {
      const page = await openPreview(browser, { url, ...scene.setup });
      await scene.visitScreens(page, (screenName) => saveVariants(page, screenName));
      await page.context().close();
    }
  } finally {
    await browser.close();
  }
});
