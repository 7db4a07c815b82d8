import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { receiptRepository } from '../database/repositories/receiptRepository.js';
import { summarizePayments } from '../domain/payments/arrears.js';
import { buildPaymentChart, getChartStartDay } from '../domain/payments/paymentChart.js';
import { buildPaymentLedger } from '../domain/payments/paymentLedger.js';
import { readPaymentRecords } from './paymentRecords.js';
import { getToday } from './recordStamps.js';

async function selectArrearsSummary(connection, caseId, today) {
  const totals = await paymentRepository.getTotals(connection, caseId, today);
  return { ...totals, netPence: totals.arrearsPence - totals.creditPence };
}

/** Returns `{ arrearsPence, creditPence, netPence, shortPaymentCount }`. */
export function getArrearsSummary(context, caseId) {
  return context.database.read((connection) =>
    selectArrearsSummary(connection, caseId, getToday(context)),
  );
}

/** See `buildPaymentLedger`. A future `toDay` counts as today, so that it invents no arrears. */
export async function getPaymentSchedule(context, caseId, { fromDay, toDay } = {}) {
  const { records, scope } = await readPaymentRecords(context, caseId);
  return buildPaymentLedger(records, {
    fromDay: fromDay ?? '',
    asAtDay: toDay && toDay < scope.today ? toDay : scope.today,
  });
}

async function selectSummaries(connection, caseId, payments, today) {
  const paymentIds = payments.map(({ id }) => id);
  const receipts = await receiptRepository.listForPayments(connection, caseId, paymentIds);
  return summarizePayments({ payments, receipts }, today);
}

/** The chart ends at the latest amount due, so that a closed case still has one. */
async function selectChart(connection, caseId, { today, latestPayment }) {
  const fromDay = getChartStartDay(latestPayment?.dueDate ?? today);
  const payments = await paymentRepository.listDueBetween(connection, caseId, {
    fromDay,
    toDay: today,
  });
  return buildPaymentChart(await selectSummaries(connection, caseId, payments, today), fromDay);
}

function selectFilteredPayments(connection, caseId, { filter, today, nextPayment, limit }) {
  if (filter === 'short') {
    return paymentRepository.listShort(connection, caseId, { today, limit });
  }
  if (filter === 'upcoming') {
    return paymentRepository.listUpcoming(connection, caseId, { today, limit });
  }
  const toDay = nextPayment?.dueDate ?? today;
  return paymentRepository.listDueBetween(connection, caseId, { toDay, limit });
}

/**
 * Returns what the Payments section shows. `filter` is `history` (newest first, from the next
 * payment due), `short` or `upcoming`.
 */
export function getPaymentOverview(context, caseId, filter, limit) {
  const today = getToday(context);
  return context.database.read(async (connection) => {
    const [nextPayment] = await paymentRepository.listUpcoming(connection, caseId, {
      today,
      limit: 1,
    });
    const [latestPayment] = await paymentRepository.listDueBetween(connection, caseId, {
      toDay: today,
      limit: 1,
    });
    const options = { filter, today, nextPayment, limit };
    const payments = await selectFilteredPayments(connection, caseId, options);
    return {
      filter,
      payments: await selectSummaries(connection, caseId, payments, today),
      totals: await selectArrearsSummary(connection, caseId, today),
      chart: await selectChart(connection, caseId, { today, latestPayment }),
      hasPayments: nextPayment !== undefined || latestPayment !== undefined,
    };
  });
}
