import { PACK_PURPOSES } from '../../content/packPurposes.js';
import { markup } from '../html.js';
import { LETTER_STYLES, renderLetterMarkup } from '../letterMarkup.js';
import { CALL_COLUMNS, renderCall, renderCallSchedule } from './callMarkup.js';
import { CHRONOLOGY_COLUMNS, renderChronology } from './chronologyMarkup.js';
import { renderCover, renderStatement } from './frontMarkup.js';
import {
  NIGHT_COLUMNS,
  renderNight,
  renderNightSchedule,
  renderNotableDates,
} from './nightMarkup.js';
import { PACK_STYLES } from './packStyles.js';
import {
  LEDGER_COLUMNS,
  RECEIPT_COLUMNS,
  renderPayment,
  renderPaymentSchedule,
} from './paymentMarkup.js';

// A guess at what fits one page. A wrong guess costs extra print jobs, never a wrong page number.
const CHARACTERS_PER_LINE = 85;
const MAX_SHORT_LINE_COUNT = 26;

function isShortText(text) {
  const lineCount = text
    .split('\n')
    .reduce((total, line) => total + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
  return lineCount <= MAX_SHORT_LINE_COUNT;
}

function renderLetter({ reference, description, letter }, { includesContactDetails }) {
  return markup`<div class="eyebrow item-label">Item ${reference} · ${description}</div>
    ${renderLetterMarkup(letter, { includesContactDetails })}`;
}

function listNightParts({ notableDates }) {
  const notesPart = { renderItem: renderNotableDates, tableColumns: NIGHT_COLUMNS };
  return [{ renderItem: renderNightSchedule }, ...(notableDates.length > 0 ? [notesPart] : [])];
}

// Each returns an item's parts, as `assemblePack` describes them.
const PART_LISTERS = {
  chronology: () => [{ renderItem: renderChronology, tableColumns: CHRONOLOGY_COLUMNS }],
  nights: listNightParts,
  payments: () => [{ renderItem: renderPaymentSchedule, tableColumns: LEDGER_COLUMNS }],
  calls: () => [{ renderItem: renderCallSchedule, tableColumns: CALL_COLUMNS }],
  letter: ({ letter }) => [{ renderItem: renderLetter, isShort: isShortText(letter.body) }],
  night: ({ note }) => [{ renderItem: renderNight, isShort: isShortText(note?.text ?? '') }],
  payment: ({ payment }) => [
    {
      renderItem: renderPayment,
      isShort: isShortText(payment.note ?? ''),
      tableColumns: payment.receipts.length > 0 ? RECEIPT_COLUMNS : null,
    },
  ],
  call: ({ call }) => [{ renderItem: renderCall, isShort: isShortText(call.summary) }],
};

function createEntry(item, content) {
  if (item.type === 'document') {
    return item;
  }
  const parts = PART_LISTERS[item.type](item).map(({ renderItem, ...part }) => ({
    ...part,
    renderBody: () => renderItem(item, content),
  }));
  return { ...item, parts };
}

/** Turns the result of `loadPackContent` into the input of `assemblePack`. */
export function createPackSections(content) {
  return {
    title: PACK_PURPOSES[content.purpose].coverTitle,
    styles: `${PACK_STYLES}${LETTER_STYLES}`,
    frontSections: [
      {
        key: 'cover',
        title: 'Cover',
        parts: [{ isShort: true, renderBody: () => renderCover(content) }],
      },
      {
        key: 'statement',
        title: 'Statement',
        parts: [
          { isShort: isShortText(content.statement), renderBody: () => renderStatement(content) },
        ],
      },
    ],
    entries: content.items.map((item) => createEntry(item, content)),
  };
}
