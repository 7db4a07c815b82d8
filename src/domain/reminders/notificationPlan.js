import { formatTimestamp } from '../dates.js';

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64;

const MS_PER_MINUTE = 60_000;

// Without the exact-alarm permission, Android may deliver up to an hour late.
const MAX_DELIVERY_DELAY_MS = 60 * MS_PER_MINUTE;

const NEUTRAL_TEXT = { title: 'Reminder', body: 'Open the app to see it.' };

function getEarlyAlertMs({ at, alertMinutesBefore }) {
  return Date.parse(at) - alertMinutesBefore * MS_PER_MINUTE;
}

/**
 * Returns the timestamp of an undelivered reminder's alert after the Date `now`, or null. When the
 * early alert time has passed, the reminder's own time is used, so that it is never silent.
 */
export function getAlertTimestamp(reminder, now) {
  const dueMs = Date.parse(reminder.at);
  if (reminder.done || dueMs <= now.getTime()) {
    return null;
  }
  const earlyAlertMs = getEarlyAlertMs(reminder);
  return new Date(earlyAlertMs > now.getTime() ? earlyAlertMs : dueMs).toISOString();
}

/** True between a reminder's early alert and its own time, once the system has shown that alert. */
export function isEarlyAlertDelivered(reminder, now, pendingIds) {
  const { at, done, notificationId } = reminder;
  const isAfterEarlyAlert =
    getEarlyAlertMs(reminder) <= now.getTime() && now.getTime() < Date.parse(at);
  return (
    !done && isAfterEarlyAlert && notificationId !== null && !pendingIds.includes(notificationId)
  );
}

/** True for an open reminder that has just fallen due, whose notification is still pending. */
export function isAwaitingDelivery({ at, done, notificationId }, now, pendingIds) {
  const elapsedMs = now.getTime() - Date.parse(at);
  const isJustDue = elapsedMs >= 0 && elapsedMs < MAX_DELIVERY_DELAY_MS;
  return !done && isJustDue && pendingIds.includes(notificationId);
}

export function getNotificationText({ title, at }, showsDetails) {
  return showsDetails ? { title, body: formatTimestamp(at) } : NEUTRAL_TEXT;
}

/** Returns the earliest `maxCount` notifications, as `{ id, title, body, at }`. */
export function planNotifications(reminders, { now, showsDetails, maxCount }) {
  return reminders
    .map((reminder) => ({ reminder, at: getAlertTimestamp(reminder, now) }))
    .filter(({ at }) => at !== null)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .slice(0, maxCount)
    .map(({ reminder, at }) => ({
      id: reminder.id,
      at,
      ...getNotificationText(reminder, showsDetails),
    }));
}

export function hasSameAlertTime(first, second) {
  return first.at === second.at && first.alertMinutesBefore === second.alertMinutesBefore;
}
