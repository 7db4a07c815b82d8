import { countDaysBetween, formatNearbyDay, formatTime, toDay } from '../dates.js';
import { formatCount } from '../text.js';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const ALERT_PRESETS = [0, 15, MINUTES_PER_HOUR, MINUTES_PER_DAY, MINUTES_PER_WEEK];

const DURATION_UNITS = [
  { name: 'week', minuteCount: MINUTES_PER_WEEK },
  { name: 'day', minuteCount: MINUTES_PER_DAY },
  { name: 'hour', minuteCount: MINUTES_PER_HOUR },
  { name: 'minute', minuteCount: 1 },
];

const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const ARCHIVED_CASE_NOTICE = "This case is archived, so its reminders won't alert you.";

export const LINKED_TYPE_ICONS = {
  call: 'call',
  payment: 'cash',
  document: 'document-text',
  letter: 'mail',
};

export function getReminderIcon({ linkedType }) {
  return LINKED_TYPE_ICONS[linkedType] ?? 'alarm';
}

/** Formats as "Tomorrow, 10:00" or "Thu 21 Jan, 10:00". */
export function formatNearbyTimestamp(timestamp, today) {
  const day = toDay(timestamp);
  const dayLabel = RELATIVE_DAY_LABELS[countDaysBetween(today, day)] ?? formatNearbyDay(day, today);
  return `${dayLabel}, ${formatTime(timestamp)}`;
}

/** Null without an `alertAt` timestamp. `now` is a timestamp. */
export function describeAlert(alertAt, now) {
  return alertAt && `Next alert: ${formatNearbyTimestamp(alertAt, toDay(now))}`;
}

function formatAlertOffset(minutesBefore) {
  if (minutesBefore === 0) {
    return 'At the time';
  }
  const { name, minuteCount } = DURATION_UNITS.find(
    (unit) => minutesBefore % unit.minuteCount === 0,
  );
  return `${formatCount(minutesBefore / minuteCount, name)} before`;
}

/** Includes `storedMinutesBefore`, since a generated reminder may have any offset. */
export function getAlertOptions(storedMinutesBefore) {
  return [...new Set([...ALERT_PRESETS, storedMinutesBefore])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatAlertOffset(value) }));
}
