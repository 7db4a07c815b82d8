import { getButton, openTabs } from '../support/preview.js';

/** Makes queries on the table fail. Unlike DROP TABLE, this works while a statement is running. */
function shadowTable(page, tableName) {
  return page.evaluate(async (name) => {
    const driver = await globalThis.tallykeepDev.adapters.openDatabaseDriver();
    await driver.execAsync(`CREATE TEMP TABLE ${name} (unrelatedColumn)`);
  }, tableName);
}

export const SCENES = [
  {
    name: 'queries that fail',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Settings');
      await shadowTable(page, 'receipts');
      await openTabs(page, 'Records', 'Payments');
      await getButton(page, 'Try again').waitFor();
      await captureScreen('load-error-section');
      await openTabs(page, 'Home');
      await captureScreen('load-error-home');
    },
  },
];
