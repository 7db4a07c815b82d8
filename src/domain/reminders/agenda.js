// An agenda entry is `{ id, type, at, record }`, where `type` is `reminder`, `payment` or `deadline`.
import { DAYS_PER_WEEK } from '../calendar.js';
import { countDaysBetween, formatMonth, toDay, toTimestamp } from '../dates.js';

export const COMING_UP_COUNT = 3;

// A payment or a deadline has no time of day: it is due until the end of its date.
const END_OF_DAY = '23:59';

export function createReminderEntry(reminder) {
  return { id: reminder.id, type: 'reminder', at: reminder.at, record: reminder };
}

export function createPaymentEntry(summary) {
  const at = toTimestamp(summary.dueDate, END_OF_DAY);
  return { id: summary.id, type: 'payment', at, record: summary };
}

export function createDeadlineEntry(deadline) {
  const at = toTimestamp(deadline.deadlineDate, END_OF_DAY);
  return { id: deadline.documentId, type: 'deadline', at, record: deadline };
}

export function sortEntries(entries) {
  return [...entries].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/** `now` is a timestamp, here and below. */
export function isOverdue({ type, at, record }, now) {
  return type === 'reminder' ? !record.done && at <= now : toDay(at) < toDay(now);
}

export function getAgendaHeading(entry, now) {
  if (isOverdue(entry, now)) {
    return 'Overdue';
  }
  const day = toDay(entry.at);
  const dayCount = countDaysBetween(toDay(now), day);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount <= DAYS_PER_WEEK ? 'Next 7 days' : formatMonth(day);
}

/**
 * Chooses Home's entries, in time order. The next deadline and the latest overdue entry always
 * appear; older overdue entries never displace an upcoming one. A deadline stands for the reminders
 * that it generated.
 */
export function selectComingUp({ reminders, deadlines }, now) {
  const deadlineIds = deadlines.map(({ documentId }) => documentId);
  const entries = sortEntries([
    ...deadlines.map(createDeadlineEntry),
    ...reminders
      .filter(({ isManual, linkedId }) => isManual || !deadlineIds.includes(linkedId))
      .map(createReminderEntry),
  ]);
  const upcomingEntries = entries.filter((entry) => !isOverdue(entry, now));
  const overdueEntries = entries.filter((entry) => isOverdue(entry, now)).reverse();
  const nextDeadline = upcomingEntries.find(({ type }) => type === 'deadline');
  const byPriority = [nextDeadline, overdueEntries[0], ...upcomingEntries, ...overdueEntries];
  return sortEntries([...new Set(byPriority.filter(Boolean))].slice(0, COMING_UP_COUNT));
}
