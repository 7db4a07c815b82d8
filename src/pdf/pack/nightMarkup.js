import { RATE_TABLE } from '../../content/rateTable.js';
import { describeBandNights } from '../../content/rateText.js';
import { formatDay, formatLongDay } from '../../domain/dates.js';
import { groupBy } from '../../domain/groupBy.js';
import { describeEntryTiming, toNightEntry } from '../../domain/pack/entryTiming.js';
import { describeNightStatus } from '../../domain/pack/nightSchedule.js';
import { WINDOW_DAY_COUNT } from '../../domain/sharedCare.js';
import { formatList } from '../../domain/text.js';
import { markup } from '../html.js';
import { COUNT_COLUMNS, listCountCells, renderCalendars } from './calendarMarkup.js';
import {
  renderDetail,
  renderItemHeading,
  renderRemark,
  renderTable,
  renderTimingRemark,
  renderTypedText,
  TIMING_COLUMN,
} from './sharedMarkup.js';

const PATTERN_SENTENCE =
  '“From a pattern” means filled in from the usual pattern of stays, not logged night by night.';

function describeCoverage({ coversFullYear, firstRecordedDate, endDate }) {
  if (coversFullYear) {
    return '';
  }
  return firstRecordedDate && firstRecordedDate <= endDate
    ? ` The records start on ${formatLongDay(firstRecordedDate)}, so they cover only part of those days.`
    : ' No nights were recorded by that date.';
}

function renderBands(summary) {
  const columns = [
    { heading: 'Child' },
    { heading: 'Nights with the paying parent', className: 'number' },
    { heading: 'Band', className: 'number' },
  ];
  const rows = summary.children.map(({ name, nightCount, band }) => ({
    cells: [renderTypedText(name), nightCount, band.label],
    isEmphasized: true,
  }));
  return markup`<h2>Band in the ${WINDOW_DAY_COUNT} days to ${formatLongDay(summary.endDate)}</h2>
    ${renderTable(columns, rows)}
    ${renderRemark(
      `This counts every recorded night from ${formatLongDay(summary.startDate)} to ${formatLongDay(summary.endDate)}, whatever period the calendars show.${describeCoverage(summary)}`,
    )}`;
}

function renderMethod() {
  const rows = RATE_TABLE.sharedCareBands.map((band) => ({
    cells: [describeBandNights(band), band.label],
  }));
  return markup`<div class="unbroken"><h2>How the band is counted</h2>
    <p>A night counts when the child stayed overnight with the paying parent, and it belongs to the date of its evening. Nights that were only planned, that did not happen or that were not recorded are not counted. The bands are those of the Child Support Act 1991, Schedule 1, paragraph 7. The service decides the band from the nights expected in the 12 months after a decision takes effect; this record shows the past pattern.</p>
    ${renderTable([{ heading: 'Nights in a year' }, { heading: 'Band', className: 'number' }], rows)}
  </div>`;
}

/** One row for each distinct entry of a date, then its note. */
function listDateRows({ date, nights, note }, { children, role }) {
  const entries = nights.map((night) => ({
    name: children.find(({ id }) => id === night.childId).name,
    status: describeNightStatus(night, role),
    timing: describeEntryTiming(toNightEntry(night), date),
  }));
  const groups = [...groupBy(entries, ({ status, timing }) => `${status} ${timing}`).values()];
  const nightRows = groups.map((group) => [
    markup`${renderTypedText(formatList(group.map(({ name }) => name).sort()))}: ${group[0].status}`,
    group[0].timing,
  ]);
  const noteText = note && markup`Note: ${renderTypedText(note.text)}`;
  const noteTiming = note && describeEntryTiming(note, date);
  const lastRow = nightRows.at(-1);
  if (note && lastRow?.[1] === noteTiming) {
    lastRow[0] = [lastRow[0], renderDetail(noteText)];
  } else if (note) {
    nightRows.push([noteText, noteTiming]);
  }
  return nightRows.map((cells) => ({ cells: [formatDay(date), ...cells] }));
}

function renderDates(dates, caseRecord) {
  return renderTable(
    [{ heading: 'Night of', className: 'date' }, { heading: 'What happened' }, TIMING_COLUMN],
    dates.flatMap((date) => listDateRows(date, caseRecord)),
  );
}

export function renderNightSchedule(item, { caseRecord }) {
  const { summary, childTotals, calendars, notableDates } = item;
  const totalRows = childTotals.map((child) => ({
    cells: [renderTypedText(child.name), ...listCountCells(child)],
  }));
  return markup`${renderItemHeading(item)}
    ${renderBands(summary)}
    <h2>Totals from ${item.dateText}</h2>
    ${renderTable([{ heading: 'Child', className: 'name' }, ...COUNT_COLUMNS], totalRows)}
    ${renderTimingRemark(PATTERN_SENTENCE)}
    ${renderMethod()}
    ${calendars.map(renderCalendars)}
    <h2>Missed nights and notes</h2>
    ${notableDates.length > 0 ? renderDates(notableDates, caseRecord) : markup`<p>None were recorded in this period.</p>`}`;
}

export function renderNight(item, { caseRecord }) {
  return markup`${renderItemHeading({ ...item, dateText: null })}
    ${renderDates([item], caseRecord)}
    ${renderTimingRemark('This is one selected night, so no total or band is worked out from it.')}`;
}
