import { getMonthEnd, getMonthStart } from '../calendar.js';
import { formatLongDay, formatMonth } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { summarizeDays } from '../nights/nightCalendar.js';
import { findBandChanges, isCountedNight, isUserPayer } from '../sharedCare.js';
import { formatList } from '../text.js';
import { getEntryTiming, toNightEntry } from './entryTiming.js';

/** Describes a night row for a reader who is neither parent. */
export function describeNightStatus({ status, withUser }, role) {
  const stay = `with the ${withUser === isUserPayer(role) ? 'paying' : 'receiving'} parent`;
  return {
    stayed: `Stayed ${stay}`,
    missed: `Planned ${stay}, but did not happen`,
    planned: `Planned ${stay}, not confirmed`,
  }[status];
}

/** Describes all of one date's `nights` without naming a child. */
export function describeDateStatus(nights, { role, children }) {
  const statuses = new Set(nights.map((night) => describeNightStatus(night, role)));
  const isUniform = statuses.size === 1 && nights.length === children.length;
  return isUniform ? [...statuses][0] : 'Not the same for every child';
}

/** Formats as "May 2026", or as "10 to 31 May 2026" when the period holds only part of the month. */
export function describeMonthDays({ monthStart, days }) {
  const [firstDay, lastDay] = [days[0].date, days.at(-1).date];
  if (firstDay === monthStart && lastDay === getMonthEnd(monthStart)) {
    return formatMonth(monthStart);
  }
  const startText = firstDay === lastDay ? '' : `${Number(firstDay.slice(8))} to `;
  return `${startText}${formatLongDay(lastDay)}`;
}

function listChildDays(child, nights, { caseRecord, fromDay, toDay }) {
  const nightsByDate = new Map(nights.map((night) => [night.date, night]));
  const days = summarizeDays(
    { fromDay, toDay, nights, notes: [] },
    { ...caseRecord, children: [child] },
  );
  return days.map(({ date, kind }) => ({
    date,
    kind,
    timing: kind === 'payer' ? getEntryTiming(toNightEntry(nightsByDate.get(date)), date) : null,
  }));
}

function countDays(days) {
  const countMatches = (predicate) => days.filter(predicate).length;
  return {
    nightCount: countMatches((day) => day.kind === 'payer'),
    missedCount: countMatches((day) => day.kind === 'missed'),
    atTheTimeCount: countMatches((day) => day.timing === 'atTheTime'),
    laterCount: countMatches((day) => day.timing === 'later'),
    patternCount: countMatches((day) => day.timing === 'pattern'),
  };
}

function summarizeChild(child, allNights, scope) {
  const nights = allNights.filter((night) => night.childId === child.id);
  const days = listChildDays(child, nights, scope);
  const countedDates = nights
    .filter((night) => isCountedNight(night, scope.caseRecord.role, scope.toDay))
    .map((night) => night.date);
  const months = [...groupBy(days, (day) => getMonthStart(day.date))];
  return {
    totals: countDays(days),
    months: months.map(([monthStart, monthDays]) => ({
      monthStart,
      days: monthDays,
      ...countDays(monthDays),
    })),
    bandChanges: findBandChanges(countedDates, scope.toDay).filter(
      ({ date }) => date >= scope.fromDay,
    ),
  };
}

/** Returns `{ date, note, nights }` for each date with a missed night or a note, oldest first. */
function listNotableDates(nights, notes) {
  const nightsByDate = groupBy(nights, (night) => night.date);
  const notesByDate = new Map(notes.map((note) => [note.date, note]));
  const missedDates = nights.filter(({ status }) => status === 'missed').map(({ date }) => date);
  return [...new Set([...missedDates, ...notesByDate.keys()])]
    .sort()
    .map((date) => ({ date, note: notesByDate.get(date), nights: nightsByDate.get(date) ?? [] }));
}

/**
 * Summarises the nights from `rangeFrom` to `rangeTo`. `nights` must start 365 days earlier, for
 * the band changes. Children whose records are identical share one of the `calendars`.
 */
export function buildNightSchedule({ nights, notes }, { caseRecord, rangeFrom, rangeTo }) {
  // Months before the first record would only be blank calendars.
  const firstMonthStart = getMonthStart(nights[0]?.date ?? rangeTo);
  const fromDay = firstMonthStart > rangeFrom ? firstMonthStart : rangeFrom;
  const children = caseRecord.children.map((child) => ({
    name: child.name,
    figures: summarizeChild(child, nights, { caseRecord, fromDay, toDay: rangeTo }),
  }));
  return {
    childTotals: children.map(({ name, figures }) => ({ name, ...figures.totals })),
    calendars: [...groupBy(children, ({ figures }) => JSON.stringify(figures)).values()].map(
      (group) => ({ ...group[0].figures, names: formatList(group.map(({ name }) => name)) }),
    ),
    notableDates: listNotableDates(nights, notes).filter(({ date }) => date >= rangeFrom),
  };
}
