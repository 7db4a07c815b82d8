// An "entry" is the `{ withUser, status }` of one child's night, or null when nothing is logged.
import { addDaysToDay, toDay } from '../dates.js';
import { isUserPayer } from '../sharedCare.js';

export const NIGHT_CHOICES = ['user', 'otherParent', 'missed', 'none', 'unchanged'];

const NIGHT_END_HOUR = 5;

/** A night belongs to the date of its evening, so before NIGHT_END_HOUR that is the previous day. */
export function getCurrentNightDate(timestamp) {
  const day = toDay(timestamp);
  return new Date(timestamp).getHours() < NIGHT_END_HOUR ? addDaysToDay(day, -1) : day;
}

function getStayStatus(date, today) {
  return date > today ? 'planned' : 'stayed';
}

export function getPayerChoice(role) {
  return isUserPayer(role) ? 'user' : 'otherParent';
}

export function areEntriesEqual(first, second) {
  return first?.withUser === second?.withUser && first?.status === second?.status;
}

/** Returns the choice that leaves `night` as it is. */
export function getCurrentChoice(night, today) {
  if (!night) {
    return 'none';
  }
  if (night.status === 'missed') {
    return 'missed';
  }
  if (night.status !== getStayStatus(night.date, today)) {
    return 'unchanged';
  }
  return night.withUser ? 'user' : 'otherParent';
}

/** Returns the entry that one of NIGHT_CHOICES gives the existing `night`, which may be null. */
export function getChosenEntry(choice, { night, date, role, today }) {
  switch (choice) {
    case 'unchanged':
      return night;
    case 'none':
      return null;
    case 'missed':
      return { withUser: night?.withUser ?? isUserPayer(role), status: 'missed' };
    default:
      return { withUser: choice === 'user', status: getStayStatus(date, today) };
  }
}

/** Fills an empty night or confirms a planned one with the paying parent, and keeps any other. */
export function getLoggedEntry({ night, date, role, today }) {
  const withUser = isUserPayer(role);
  const isReplaceable = !night || (night.status === 'planned' && night.withUser === withUser);
  return isReplaceable ? { withUser, status: getStayStatus(date, today) } : night;
}

/**
 * Decides what one tap does to a date's `nights`: `log`, `remove`, or `edit` when they hold details
 * that a second tap could not put back.
 */
export function getTapAction(nights, { role, children }, today) {
  if (nights.length === 0) {
    return 'log';
  }
  const [night] = nights;
  const isPlain =
    nights.length === children.length &&
    nights.every((other) => areEntriesEqual(other, night)) &&
    night.withUser === isUserPayer(role) &&
    night.status !== 'missed';
  if (!isPlain) {
    return 'edit';
  }
  return night.status === 'planned' && night.date <= today ? 'log' : 'remove';
}
