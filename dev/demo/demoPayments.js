import { paymentRepository } from '../../src/database/repositories/paymentRepository.js';
import { receiptRepository } from '../../src/database/repositories/receiptRepository.js';
import { addDaysToDay, addMonthsToDay } from '../../src/domain/dates.js';
import { createDemoRecord } from './createDemoRecord.js';

const AMOUNT_DUE_PENCE = 40_000;
const PAID_ON_TIME = [[0, AMOUNT_DUE_PENCE]];

// Months before the latest payment, mapped to that payment's [daysLate, amountPence] receipts.
const IRREGULAR_RECEIPTS = {
  payer: { 0: [[3, 25_000]], 1: [[8, 40_000]], 14: [[2, 40_000]] },
  receiver: {
    0: [],
    1: [[12, 20_000]],
    2: [[9, 40_000]],
    3: [],
    4: [
      [3, 15_000],
      [20, 25_000],
    ],
    7: [],
    10: [[16, 30_000]],
    18: [[27, 40_000]],
  },
};

/** The receiver's payment from three months ago was settled together with the next one. */
function addLumpSum(context, payments, receipts) {
  const receipt = receipts.find(({ paymentId }) => paymentId === payments[2].id);
  const transferId = context.generateId();
  return [
    ...receipts.filter((other) => other !== receipt),
    { ...receipt, transferId },
    { ...receipt, transferId, id: context.generateId(), paymentId: payments[3].id },
  ];
}

export async function insertDemoPayments(context, { caseRecord, today, yearCount }) {
  const latestDueDate = `${addDaysToDay(today, -4).slice(0, 7)}-01`;
  const payments = [];
  const receipts = [];
  for (let monthIndex = 0; monthIndex < yearCount * 12; monthIndex += 1) {
    const dueDate = addMonthsToDay(latestDueDate, -monthIndex);
    const payment = createDemoRecord(context, dueDate, {
      kind: 'regular',
      dueDate,
      amountDuePence: AMOUNT_DUE_PENCE,
      method: 'direct',
    });
    payments.push(payment);
    for (const [daysLate, amountPence] of IRREGULAR_RECEIPTS[caseRecord.role][monthIndex] ??
      PAID_ON_TIME) {
      const date = addDaysToDay(dueDate, daysLate);
      receipts.push(
        createDemoRecord(context, date, {
          paymentId: payment.id,
          date,
          amountPence,
          entrySource: 'manual',
        }),
      );
    }
  }
  await context.database.write(async (connection) => {
    await paymentRepository.insertRecords(connection, caseRecord.id, payments);
    await receiptRepository.insertRecords(
      connection,
      caseRecord.id,
      caseRecord.role === 'receiver' ? addLumpSum(context, payments, receipts) : receipts,
    );
  });
}
