import { formatNearbyDay, toDay } from '../dates.js';
import { formatNearbyTimestamp } from '../reminders/reminderLabels.js';

export function getCallTitle({ staffName, department }) {
  return staffName ?? department ?? 'Call to the service';
}

/** Gives the time, and the department unless that is already the title. */
export function describeCall({ at, staffName, department }, today) {
  const time = formatNearbyTimestamp(at, today);
  return staffName && department ? `${time} · ${department}` : time;
}

export function getFollowUpTitle({ staffName }) {
  return staffName ? `Follow up the call with ${staffName}` : 'Follow up the call';
}

/** Null without a `reminder`. `now` is a timestamp. */
export function getFollowUpBadge(reminder, now) {
  if (!reminder) {
    return null;
  }
  if (reminder.done) {
    return { label: 'Followed up', tone: 'success' };
  }
  return reminder.at <= now
    ? { label: 'Follow-up overdue', tone: 'error' }
    : { label: `Follow up ${formatNearbyDay(toDay(reminder.at), toDay(now))}`, tone: 'warning' };
}
