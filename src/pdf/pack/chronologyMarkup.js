import { formatShortDay } from '../../domain/dates.js';
import { buildChronology } from '../../domain/pack/chronology.js';
import { markup } from '../html.js';
import {
  renderDetail,
  renderItemHeading,
  renderRemark,
  renderTable,
  renderTypedText,
} from './sharedMarkup.js';

export const CHRONOLOGY_COLUMNS = [
  { heading: 'Date', className: 'date', widthPercent: 15 },
  { heading: 'Event', widthPercent: 74 },
  { heading: 'Item', className: 'number', widthPercent: 11 },
];

function createEventRow({ date, title, detail, isKeyEvent, references }) {
  const titleText = renderTypedText(title);
  return {
    cells: [
      formatShortDay(date),
      [
        isKeyEvent ? markup`<strong>${titleText}</strong>` : titleText,
        renderDetail(detail && renderTypedText(detail)),
      ],
      references.join(', '),
    ],
  };
}

export function renderChronology(item, { items }) {
  const events = buildChronology(items);
  return markup`${renderItemHeading(item)}
    ${renderRemark(
      'This lists only the records and documents in this pack, including any dated outside the period. Decisions and changes of band are in bold.',
    )}
    ${events.length > 0 && renderTable(CHRONOLOGY_COLUMNS, events.map(createEventRow))}`;
}
