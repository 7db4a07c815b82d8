import { listDays } from '../calendar.js';
import { groupBy } from '../groupBy.js';
import { areEntriesEqual } from './nightEntries.js';
import { describeNights } from './nightLabels.js';
import { isUserPayer } from '../sharedCare.js';

// A date whose children differ is drawn as the first of these that any child has.
const KINDS_BY_PRIORITY = ['payer', 'missed', 'planned', 'receiver'];

function getNightKind(night, role) {
  if (night.status !== 'stayed') {
    return night.status;
  }
  return night.withUser === isUserPayer(role) ? 'payer' : 'receiver';
}

/**
 * Returns `{ date, kind, isMixed, hasNote, description }` for every day of a range. `kind` is
 * `empty` or one of KINDS_BY_PRIORITY, and `isMixed` means that the children's entries differ.
 */
export function summarizeDays({ fromDay, toDay, nights, notes }, caseRecord) {
  const nightsByDate = groupBy(nights, (night) => night.date);
  const noteDates = new Set(notes.map((note) => note.date));
  return listDays(fromDay, toDay).map((date) => {
    const dateNights = nightsByDate.get(date) ?? [];
    const kinds = dateNights.map((night) => getNightKind(night, caseRecord.role));
    const matchingCount = dateNights.filter((night) =>
      areEntriesEqual(night, dateNights[0]),
    ).length;
    return {
      date,
      kind: KINDS_BY_PRIORITY.find((kind) => kinds.includes(kind)) ?? 'empty',
      isMixed: matchingCount > 0 && matchingCount < caseRecord.children.length,
      hasNote: noteDates.has(date),
      description: describeNights(dateNights, caseRecord),
    };
  });
}
