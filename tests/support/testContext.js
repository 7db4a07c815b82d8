import { createNodeContext } from '../../dev/node/createNodeContext.js';
import { createCase } from '../../src/services/caseService.js';
import { updateSettings } from '../../src/services/settingsService.js';

export const TEST_TODAY = '2027-01-11';

const openContexts = [];

/** A service context on real SQLite at 10:00 on TEST_TODAY, with an active plan by default. */
export async function createTestContext(options) {
  const context = await createNodeContext({ now: new Date(2027, 0, 11, 10), ...options });
  openContexts.push(context);
  return context;
}

/** Completes the first run with a new case, and returns that case with its `children`. */
export async function addTestCase(context, overrides) {
  await updateSettings(context, { disclaimerAccepted: true });
  const caseId = await createCase(context, {
    nickname: 'Main case',
    role: 'payer',
    children: [{ name: 'Ava' }],
    ...overrides,
  });
  return context.store.getState().cases.find(({ id }) => id === caseId);
}

/** Returns `{ context, caseRecord, caseId }`. */
export async function createContextWithCase({ caseFields, ...options } = {}) {
  const context = await createTestContext(options);
  const caseRecord = await addTestCase(context, caseFields);
  return { context, caseRecord, caseId: caseRecord.id };
}

export function disposeTestContexts() {
  openContexts.splice(0).forEach((context) => context.dispose());
}
