// A "day" is a yyyy-MM-dd string in the phone's time zone. A "timestamp" is an ISO 8601 UTC string.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

/** Converts a Date or a timestamp to its local calendar day. */
export function toDay(dateOrTimestamp) {
  return formatISO(new Date(dateOrTimestamp), { representation: 'date' });
}

/** Returns local midnight at the start of `day`. */
export function parseDay(day) {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)));
}

export function isValidDay(value) {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    toDay(parseDay(value)) === value
  );
}

/** Combines a day and a local HH:mm time. */
export function toTimestamp(day, time) {
  const date = parseDay(day);
  date.setHours(Number(time.slice(0, 2)), Number(time.slice(3, 5)));
  return date.toISOString();
}

export function addDaysToDay(day, dayCount) {
  return toDay(addDays(parseDay(day), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDay(day, monthCount) {
  return toDay(addMonths(parseDay(day), monthCount));
}

/** Negative when `toDayValue` precedes `fromDay`. */
export function countDaysBetween(fromDay, toDayValue) {
  return differenceInCalendarDays(parseDay(toDayValue), parseDay(fromDay));
}

/** Formats as "Mon 11 Jan 2027". */
export function formatDay(day) {
  return format(parseDay(day), 'EEE d MMM yyyy');
}

/** Formats as "11 Jan 2027". */
export function formatShortDay(day) {
  return format(parseDay(day), 'd MMM yyyy');
}

/** Formats as "11 January 2027". */
export function formatLongDay(day) {
  return format(parseDay(day), 'd MMMM yyyy');
}

/** Formats as "Mon 11 Jan" in the year of `today`, and with the year otherwise. */
export function formatNearbyDay(day, today) {
  return day.slice(0, 4) === today.slice(0, 4)
    ? format(parseDay(day), 'EEE d MMM')
    : formatDay(day);
}

/** Formats as "January 2027". */
export function formatMonth(day) {
  return format(parseDay(day), 'MMMM yyyy');
}

/** Formats as "14:05". */
export function formatTime(timestamp) {
  return format(new Date(timestamp), 'HH:mm');
}

/** Formats as "Mon 11 Jan 2027, 14:05". */
export function formatTimestamp(timestamp) {
  return `${formatDay(toDay(timestamp))}, ${formatTime(timestamp)}`;
}
