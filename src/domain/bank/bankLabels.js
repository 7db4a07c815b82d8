import { formatShortDay } from '../dates.js';
import { formatPence } from '../money.js';
import { formatCount, formatList } from '../text.js';

const MAX_LISTED_PART_COUNT = 3;

const FIXED_BADGES = {
  onTime: { label: 'On time', tone: 'success' },
  part: { label: 'Part payment', tone: 'warning' },
  lumpSum: { label: 'Lump sum', tone: 'brand' },
  recorded: { label: 'Already entered', tone: 'neutral' },
  unmatched: { label: 'Not saved', tone: 'error' },
};

export function describeStatement({ firstDay, lastDay, oppositeRowCount }, role) {
  const [direction, oppositeDirection] = role === 'payer' ? ['out', 'in'] : ['in', 'out'];
  const rangeText = `Money ${direction} from ${formatShortDay(firstDay)} to ${formatShortDay(lastDay)}.`;
  return oppositeRowCount === 0
    ? rangeText
    : `${rangeText} Money ${oppositeDirection} isn't listed.`;
}

export function describeGroup({ rows, totalPence }, selectedCount) {
  const importedCount = rows.filter(({ isImported }) => isImported).length;
  const isPartlySelected = selectedCount > 0 && selectedCount < rows.length - importedCount;
  return [
    formatCount(rows.length, 'transaction'),
    formatPence(totalPence),
    importedCount > 0 && `${importedCount} already imported`,
    isPartlySelected && `${selectedCount} ticked`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Takes a line of `planBankImport`. */
export function getImportBadge({ outcome, dayCount, parts }) {
  if (outcome === 'credit') {
    return { label: `${formatPence(parts[0].creditPence)} credit`, tone: 'brand' };
  }
  return (
    FIXED_BADGES[outcome] ?? {
      label: `${formatCount(dayCount, 'day')} ${outcome}`,
      tone: outcome === 'late' ? 'warning' : 'success',
    }
  );
}

function describePayment({ kind, dueDate }) {
  return kind === 'openingBalance' ? 'the opening balance' : formatShortDay(dueDate);
}

export function describeImportLine({ outcome, parts, recordedDate }) {
  if (outcome === 'recorded') {
    return `Matches your entry for ${formatShortDay(recordedDate)}. Tap if it's different.`;
  }
  if (outcome === 'unmatched') {
    return 'Before your first amount due';
  }
  const paymentsText =
    parts.length > MAX_LISTED_PART_COUNT
      ? formatCount(parts.length, 'payment')
      : formatList(parts.map(({ payment }) => describePayment(payment)));
  return `For ${paymentsText}`;
}
