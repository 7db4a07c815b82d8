import { changeAmountDue, createSchedule } from '../../src/services/paymentScheduleService.js';
import { getArrearsSummary } from '../../src/services/paymentService.js';
import { addPayment, listPayments } from '../support/payments.js';
import { createContextWithCase } from '../support/testContext.js';

const SCHEDULE = {
  amountDue: '400',
  frequency: 'monthly',
  firstDueDate: '2026-10-11',
  endDate: '2027-03-31',
};

let fixture;

beforeEach(async () => {
  fixture = await createContextWithCase();
});

const saveSchedule = (fields) =>
  createSchedule(fixture.context, fixture.caseId, { ...SCHEDULE, ...fields });
const changeAmount = (fields) =>
  changeAmountDue(fixture.context, fixture.caseId, {
    amountDue: '450',
    fromDay: '2026-11-11',
    ...fields,
  });
const getArrearsPence = async () =>
  (await getArrearsSummary(fixture.context, fixture.caseId)).arrearsPence;

test('past dates need an answer about what happened', async () => {
  await expect(saveSchedule()).rejects.toMatchObject({
    details: { fieldErrors: { pastStatus: expect.any(String) } },
  });
});

test('"paid in full" settles past dates, but not the one due today', async () => {
  await saveSchedule({ pastStatus: 'paid' });

  const payments = await listPayments(fixture);

  expect(payments.map(({ shortfallPence }) => shortfallPence)).toEqual([0, 0, 0, 40_000]);
});

test('"not paid" makes the past dates arrears', async () => {
  await saveSchedule({ pastStatus: 'unpaid' });

  expect(await getArrearsPence()).toBe(120_000);
});

test('"from a bank file" saves nothing before the file is imported', async () => {
  await saveSchedule({ pastStatus: 'bank' });

  expect(await listPayments(fixture)).toEqual([]);
});

test('an overlapping schedule leaves an existing short payment as it is', async () => {
  await addPayment(fixture, '2026-11-09', '400', [['2026-11-09', '250']]);

  await saveSchedule({ pastStatus: 'paid' });

  expect(await getArrearsPence()).toBe(15_000);
});

test('the same schedule twice is refused', async () => {
  await saveSchedule({ pastStatus: 'unpaid' });

  await expect(saveSchedule({ pastStatus: 'unpaid' })).rejects.toMatchObject({
    details: { fieldErrors: { firstDueDate: expect.any(String) } },
  });
});

test('a change of amount applies from its date onwards', async () => {
  await saveSchedule({ pastStatus: 'unpaid' });

  await changeAmount();

  const payments = await listPayments(fixture);
  expect(payments.map(({ amountDuePence }) => amountDuePence)).toEqual([
    40_000, 45_000, 45_000, 45_000,
  ]);
});

test('a change over payments that were marked as paid asks which amount was paid', async () => {
  await saveSchedule({ pastStatus: 'paid' });

  await expect(changeAmount()).rejects.toMatchObject({
    details: { fieldErrors: { markedPaidAt: expect.any(String) } },
  });
});

test.each([
  ['newAmount', 0],
  ['oldAmount', 10_000],
])(
  'a rise over payments paid at the %s leaves %i pence of arrears',
  async (markedPaidAt, expectedPence) => {
    await saveSchedule({ pastStatus: 'paid' });

    await changeAmount({ markedPaidAt });

    expect(await getArrearsPence()).toBe(expectedPence);
  },
);
