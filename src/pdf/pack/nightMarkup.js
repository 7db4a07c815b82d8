import { RATE_TABLE } from '../../content/rateTable.js';
import { describeBandNights, RATES } from '../../content/rateText.js';
import { formatDay, formatLongDay } from '../../domain/dates.js';
import { groupBy } from '../../domain/groupBy.js';
import { describeEntryTiming, toNightEntry } from '../../domain/pack/entryTiming.js';
import { describeNightStatus } from '../../domain/pack/nightSchedule.js';
import { WINDOW_DAY_COUNT } from '../../domain/sharedCare.js';
import { formatList } from '../../domain/text.js';
import { markup } from '../html.js';
import { listCountCells, listCountColumns, renderCalendars } from './calendarMarkup.js';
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
const MISSED_SENTENCE = '“Did not happen” means planned but missed, and is in no other column.';

export const NIGHT_COLUMNS = [
  { heading: 'Night of', className: 'date', widthPercent: 19 },
  { heading: 'What happened', widthPercent: 65 },
  TIMING_COLUMN,
];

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
    { heading: 'Child', widthPercent: 50 },
    { heading: 'Nights with the paying parent', className: 'number', widthPercent: 35 },
    { heading: 'Band', className: 'number', widthPercent: 15 },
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

function describeBandEffect({ children }) {
  const bandsDiffer = children.some(({ band }) => band.label !== children[0].band.label);
  const averaging = bandsDiffer
    ? ' Where children are in different bands, their fractions are averaged.'
    : '';
  return `The band is the fraction by which maintenance at the basic or reduced rate is lowered. In the highest band it is lowered by a further ${RATES.topBandDeduction} a week for that child.${averaging}`;
}

function renderMethod(summary) {
  const columns = [
    { heading: 'Nights in a year', widthPercent: 85 },
    { heading: 'Band', className: 'number', widthPercent: 15 },
  ];
  const rows = RATE_TABLE.sharedCareBands.map((band) => ({
    cells: [describeBandNights(band), band.label],
  }));
  return markup`<div class="unbroken"><h2>How the band is counted</h2>
    <p>A night counts when the child stayed overnight with the paying parent, and it belongs to the date of its evening. Nights that were only planned, that did not happen or that were not recorded are not counted. The bands are those of the Child Support Act 1991, Schedule 1, paragraph 7. The service decides the band from the nights expected in the 12 months after a decision takes effect; this record shows the past pattern.</p>
    <p>${describeBandEffect(summary)}</p>
    ${renderTable(columns, rows)}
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
    NIGHT_COLUMNS,
    dates.flatMap((date) => listDateRows(date, caseRecord)),
  );
}

export function renderNightSchedule(item) {
  const { summary, childTotals, calendars, notableDates } = item;
  const totalRows = childTotals.map((child) => ({
    cells: [renderTypedText(child.name), ...listCountCells(child)],
  }));
  return markup`${renderItemHeading(item)}
    ${renderBands(summary)}
    <h2>Totals from ${item.dateText}</h2>
    ${renderTable(listCountColumns('Child'), totalRows)}
    ${renderTimingRemark(PATTERN_SENTENCE, MISSED_SENTENCE)}
    ${renderMethod(summary)}
    ${notableDates.length === 0 && markup`<p>No missed nights or notes were recorded in this period.</p>`}
    ${calendars.map(renderCalendars)}`;
}

export function renderNotableDates({ notableDates }, { caseRecord }) {
  return markup`<h2 class="part-heading">Missed nights and notes</h2>${renderDates(notableDates, caseRecord)}`;
}

export function renderNight(item, { caseRecord }) {
  return markup`${renderItemHeading({ ...item, dateText: null })}
    ${renderDates([item], caseRecord)}
    ${renderTimingRemark('This is one selected night, so no total or band is worked out from it.')}`;
}
