// Day arithmetic for loops over years of nights. Day numbers count UTC days, so they are not
// affected by clock changes.
import { addMonthsToDay } from './dates.js';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const DAYS_PER_WEEK = 7;

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function toDayNumber(day) {
  return Date.parse(day) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber) {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 0 for Monday to 6 for Sunday. */
function getWeekdayIndex(day) {
  return (new Date(day).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function getWeekStart(day) {
  return fromDayNumber(toDayNumber(day) - getWeekdayIndex(day));
}

export function getMonthStart(day) {
  return `${day.slice(0, 7)}-01`;
}

export function getMonthEnd(day) {
  return fromDayNumber(toDayNumber(addMonthsToDay(getMonthStart(day), 1)) - 1);
}

/** Both ends are inclusive. */
export function listDays(fromDay, toDay) {
  const firstDayNumber = toDayNumber(fromDay);
  return Array.from({ length: countRangeDays({ fromDay, toDay }) }, (_, index) =>
    fromDayNumber(firstDayNumber + index),
  );
}

/** Splits consecutive `{ date }` items into Monday-to-Sunday rows, padded with null. */
export function splitIntoWeeks(items) {
  const cells = [...Array(getWeekdayIndex(items[0].date)).fill(null), ...items];
  return Array.from({ length: Math.ceil(cells.length / DAYS_PER_WEEK) }, (_, weekIndex) =>
    WEEKDAY_NAMES.map((name, index) => cells[weekIndex * DAYS_PER_WEEK + index] ?? null),
  );
}

/** Both ends are inclusive. */
export function countRangeDays({ fromDay, toDay }) {
  return toDayNumber(toDay) - toDayNumber(fromDay) + 1;
}
