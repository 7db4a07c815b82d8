import { splitIntoWeeks, WEEKDAY_NAMES } from '../../domain/calendar.js';
import { formatMonth } from '../../domain/dates.js';
import { groupBy } from '../../domain/groupBy.js';
import { describeMonthDays } from '../../domain/pack/nightSchedule.js';
import { markup } from '../html.js';
import { renderTable, renderTypedText } from './sharedMarkup.js';

// Keys are class names. They differ by fill and outline, so that they survive a photocopier.
const LEGEND_LABELS = {
  atTheTime: 'With the paying parent, recorded at the time',
  later: 'With the paying parent, added later',
  pattern: 'With the paying parent, from a pattern',
  missed: 'Planned, but did not happen',
  receiver: 'With the receiving parent',
};

/** The columns of a table of `listCountCells`, after a first column headed `labelHeading`. */
export function listCountColumns(labelHeading) {
  return [
    { heading: labelHeading, widthPercent: 27 },
    { heading: 'Nights with the paying parent', className: 'number', widthPercent: 18 },
    { heading: 'Of which at the time', className: 'number', widthPercent: 13 },
    { heading: 'Of which added later', className: 'number', widthPercent: 14 },
    { heading: 'Of which from a pattern', className: 'number', widthPercent: 16 },
    { heading: 'Did not happen', className: 'number', widthPercent: 12 },
  ];
}

export function listCountCells({
  nightCount,
  atTheTimeCount,
  laterCount,
  patternCount,
  missedCount,
}) {
  return [
    markup`<strong>${nightCount}</strong>`,
    atTheTimeCount,
    laterCount,
    patternCount,
    missedCount,
  ];
}

function getDayClassName({ kind, timing }) {
  return timing ?? kind;
}

function renderDay(day) {
  return day
    ? markup`<td class="${getDayClassName(day)}">${Number(day.date.slice(8))}</td>`
    : markup`<td></td>`;
}

function renderMonth({ monthStart, days }) {
  return markup`<div class="month"><table>
    <caption><strong>${formatMonth(monthStart)}</strong></caption>
    <tr>${WEEKDAY_NAMES.map((name) => markup`<th>${name[0]}</th>`)}</tr>
    ${splitIntoWeeks(days).map((week) => markup`<tr>${week.map(renderDay)}</tr>`)}
  </table></div>`;
}

function renderLegend(months) {
  const classNames = new Set(months.flatMap(({ days }) => days.map(getDayClassName)));
  const entries = Object.entries(LEGEND_LABELS)
    .filter(([className]) => classNames.has(className))
    .map(
      ([className, label]) =>
        markup`<span class="legend-entry"><span class="swatch ${className}">12</span>${label}</span>`,
    );
  return markup`<div class="legend">${entries}<span class="legend-entry">Unmarked: no stay recorded</span></div>`;
}

function sumCounts(months) {
  const countNames = ['nightCount', 'atTheTimeCount', 'laterCount', 'patternCount', 'missedCount'];
  return Object.fromEntries(
    countNames.map((name) => [name, months.reduce((total, month) => total + month[name], 0)]),
  );
}

function renderYear(names, year, months) {
  const rows = [
    ...months.map((month) => ({
      cells: [describeMonthDays(month), ...listCountCells(month)],
    })),
    {
      cells: ['Total', ...listCountCells(sumCounts(months))],
      isEmphasized: true,
    },
  ];
  return markup`<div class="year">
    <h2>${year}: ${renderTypedText(names)}</h2>
    ${renderLegend(months)}
    <div>${months.map(renderMonth)}</div>
    ${renderTable(listCountColumns('Month'), rows)}
  </div>`;
}

/**
 * A calendar and the monthly totals for each year of one of a night schedule's `calendars`. Each
 * year starts a page, because WebKit ignores `break-inside` on a block that nearly fills one.
 */
export function renderCalendars({ names, months }) {
  return [...groupBy(months, ({ monthStart }) => monthStart.slice(0, 4))].map(
    ([year, yearMonths]) => renderYear(names, year, yearMonths),
  );
}
