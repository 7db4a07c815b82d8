import { addDaysToDay } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { findBandChanges, WINDOW_DAY_COUNT } from '../sharedCare.js';

export const TIMELINE_TYPES = ['bandChange', 'letter', 'document', 'call', 'payment', 'nights'];

/** Sorts newest first; within a day, in the order of TIMELINE_TYPES. */
export function sortTimelineEntries(entries) {
  return [...entries].sort((first, second) => {
    if (first.date !== second.date) {
      return first.date < second.date ? 1 : -1;
    }
    return TIMELINE_TYPES.indexOf(first.type) - TIMELINE_TYPES.indexOf(second.type);
  });
}

function getChildCounts({ id: childId, name }, weekCounts) {
  const counts = weekCounts.find((row) => row.childId === childId);
  const { payerCount = 0, receiverCount = 0, missedCount = 0 } = counts ?? {};
  return { childId, name, payerCount, receiverCount, missedCount };
}

/** Groups the rows of `countWeeklyNights` into entries, each dated by its week's first night. */
export function createWeekEntries(weeklyCounts, children) {
  const countsByWeek = groupBy(weeklyCounts, (row) => row.weekStart);
  return [...countsByWeek].map(([weekStart, weekCounts]) => ({
    id: `nights-${weekStart}`,
    type: 'nights',
    date: weekCounts[0].firstDate,
    weekStart,
    children: children.map((child) => getChildCounts(child, weekCounts)),
  }));
}

/** Returns the earliest night that affects a band change on or after `fromDay`. */
export function getBandHistoryStart(fromDay) {
  return addDaysToDay(fromDay, -WINDOW_DAY_COUNT);
}

/**
 * Returns the band changes of a range from counted `{ childId, dates }` rows. Children with the
 * same change share an entry, and `childNames` is null when that is all of them.
 */
export function createBandChangeEntries(countedDates, children, { fromDay, toDay }) {
  const changes = children.flatMap((child) => {
    const dates = countedDates.find(({ childId }) => childId === child.id)?.dates ?? [];
    return findBandChanges(dates, toDay)
      .filter((change) => change.date >= fromDay)
      .map((change) => ({ change, childName: child.name }));
  });
  const groups = groupBy(changes, ({ change }) => `bandChange-${change.date}-${change.nightCount}`);
  return [...groups].map(([id, group]) => {
    const [{ change }] = group;
    return {
      ...change,
      id,
      type: 'bandChange',
      // The count moves by at most one a day, so a rise lands exactly on the band's minimum.
      isRise: change.nightCount === change.band.minNights,
      childNames: group.length < children.length ? group.map(({ childName }) => childName) : null,
    };
  });
}
