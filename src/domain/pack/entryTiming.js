import { countDaysBetween, formatShortDay, toDay } from '../dates.js';

export const CONTEMPORANEOUS_DAY_COUNT = 7;

function isWithinWindow(eventDay, timestamp) {
  return countDaysBetween(eventDay, toDay(timestamp)) <= CONTEMPORANEOUS_DAY_COUNT;
}

/**
 * Returns how a record of `eventDay` was made: `pattern`, `bankImport`, `atTheTime`, `editedLater`
 * or `later`. A reader gives more weight to a record made at the time.
 */
export function getEntryTiming({ entrySource, createdAt, updatedAt = createdAt }, eventDay) {
  if (entrySource === 'pattern' || entrySource === 'bankImport') {
    return entrySource;
  }
  if (!isWithinWindow(eventDay, createdAt)) {
    return 'later';
  }
  return isWithinWindow(eventDay, updatedAt) ? 'atTheTime' : 'editedLater';
}

/** A planned night is created before its date, so only its last change says when it was logged. */
export function toNightEntry({ entrySource, updatedAt }) {
  return { entrySource, createdAt: updatedAt };
}

/** No-break spaces keep the date on one line of a narrow column. */
function formatTimestampDay(timestamp) {
  return formatShortDay(toDay(timestamp)).replace(/ /g, '\u00A0');
}

export function describeEntryTiming(record, eventDay) {
  switch (getEntryTiming(record, eventDay)) {
    case 'pattern':
      return 'From a pattern';
    case 'bankImport':
      return 'From a bank file';
    case 'later':
      return `Added later, ${formatTimestampDay(record.createdAt)}`;
    case 'editedLater':
      return `At the time, edited ${formatTimestampDay(record.updatedAt)}`;
    default:
      return 'At the time';
  }
}
