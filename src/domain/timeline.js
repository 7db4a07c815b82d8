import { getWeekStart } from './calendar.js';
import { addDaysToDay } from './dates.js';
import { groupBy } from './groupBy.js';
import { findBandChanges, isUserPayer, WINDOW_DAY_COUNT } from './sharedCare.js';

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

function countChildNights(child, weekNights, role) {
  const nights = weekNights.filter((night) => night.childId === child.id);
  const stayedNights = nights.filter((night) => night.status === 'stayed');
  const payerCount = stayedNights.filter((night) => night.withUser === isUserPayer(role)).length;
  return {
    childId: child.id,
    name: child.name,
    payerCount,
    receiverCount: stayedNights.length - payerCount,
    missedCount: nights.length - stayedNights.length,
  };
}

/** Groups stayed and missed `nights`, newest first, into entries dated by a week's first night. */
export function createWeekEntries(nights, { role, children }) {
  const nightsByWeek = groupBy(nights, (night) => getWeekStart(night.date));
  return [...nightsByWeek].map(([weekStart, weekNights]) => ({
    id: `nights-${weekStart}`,
    type: 'nights',
    date: weekNights.at(-1).date,
    weekStart,
    children: children.map((child) => countChildNights(child, weekNights, role)),
  }));
}

/** Returns the earliest night that affects a band change on or after `fromDay`. */
export function getBandHistoryStart(fromDay) {
  return addDaysToDay(fromDay, -WINDOW_DAY_COUNT);
}

/**
 * Returns the band changes of a range from counted `{ childId, date }` nights. Children with the
 * same change share an entry, and `childNames` is null when that is all of them.
 */
export function createBandChangeEntries(countedNights, children, { fromDay, toDay }) {
  const nightsByChildId = groupBy(countedNights, (night) => night.childId);
  const changes = children.flatMap((child) => {
    const dates = (nightsByChildId.get(child.id) ?? []).map((night) => night.date);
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
