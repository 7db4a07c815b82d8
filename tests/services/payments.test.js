import { createPaymentFormValues } from '../../src/domain/payments/paymentForm.js';
import {
  correctCollectFees,
  deletePayments,
  getPaymentDraft,
  markPaid,
  putCreditTowardsArrears,
  savePayment,
} from '../../src/services/paymentEditService.js';
import { undoPaymentEdit } from '../../src/services/paymentRecords.js';
import {
  getArrearsSummary,
  getPaymentOverview,
  getPaymentSchedule,
} from '../../src/services/paymentService.js';
import { addPayment, listPayments } from '../support/payments.js';
import { addTestCase, createContextWithCase, TEST_TODAY } from '../support/testContext.js';

let fixture;
let context;
let caseId;

beforeEach(async () => {
  fixture = await createContextWithCase({ caseFields: { role: 'receiver' } });
  ({ context, caseId } = fixture);
});

async function editPayment(paymentId, getChanges) {
  const values = createPaymentFormValues(await getPaymentDraft(context, caseId, { paymentId }));
  return savePayment(context, caseId, { ...values, ...getChanges(values) });
}

async function listReceivedPence() {
  return (await listPayments(fixture)).map(({ amountReceivedPence }) => amountReceivedPence);
}

test('arrears count past shortfalls, and keep credits apart', async () => {
  await addPayment(fixture, '2026-12-01', '400', [['2026-12-01', '450']]);
  await addPayment(fixture, '2027-01-01', '400', [
    ['2027-01-04', '100'],
    ['2027-01-05', '150'],
  ]);
  await addPayment(fixture, TEST_TODAY, '400');

  expect(await getArrearsSummary(context, caseId)).toEqual({
    arrearsPence: 15_000,
    creditPence: 5000,
    netPence: 10_000,
    shortPaymentCount: 1,
  });
});

test.each([
  ['a receipt dated tomorrow', '2027-01-01', '400', [['2027-01-12', '400']], 'receipts.0.date'],
  ['a due date over a year ahead', '2028-01-12', '400', [], 'dueDate'],
  ['an amount over £100,000', '2027-01-01', '100,000.01', [], 'amountDue'],
  ['an ambiguous amount', '2027-01-01', '400', [['2027-01-01', '12,50']], 'receipts.0.amount'],
])('refuses %s', async (_, dueDate, amountDue, receipts, fieldPath) => {
  await expect(addPayment(fixture, dueDate, amountDue, receipts)).rejects.toMatchObject({
    details: { fieldErrors: { [fieldPath]: expect.any(String) } },
  });
});

test("another case's payment cannot be edited by its ID", async () => {
  const { paymentId } = await addPayment(fixture, '2027-01-01', '400');
  const otherCase = await addTestCase(context);

  await expect(
    savePayment(context, otherCase.id, { paymentId, dueDate: '2027-01-01', amountDue: '1' }),
  ).rejects.toMatchObject({ code: 'recordNotFound' });
});

test('a second opening balance replaces the first', async () => {
  await addPayment(fixture, '2026-01-01', '900', [], { kind: 'openingBalance' });
  await addPayment(fixture, TEST_TODAY, '1,000', [], { kind: 'openingBalance' });

  expect((await getArrearsSummary(context, caseId)).arrearsPence).toBe(100_000);
});

test('the history list shows only the next of the upcoming payments', async () => {
  for (const dueDate of ['2027-01-01', '2027-02-01', '2027-03-01']) {
    await addPayment(fixture, dueDate, '400');
  }

  const { payments } = await getPaymentOverview(context, caseId, 'history', 30);

  expect(payments.map(({ dueDate }) => dueDate)).toEqual(['2027-02-01', '2027-01-01']);
});

test('a schedule as at an earlier day ignores later receipts', async () => {
  await addPayment(fixture, '2026-11-01', '400', [['2026-11-01', '300']]);
  await addPayment(fixture, '2026-12-01', '400', [['2027-01-05', '400']]);

  expect(
    await getPaymentSchedule(context, caseId, { fromDay: '2026-12-01', toDay: '2026-12-31' }),
  ).toMatchObject({ openingBalancePence: 10_000, totalPaidPence: 0, arrearsPence: 50_000 });
});

test('marking payments as paid adds only what is short, on each due date', async () => {
  const first = await addPayment(fixture, '2026-12-01', '400', [['2026-12-01', '250']]);
  const second = await addPayment(fixture, '2027-01-01', '400');

  await markPaid(context, caseId, [first.paymentId, second.paymentId]);

  expect(await listPayments(fixture)).toMatchObject([
    { amountReceivedPence: 40_000, daysLate: 0 },
    { amountReceivedPence: 40_000, daysLate: 0 },
  ]);
});

test('correcting the Collect and Pay fee changes only an exact 4% shortfall', async () => {
  await addPayment(fixture, '2026-12-01', '400', [['2026-12-01', '384']], { method: 'collect' });
  await addPayment(fixture, '2027-01-01', '400', [['2027-01-01', '380']], { method: 'collect' });

  await correctCollectFees(context, caseId);

  expect(await listPayments(fixture)).toMatchObject([
    { amountDuePence: 38_400 },
    { amountDuePence: 40_000 },
  ]);
});

describe('three £400 payments, two missed and then £1,200', () => {
  let november;
  let january;

  beforeEach(async () => {
    november = await addPayment(fixture, '2026-11-01', '400');
    await addPayment(fixture, '2026-12-01', '400');
    january = await addPayment(fixture, '2027-01-01', '400', [['2027-01-07', '£1,200']]);
  });

  const applyLumpSum = () => putCreditTowardsArrears(context, caseId, january.paymentId);

  test('saving offers the extra £800 to the two short payments', () => {
    expect(january.creditOffer).toEqual({
      creditPence: 80_000,
      shortfallPence: 80_000,
      shortPaymentCount: 2,
    });
  });

  test('putting it towards them leaves £0.00 arrears', async () => {
    await applyLumpSum();

    expect(await getArrearsSummary(context, caseId)).toMatchObject({
      arrearsPence: 0,
      creditPence: 0,
    });
  });

  test('a credit that was kept is not offered again by an unrelated edit', async () => {
    const { creditOffer } = await editPayment(january.paymentId, () => ({ note: 'By cheque' }));

    expect(creditOffer).toBeNull();
  });

  test('the ledger shows the lump sum as one line', async () => {
    await applyLumpSum();

    const { ledger } = await getPaymentSchedule(context, caseId);

    expect(ledger.filter(({ type }) => type === 'receipt')).toMatchObject([{ paidPence: 120_000 }]);
  });

  test('Undo returns the extra to a credit', async () => {
    const { inverseChanges } = await applyLumpSum();

    await undoPaymentEdit(context, caseId, { inverseChanges });

    expect(await listReceivedPence()).toEqual([0, 0, 120_000]);
  });

  test('deleting a payment moves its share to another that the lump sum covered', async () => {
    await applyLumpSum();

    await deletePayments(context, caseId, [january.paymentId]);

    expect(await listReceivedPence()).toEqual([40_000, 80_000]);
  });

  test('editing a payment cannot change its share of the lump sum', async () => {
    await applyLumpSum();

    await editPayment(november.paymentId, ({ receipts }) => ({
      receipts: [{ ...receipts[0], amount: '1' }],
    }));

    expect(await listReceivedPence()).toEqual([40_000, 40_000, 40_000]);
  });

  test('removing one share removes the whole lump sum', async () => {
    await applyLumpSum();

    await editPayment(november.paymentId, () => ({ receipts: [] }));

    expect(await listReceivedPence()).toEqual([0, 0, 0]);
  });
});
