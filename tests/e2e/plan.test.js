import { emitPlanState, openSettingsRow, startFreeTrial } from './support/plan.js';
import {
  completeFirstRun,
  createFirstCase,
  fillField,
  getButton,
  getVisibleText,
  openTabs,
  pressButton,
} from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

test('Log tonight without a plan logs the night once the trial starts', async () => {
  const page = await openPreview();
  await completeFirstRun(page);
  await pressButton(page, 'Log tonight');

  await pressButton(page, 'Start free trial');

  await getButton(page, 'Undo').waitFor();
  expect(await getVisibleText(page, /^1 night/).innerText()).toMatch(/^1 night\b/);
});

test('a call that was being typed when the plan ended is saved after renewing', async () => {
  const page = await openPreview();
  await completeFirstRun(page);
  await pressButton(page, 'Add call');
  await startFreeTrial(page);
  await fillField(page, 'What was said', 'They promised a review');

  await emitPlanState(page, 'expired');
  await pressButton(page, 'Renew');
  await pressButton(page, 'Subscribe');
  await pressButton(page, /^Save/);

  await openTabs(page, 'Records', 'Calls');
  expect(await getButton(page, /They promised a review/).innerText()).toContain('promised');
});

test('a new case after deleting the only one starts with no records', async () => {
  const page = await openPreview({ demoCase: { role: 'payer' } });
  await openSettingsRow(page, 'Cases');
  await pressButton(page, /^Main case/);
  await pressButton(page, /^Delete/);
  await fillField(page, 'Type the case name to confirm', 'Main case');
  await pressButton(page, 'Delete this case');

  await createFirstCase(page, { role: 'receiver', childNames: ['Mia'] });

  await getVisibleText(page, 'No records yet').waitFor();
  expect(await getButton(page, /^Arrears/).innerText()).toContain('£0.00');
});
