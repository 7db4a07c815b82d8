import { formatCount, formatList } from '../text.js';

export const ROLE_LABELS = { payer: 'Paying parent', receiver: 'Receiving parent' };

export function describeCase({ role, children }) {
  return `${ROLE_LABELS[role]} · ${formatList(children.map((child) => child.name))}`;
}

/** An archived case can be the active one, and its deadlines then raise no alert. */
export const ARCHIVED_CASE_TEXT = 'Archived, so its alerts are off';

/** Formats as "2 cases" or "2 cases, 1 archived". */
export function describeCaseCount(cases) {
  const archivedCount = cases.filter(({ archived }) => archived).length;
  const total = formatCount(cases.length, 'case');
  return archivedCount > 0 ? `${total}, ${archivedCount} archived` : total;
}

const RECORD_NOUNS = {
  nights: 'night',
  payments: 'payment',
  calls: 'call',
  reminders: 'reminder',
  documents: 'document',
  letters: 'letter',
};

/** Says what deleting a case with these `recordCounts` removes. */
export function describeDeletion(recordCounts) {
  const counts = Object.entries(RECORD_NOUNS)
    .filter(([recordType]) => recordCounts[recordType] > 0)
    .map(([recordType, noun]) => formatCount(recordCounts[recordType], noun));
  const contents = counts.length > 0 ? `, including ${formatList(counts)}` : '';
  return `Everything in this case will be deleted from this phone${contents}.`;
}
