import { CONTEMPORANEOUS_DAY_COUNT } from '../../domain/pack/entryTiming.js';
import { markup } from '../html.js';

/** The user's own words: line breaks kept, and right-to-left text isolated from its neighbours. */
export function renderTypedText(text) {
  return markup`<span class="typed" dir="auto">${text}</span>`;
}

export function renderDetail(content) {
  return content ? markup`<div class="detail">${content}</div>` : null;
}

export function renderRemark(text) {
  return markup`<p class="remark">${text}</p>`;
}

export function renderHeading({ eyebrow, title, subtitle }) {
  return markup`<div class="heading">
    <div class="eyebrow">${eyebrow}</div>
    <h1>${renderTypedText(title)}</h1>
    ${subtitle && markup`<div>${subtitle}</div>`}
  </div>`;
}

export function renderItemHeading({ reference, title, dateText }) {
  return renderHeading({ eyebrow: `Item ${reference}`, title, subtitle: dateText });
}

/** Each row is a table of its own, because WebKit breaks a page inside a `tr` or a `tbody`. */
function renderRow(columns, { cells, details = [], isEmphasized }) {
  const renderCell = ({ className, widthPercent }, index) =>
    markup`<td class="${className}" style="width: ${widthPercent}%">${cells[index]}</td>`;
  const presentDetails = details.filter(Boolean);
  const detailRow =
    presentDetails.length > 0 &&
    markup`<tr><td></td><td colspan="${columns.length - 1}">${presentDetails.map(renderDetail)}</td></tr>`;
  return markup`<table class="data ${isEmphasized && 'emphasis'}"><tr>${columns.map(renderCell)}</tr>${detailRow}</table>`;
}

/**
 * `columns` are `{ heading, className, widthPercent }`, and `rows` are `{ cells, details,
 * isEmphasized }`. A row's `details` run under its cells. `drawTableHeadings` repeats the headings.
 */
export function renderTable(columns, rows) {
  const headings = columns.map(
    ({ heading, className, widthPercent }) =>
      markup`<th class="${className}" style="width: ${widthPercent}%">${heading}</th>`,
  );
  return markup`<table class="data"><tr>${headings}</tr></table>${rows.map((row) => renderRow(columns, row))}`;
}

/** Lists `{ label, value, isEmphasized }`, leaving out a null, undefined or false `value`. */
export function renderFacts(facts, className) {
  const rows = facts
    .filter(({ value }) => (value ?? false) !== false)
    .map(
      ({ label, value, isEmphasized }) =>
        markup`<tr class="${isEmphasized && 'emphasis'}"><th>${label}</th><td>${value}</td></tr>`,
    );
  return markup`<table class="facts ${className}">${rows}</table>`;
}

export const TIMING_COLUMN = { heading: 'Recorded', className: 'timing', widthPercent: 16 };

export function renderTimingRemark(...otherSentences) {
  return renderRemark(
    [
      `“At the time” means recorded no more than ${CONTEMPORANEOUS_DAY_COUNT} days after the date, by the clock of the parent’s phone.`,
      ...otherSentences,
    ].join(' '),
  );
}
