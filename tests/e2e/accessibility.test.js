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

// By default axe takes Figtree's "fi" ligature for an icon, and drops that text from the comparison.
const CHECK_OPTIONS = [{ id: 'label-content-name-mismatch', options: { pixelThreshold: 1 } }];

async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  await page.evaluate(axeSource);
  await page.evaluate((checks) => globalThis.axe.configure({ checks }), CHECK_OPTIONS);
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${colorScheme} ${id}: ${html.slice(0, 160)} ${failureSummary}`,
    ),
  );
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
