import { formatTimestamp, toDay } from '../../domain/dates.js';
import { describeEntryTiming } from '../../domain/pack/entryTiming.js';
import { markup } from '../html.js';
import {
  renderDetail,
  renderFacts,
  renderItemHeading,
  renderTable,
  renderTimingRemark,
  renderTypedText,
  TIMING_COLUMN,
} from './sharedMarkup.js';

export const CALL_COLUMNS = [
  { heading: 'Date and time', className: 'date', widthPercent: 19 },
  { heading: 'Who, and what was said', widthPercent: 65 },
  TIMING_COLUMN,
];

function describeCallTiming(call) {
  return describeEntryTiming(call, toDay(call.at));
}

function createCallRow(call) {
  const speaker = [call.staffName, call.department].filter(Boolean).join(', ');
  const [day, time] = formatTimestamp(call.at).split(', ');
  return {
    cells: [
      [day, renderDetail(time)],
      [
        speaker && markup`<div><strong>${renderTypedText(speaker)}</strong></div>`,
        renderTypedText(call.summary),
        renderDetail(call.followUp && 'Follow-up needed'),
      ],
      describeCallTiming(call),
    ],
  };
}

export function renderCallSchedule(item) {
  const content =
    item.calls.length > 0
      ? [renderTimingRemark(), renderTable(CALL_COLUMNS, item.calls.map(createCallRow))]
      : markup`<p>No calls were recorded in this period.</p>`;
  return markup`${renderItemHeading(item)}${content}`;
}

export function renderCall(item) {
  const { call } = item;
  const facts = [
    { label: 'Date and time', value: formatTimestamp(call.at) },
    { label: 'Spoke to', value: call.staffName && renderTypedText(call.staffName) },
    { label: 'Department', value: call.department && renderTypedText(call.department) },
    { label: 'Follow-up needed', value: call.followUp ? 'Yes' : 'No' },
    { label: 'Recorded', value: describeCallTiming(call) },
  ];
  return markup`${renderItemHeading({ ...item, title: 'Note of a call with the service' })}
    ${renderFacts(facts)}
    <h2>What was said</h2>
    <div class="typed" dir="auto">${call.summary}</div>
    ${renderTimingRemark()}`;
}
