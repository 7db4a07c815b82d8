import { RATE_TABLE } from '../content/rateTable.js';

/** Returns the rate table's band for a year's `nightCount` with the paying parent. */
export function getSharedCareBand(nightCount) {
  return RATE_TABLE.sharedCareBands.findLast((band) => nightCount >= band.minNights);
}
