// A pattern repeats every two weeks. `nightIndexes` are offsets from the Monday `cycleStart`.
import { DAYS_PER_WEEK, getWeekStart, listDays, toDayNumber } from '../calendar.js';
import { addDaysToDay, addMonthsToDay } from '../dates.js';

export const CYCLE_DAY_COUNT = 2 * DAYS_PER_WEEK;

export const PRESET_NIGHT_INDEXES = {
  alternateWeekends: [4, 5],
  everyWeekend: [4, 5, 11, 12],
  oneNight: [2, 9],
  alternateWeeks: [0, 1, 2, 3, 4, 5, 6],
  custom: [],
};

export function createDefaultPattern(children, today) {
  return {
    cycleStart: addDaysToDay(getWeekStart(today), -DAYS_PER_WEEK),
    nightIndexes: PRESET_NIGHT_INDEXES.alternateWeekends,
    fromDay: addMonthsToDay(today, -12),
    toDay: today,
    childIds: children.map((child) => child.id),
  };
}

function getCycleIndex(day, cycleStart) {
  const offset = toDayNumber(day) - toDayNumber(cycleStart);
  return ((offset % CYCLE_DAY_COUNT) + CYCLE_DAY_COUNT) % CYCLE_DAY_COUNT;
}

export function listPatternDates({ cycleStart, nightIndexes, fromDay, toDay }) {
  return listDays(fromDay, toDay).filter((day) =>
    nightIndexes.includes(getCycleIndex(day, cycleStart)),
  );
}

/** Returns the 14 days of the cycle nearest to `today` that overlaps the pattern's range. */
export function listSampleCycleDays({ cycleStart, fromDay, toDay }, today) {
  const [, nearestDay] = [fromDay, today, toDay].sort();
  const firstDay = addDaysToDay(nearestDay, -getCycleIndex(nearestDay, cycleStart));
  return listDays(firstDay, addDaysToDay(firstDay, CYCLE_DAY_COUNT - 1));
}

export function swapWeeks(nightIndexes) {
  return nightIndexes.map((index) => (index + DAYS_PER_WEEK) % CYCLE_DAY_COUNT);
}

export function getWeeklyNightIndexes(weekdayIndex) {
  return [weekdayIndex, weekdayIndex + DAYS_PER_WEEK];
}

/** Returns the preset that `nightIndexes` matches, with its weeks in either order, or `custom`. */
export function findPreset(nightIndexes) {
  const isMatch = (indexes) =>
    indexes.length === nightIndexes.length &&
    indexes.every((index) => nightIndexes.includes(index));
  if (isMatch(getWeeklyNightIndexes(Math.min(...nightIndexes)))) {
    return 'oneNight';
  }
  const [preset] = Object.entries(PRESET_NIGHT_INDEXES).find(
    ([, indexes]) => isMatch(indexes) || isMatch(swapWeeks(indexes)),
  ) ?? ['custom'];
  return preset;
}
