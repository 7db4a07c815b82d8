import { formatShortDay } from '../dates.js';
import { formatPence, sumPence } from '../money.js';
import { formatCount, formatList } from '../text.js';

const MAX_LISTED_DUE_DATE_COUNT = 4;

/** Arrears entered as one earlier total are in `totalDuePence`, but did not fall due in the period. */
export function splitAmountsDue({ ledger, totalDuePence }) {
  const openingLines = ledger.filter(({ type }) => type === 'openingBalance');
  const alreadyOwedPence = sumPence(openingLines, 'duePence');
  return { alreadyOwedPence, fellDuePence: totalDuePence - alreadyOwedPence };
}

/** Formats as "£150.00 owed" or "£20.00 in credit". */
export function describeBalance(balancePence) {
  return `${formatPence(Math.abs(balancePence))} ${balancePence < 0 ? 'in credit' : 'owed'}`;
}

function describeDueDates(dueDates) {
  if (dueDates.length > MAX_LISTED_DUE_DATE_COUNT) {
    return `${dueDates.length} amounts due from ${formatShortDay(dueDates[0])} to ${formatShortDay(dueDates.at(-1))}`;
  }
  return `the ${dueDates.length === 1 ? 'amount' : 'amounts'} due on ${formatList(dueDates.map(formatShortDay))}`;
}

/**
 * Says which amounts due a receipt's ledger line was put towards, which is what their days late
 * follow from. `paymentsById` holds the period's payments. Null for a receipt on its own due date.
 */
export function describeAllocation({ date, paymentIds }, paymentsById) {
  const dueDates = paymentIds.flatMap((id) => paymentsById.get(id)?.dueDate ?? []).sort();
  if (paymentIds.length === 1 && dueDates[0] === date) {
    return null;
  }
  const otherCount = paymentIds.length - dueDates.length;
  const targets = [
    dueDates.length > 0 && describeDueDates(dueDates),
    otherCount > 0 && `${formatCount(otherCount, 'amount')} due outside the period`,
  ];
  const prefix = paymentIds.length > 1 ? 'A lump sum, put towards' : 'Put towards';
  return `${prefix} ${targets.filter(Boolean).join(', and ')}`;
}
