import { PACK_PURPOSES } from '../../content/packPurposes.js';
import { markup } from '../html.js';
import { LETTER_STYLES, renderLetterMarkup } from '../letterMarkup.js';
import { renderCall, renderCallSchedule } from './callMarkup.js';
import { renderChronology } from './chronologyMarkup.js';
import { renderCover, renderStatement } from './frontMarkup.js';
import { renderNight, renderNightSchedule } from './nightMarkup.js';
import { PACK_STYLES } from './packStyles.js';
import { renderPayment, renderPaymentSchedule } from './paymentMarkup.js';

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

const PRINTED_TYPES = {
  chronology: { renderItem: renderChronology },
  nights: { renderItem: renderNightSchedule },
  payments: { renderItem: renderPaymentSchedule },
  calls: { renderItem: renderCallSchedule },
  letter: { renderItem: renderLetter, getText: ({ letter }) => letter.body },
  night: { renderItem: renderNight, getText: ({ note }) => note?.text ?? '' },
  payment: { renderItem: renderPayment, getText: ({ payment }) => payment.note ?? '' },
  call: { renderItem: renderCall, getText: ({ call }) => call.summary },
};

function createEntry(item, content) {
  if (item.type === 'document') {
    return item;
  }
  const { renderItem, getText } = PRINTED_TYPES[item.type];
  return {
    ...item,
    renderBody: () => renderItem(item, content),
    isShort: Boolean(getText) && isShortText(getText(item)),
  };
}

/** Turns the result of `loadPackContent` into the input of `assemblePack`. */
export function createPackSections(content) {
  return {
    title: PACK_PURPOSES[content.purpose].coverTitle,
    styles: `${PACK_STYLES}${LETTER_STYLES}`,
    frontSections: [
      { key: 'cover', title: 'Cover', isShort: true, renderBody: () => renderCover(content) },
      {
        key: 'statement',
        title: 'Statement',
        isShort: isShortText(content.statement),
        renderBody: () => renderStatement(content),
      },
    ],
    entries: content.items.map((item) => createEntry(item, content)),
  };
}
