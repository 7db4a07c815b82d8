import { formatShortDay } from '../dates.js';
import {
  formatCountRange,
  formatNightCounts,
  getParentName,
  getPayerName,
} from '../nights/nightLabels.js';
import { isUserPayer } from '../sharedCare.js';
import { formatList } from '../text.js';

/** Returns the `{ title, subtitle, missedLabel }` of a `nights` entry; `missedLabel` may be null. */
export function describeWeek({ weekStart, children }, caseRecord) {
  const getCounts = (key) => children.map((child) => child[key]);
  const hasNights = (key) => getCounts(key).some((count) => count > 0);
  const payerCounts = getCounts('payerCount');
  const receiverName = getParentName(caseRecord, !isUserPayer(caseRecord.role));
  const details = [
    `Week of ${formatShortDay(weekStart).replace(/ \d+$/, '')}`,
    new Set(payerCounts).size > 1 &&
      children.map((child) => `${child.name} ${child.payerCount}`).join(', '),
    hasNights('receiverCount') &&
      `${formatCountRange(getCounts('receiverCount'))} with ${receiverName}`,
  ];
  const nights = hasNights('payerCount') ? formatNightCounts(payerCounts) : 'No nights';
  return {
    title: `${nights} with ${getPayerName(caseRecord)}`,
    subtitle: details.filter(Boolean).join(' · '),
    missedLabel: hasNights('missedCount')
      ? `${formatCountRange(getCounts('missedCount'))} didn't happen`
      : null,
  };
}

export function getBandChangeTitle({ band, isRise, childNames }) {
  const subject = childNames ? `Your records for ${formatList(childNames)}` : 'Your records';
  if (isRise) {
    return `${subject} reach band ${band.label}`;
  }
  return band.minNights === 0
    ? `${subject} fall below the first band`
    : `${subject} fall to band ${band.label}`;
}
