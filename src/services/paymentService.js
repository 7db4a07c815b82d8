import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { buildPaymentLedger } from '../domain/paymentLedger.js';
import { readPaymentRecords } from './paymentRecords.js';
import { getToday } from './recordStamps.js';

/** Returns `{ arrearsPence, creditPence, netPence, shortPaymentCount }`. */
export async function getArrearsSummary(context, caseId) {
  const totals = await context.database.read((connection) =>
    paymentRepository.getTotals(connection, caseId, getToday(context)),
  );
  return { ...totals, netPence: totals.arrearsPence - totals.creditPence };
}

/** See `buildPaymentLedger`. A future `toDay` counts as today, so that it invents no arrears. */
export async function getPaymentSchedule(context, caseId, { fromDay, toDay } = {}) {
  const today = getToday(context);
  return buildPaymentLedger(await readPaymentRecords(context, caseId), {
    fromDay: fromDay ?? '',
    asAtDay: toDay && toDay < today ? toDay : today,
  });
}
