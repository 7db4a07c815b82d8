import { formatShortDay } from '../dates.js';
import { formatPence } from '../money.js';
import { formatCount } from '../text.js';

export const PAYMENT_METHOD_LABELS = {
  direct: 'Direct Pay',
  collect: 'Collect and Pay',
  other: 'Other',
};

/** What each role calls money that has changed hands, within and at the start of a sentence. */
export const RECEIPT_WORDS = {
  payer: { verb: 'paid', label: 'Paid' },
  receiver: { verb: 'received', label: 'Received' },
};

/** Takes the result of `summarizePayment`. */
export function getPaymentBadge(summary, role = 'payer') {
  if (summary.arrearsPence > 0) {
    return { label: `${formatPence(summary.arrearsPence)} short`, tone: 'error' };
  }
  if (summary.shortfallPence > 0) {
    return { label: summary.isDueToday ? 'Due today' : 'Not due yet', tone: 'brand' };
  }
  if (summary.creditPence > 0) {
    return { label: `${formatPence(summary.creditPence)} credit`, tone: 'brand' };
  }
  if (summary.daysLate > 0) {
    return { label: `${formatCount(summary.daysLate, 'day')} late`, tone: 'warning' };
  }
  return summary.amountDuePence === 0
    ? { label: 'Nothing due', tone: 'neutral' }
    : { label: RECEIPT_WORDS[role].label, tone: 'success' };
}

export function getPaymentTitle({ kind, dueDate }) {
  return kind === 'openingBalance' ? 'Opening balance' : formatShortDay(dueDate);
}

/** Describes a summary's receipts, as in "£250.00 paid on 4 Jan". */
export function describeReceipts(summary, role) {
  const { verb, label } = RECEIPT_WORDS[role];
  const { receipts, amountReceivedPence, amountDuePence, dueDate, daysLate } = summary;
  if (receipts.length === 0) {
    return daysLate > 0 ? `${formatCount(daysLate, 'day')} overdue` : `Nothing ${verb}`;
  }
  const lastDay = formatShortDay(receipts.at(-1).date).replace(` ${dueDate.slice(0, 4)}`, '');
  const subject =
    amountReceivedPence === amountDuePence ? label : `${formatPence(amountReceivedPence)} ${verb}`;
  if (receipts.length > 1) {
    return `${subject} in ${receipts.length} parts, by ${lastDay}`;
  }
  return `${subject} on ${lastDay}${receipts[0].transferId ? ' · lump sum' : ''}`;
}

/** Describes the credit and the net figure of an arrears summary. Null without a credit. */
export function describeCredit({ arrearsPence, creditPence, netPence }) {
  if (creditPence === 0) {
    return null;
  }
  if (arrearsPence === 0) {
    return `${formatPence(creditPence)} in credit`;
  }
  const netText = `${formatPence(Math.abs(netPence))} ${netPence < 0 ? 'in credit' : 'owed'}`;
  return `Credit ${formatPence(creditPence)} · Net ${netText}`;
}
