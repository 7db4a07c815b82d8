import { RATE_TABLE } from '../content/rateTable.js';
import { fromDayNumber, toDayNumber } from './calendar.js';
import { addDaysToDay } from './dates.js';
import { CYCLE_DAY_COUNT } from './nights/nightPattern.js';
import { getSharedCareBand } from './sharedCareBands.js';

export const WINDOW_DAY_COUNT = 365;

export function getWindowStart(endDate) {
  return addDaysToDay(endDate, 1 - WINDOW_DAY_COUNT);
}

/**
 * True when the records reach back to `startDate`. `firstNight` may be null. A pattern that is
 * applied from `startDate` has its first night anywhere in its first cycle.
 */
export function isWindowCovered(firstNight, startDate) {
  const toleranceDayCount = firstNight?.entrySource === 'pattern' ? CYCLE_DAY_COUNT - 1 : 0;
  return firstNight !== null && firstNight.date <= addDaysToDay(startDate, toleranceDayCount);
}

/** Returns the `withUser` value of a night with the paying parent, in a case of `role`. */
export function isUserPayer(role) {
  return role === 'payer';
}

/** Only nights spent with the paying parent count: Child Support Act 1991, Sch. 1, para. 7. */
export function isCountedNight(night, role, today) {
  return night.status === 'stayed' && night.withUser === isUserPayer(role) && night.date <= today;
}

/** `nextBand` and `nightsToNextBand` are null in the highest band. */
export function getBandProgress(nightCount) {
  const nextBand = RATE_TABLE.sharedCareBands.find((band) => band.minNights > nightCount) ?? null;
  return {
    nightCount,
    band: getSharedCareBand(nightCount),
    nextBand,
    nightsToNextBand: nextBand && nextBand.minNights - nightCount,
  };
}

/**
 * Returns `{ band, nightSpan, filledFraction }` for each band. The highest band has no upper
 * bound, so it is drawn `lastNightSpan` nights wide.
 */
export function getBandSegments(nightCount, lastNightSpan) {
  return RATE_TABLE.sharedCareBands.map((band, index, bands) => {
    const nextBand = bands[index + 1];
    const nightSpan = nextBand ? nextBand.minNights - band.minNights : lastNightSpan;
    const nightsInBand = nightCount - Math.max(band.minNights - 1, 0);
    return { band, nightSpan, filledFraction: Math.min(Math.max(nightsInBand / nightSpan, 0), 1) };
  });
}

/**
 * Returns `{ date, nightCount, band }`, oldest first, for each day up to `endDate` on which the
 * rolling band differs from the previous day's. `band` is a row of the rate table. `nightDates`
 * may be unsorted and may repeat.
 */
export function findBandChanges(nightDates, endDate) {
  const dayNumbers = [...new Set(nightDates)].sort().map(toDayNumber);
  const endDayNumber = toDayNumber(endDate);
  const changes = [];
  let previousBand = getSharedCareBand(0);
  // The window holds dayNumbers[exitIndex] to dayNumbers[entryIndex - 1].
  let entryIndex = 0;
  let exitIndex = 0;
  while (exitIndex < dayNumbers.length) {
    const entryDayNumber = dayNumbers[entryIndex] ?? Infinity;
    const exitDayNumber = dayNumbers[exitIndex] + WINDOW_DAY_COUNT;
    const dayNumber = Math.min(entryDayNumber, exitDayNumber);
    if (dayNumber > endDayNumber) {
      break;
    }
    entryIndex += Number(entryDayNumber === dayNumber);
    exitIndex += Number(exitDayNumber === dayNumber);
    const nightCount = entryIndex - exitIndex;
    const band = getSharedCareBand(nightCount);
    if (band !== previousBand) {
      changes.push({ date: fromDayNumber(dayNumber), nightCount, band });
    }
    previousBand = band;
  }
  return changes;
}
