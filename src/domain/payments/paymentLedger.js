import { compareByDate, listTransfers, summarizeArrears, summarizePayments } from './arrears.js';
import { sumPence } from '../money.js';

function createDueLine({ id, kind, dueDate, amountDuePence }) {
  return {
    id,
    type: kind === 'openingBalance' ? 'openingBalance' : 'due',
    date: dueDate,
    duePence: amountDuePence,
    paidPence: 0,
    paymentIds: [id],
  };
}

function createReceiptLine(transfer) {
  const { id, date, amountPence, reference, entrySource, createdAt, updatedAt, parts } = transfer;
  return {
    id,
    type: 'receipt',
    date,
    duePence: 0,
    paidPence: amountPence,
    paymentIds: parts.map(({ paymentId }) => paymentId),
    reference,
    entrySource,
    createdAt,
    updatedAt,
  };
}

function listLedgerLines({ payments, receipts }) {
  // The sort is stable, so an amount due precedes the receipts of the same day.
  const lines = [
    ...payments.map(createDueLine),
    ...listTransfers(receipts).map(createReceiptLine),
  ].sort(compareByDate);
  let balancePence = 0;
  return lines.map((line) => {
    balancePence += line.duePence - line.paidPence;
    return { ...line, balancePence };
  });
}

/**
 * Returns the account from `fromDay` as it stood on `asAtDay`. A ledger line's `type` is `due`,
 * `openingBalance` or `receipt`, and a lump sum is one line. `arrearsPence` and `creditPence`
 * include payments due before `fromDay`.
 *
 * closingBalancePence = openingBalancePence + totalDuePence - totalPaidPence
 *                     = arrearsPence - creditPence + dueOnLastDayPence - advancePence
 */
export function buildPaymentLedger(records, { fromDay, asAtDay }) {
  const summaries = summarizePayments(records, asAtDay);
  const lines = listLedgerLines(records).filter(({ date }) => date <= asAtDay);
  const ledger = lines.filter(({ date }) => date >= fromDay);
  const dueSummaries = summaries.filter(({ dueDate }) => dueDate <= asAtDay);
  const laterSummaries = summaries.filter(({ dueDate }) => dueDate > asAtDay);
  const totals = summarizeArrears(summaries);
  return {
    ...totals,
    asAtDay,
    payments: dueSummaries.filter(({ dueDate }) => dueDate >= fromDay),
    ledger,
    openingBalancePence: lines.findLast(({ date }) => date < fromDay)?.balancePence ?? 0,
    totalDuePence: sumPence(ledger, 'duePence'),
    totalPaidPence: sumPence(ledger, 'paidPence'),
    closingBalancePence: lines.at(-1)?.balancePence ?? 0,
    dueOnLastDayPence: sumPence(dueSummaries, 'shortfallPence') - totals.arrearsPence,
    advancePence:
      sumPence(laterSummaries, 'amountReceivedPence') - sumPence(laterSummaries, 'creditPence'),
  };
}
