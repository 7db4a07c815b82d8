import { getWindowStart } from '../sharedCare.js';

/** Returns `{ value, label, rangeFrom }` for periods that end today. `earliestDay` may be null. */
export function listPeriodPresets(today, earliestDay) {
  const lastYear = { value: 'lastYear', label: 'Last 12 months', rangeFrom: getWindowStart(today) };
  return earliestDay && earliestDay < lastYear.rangeFrom
    ? [lastYear, { value: 'all', label: 'All time', rangeFrom: earliestDay }]
    : [lastYear];
}
