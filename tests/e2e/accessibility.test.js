import { readdirSync } from 'node:fs';
import path from 'node:path';
import { source as axeSource } from 'axe-core';
import { waitUntilIdle } from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const SCENES = readdirSync(SCENES_DIRECTORY).flatMap((fileName) =>
  require(path.join(SCENES_DIRECTORY, fileName)).SCENES.map((scene) => ({ ...scene, fileName })),
);

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
async function runAxe(tags) {
  const { axe } = globalThis;
  const { violations } = await axe.run({
    runOnly: tags,
    resultTypes: ['violations'],
    elementRef: true,
  });
  const descriptions = [];
  for (const { id, nodes } of violations) {
    for (const { element, html, failureSummary } of nodes) {
      // axe sees only part of the text of a row that the fold cuts, so check it again in full view.
      element.scrollIntoView({ block: 'center' });
      if ((await axe.run(element, { runOnly: [id] })).violations.length > 0) {
        descriptions.push(`${id}: ${html.slice(0, 160)} ${failureSummary}`);
      }
    }
  }
  return descriptions;
}

async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  await page.evaluate(axeSource);
  const descriptions = await page.evaluate(runAxe, WCAG_TAGS);
  return descriptions.map((description) => `${colorScheme} ${description}`);
}

test.each(SCENES)('$fileName: $name has no axe-core violations', async (scene) => {
  const page = await openPreview(scene.setup);
  const violations = [];

  await scene.visitScreens(page, async (screenName) => {
    for (const colorScheme of ['dark', 'light']) {
      violations.push(
        ...(await findViolations(page, colorScheme)).map((text) => `${screenName} ${text}`),
      );
    }
  });

  expect(violations).toEqual([]);
});
