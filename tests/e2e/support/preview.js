export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The preview's clock starts here, so that dates in tests and screenshots never change. */
export const PREVIEW_START_TIME = '2027-01-11T10:00:00Z';

const ACTION_TIMEOUT_MS = 45_000;
const LOAD_TIMEOUT_MS = 180_000;
const IDLE_DURATION_MS = 200;
const MAX_IDLE_WAIT_MS = 3000;

/**
 * Opens a fresh install in a new browser context. `demoCase` holds the options of `loadDemoCase`,
 * such as `{ role: 'payer', planState: 'expired' }`; `planState` alone leaves the app empty.
 */
export async function openPreview(
  browser,
  {
    url = process.env.PREVIEW_URL,
    demoCase,
    planState,
    onPageCreated,
    isProductionBundle = false,
  } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(error));
  onPageCreated?.(page);
  if (isProductionBundle) {
    await page.route(/index\.bundle/, (route) =>
      route.continue({ url: route.request().url().replace('dev=true', 'dev=false') }),
    );
  }
  await page.goto(`${url}/?now=${PREVIEW_START_TIME}`, { timeout: LOAD_TIMEOUT_MS });
  await getButton(page, 'Get started').waitFor({ timeout: LOAD_TIMEOUT_MS });
  if (demoCase) {
    await page.evaluate((options) => globalThis.tallykeepDev.loadDemoCase(options), demoCase);
  }
  if (planState) {
    await page.evaluate((state) => globalThis.tallykeepDev.setPlanState(state), planState);
  }
  await page.getByRole('heading').first().waitFor();
  return page;
}

/** Waits until the page has stopped changing. */
export function waitUntilIdle(page) {
  return page.evaluate(
    ([idleDurationMs, maxWaitMs]) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, idleDurationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, idleDurationMs);
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
          characterData: true,
        });
        setTimeout(() => resolve(observer.disconnect()), maxWaitMs);
      }),
    [IDLE_DURATION_MS, MAX_IDLE_WAIT_MS],
  );
}

/** A string `name` must match the whole label; pass a RegExp to match part of it. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function getButton(page, name) {
  return getControl(page, 'button', name);
}

/** Finds text on the screen in front, ignoring the tabs and screens mounted behind it. */
export function getVisibleText(page, text) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();
}

export function pressControl(page, role, name) {
  return getControl(page, role, name).first().click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export async function openTabs(page, ...names) {
  for (const name of names) {
    await pressControl(page, 'tab', name);
  }
}

export function fillField(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

/** Sets the date field named `label` to a day, or a time field to HH:mm. */
export async function pickDate(page, label, value) {
  await pressButton(page, new RegExp(`^${label},`));
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Done');
}

/** Presses a button that opens a picker, and chooses paths or `{ name, mimeType, buffer }` files. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** Presses a button that opens the share sheet, and returns the shared `{ fileName, path }`. */
export async function receiveSharedFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: LOAD_TIMEOUT_MS }),
    pressButton(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), path: await download.path() };
}

export async function completeFirstRun(page, { role = 'payer', childNames = ['Ava'] } = {}) {
  await pressButton(page, 'Get started');
  await pressButton(page, 'I understand and accept');
  await pressButton(page, 'Not now');
  await createFirstCase(page, { role, childNames });
}

export async function createFirstCase(page, { role, childNames }) {
  await pressControl(
    page,
    'radio',
    role === 'payer' ? 'I pay maintenance' : 'I receive maintenance',
  );
  for (const [index, name] of childNames.entries()) {
    if (index > 0) {
      await pressButton(page, 'Add another child');
    }
    await fillField(page, `Child ${index + 1}`, name);
  }
  await pressButton(page, 'Create case');
  await getControl(page, 'tab', 'Home').waitFor();
}
