import { addMonthsToDay } from '../../src/domain/dates.js';
import { createCase } from '../../src/services/caseService.js';
import { getToday } from '../../src/services/recordStamps.js';
import { loadAppState, updateSettings } from '../../src/services/settingsService.js';
import { insertDemoCalls } from './demoCalls.js';
import { insertDemoDocuments } from './demoDocuments.js';
import { insertDemoLetters } from './demoLetters.js';
import { insertDemoNights } from './demoNights.js';
import { insertDemoPayments } from './demoPayments.js';

export const USUAL_YEAR_COUNT = 3;
export const LARGE_YEAR_COUNT = 30;

const CASE_DETAILS = {
  payer: {
    nickname: 'Main case',
    otherParentLabel: 'Jo',
    serviceRef: '121000000001',
    children: [{ name: 'Ava' }, { name: 'Leo' }],
  },
  receiver: {
    nickname: 'Mia and Zac',
    otherParentLabel: 'Sam',
    serviceRef: '121000000002',
    children: [{ name: 'Mia' }, { name: 'Zac' }],
  },
};

/**
 * Adds a case with `yearCount` years of invented records that end today, makes it the active case
 * and returns it. It needs a current plan. `caseDetails` overrides the names.
 */
export async function loadDemoCase(
  context,
  { role = 'payer', yearCount = USUAL_YEAR_COUNT, caseDetails } = {},
) {
  await updateSettings(context, { disclaimerAccepted: true });
  const caseId = await createCase(context, { ...CASE_DETAILS[role], ...caseDetails, role });
  const caseRecord = context.store.getState().cases.find(({ id }) => id === caseId);
  const today = getToday(context);
  const demo = { caseRecord, today, yearCount, firstDay: addMonthsToDay(today, -12 * yearCount) };
  await insertDemoNights(context, demo);
  await insertDemoPayments(context, demo);
  await insertDemoCalls(context, demo);
  await insertDemoDocuments(context, demo);
  await insertDemoLetters(context, demo);
  await loadAppState(context);
  return caseRecord;
}
