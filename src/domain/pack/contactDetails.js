import { formatShortDay, toDay } from '../dates.js';
import { splitLines } from '../letters/profileSchema.js';

// Shorter values, such as a house number alone, would match ordinary text.
const MIN_VALUE_LENGTH = 4;

const STREET_TYPES = {
  ave: 'avenue',
  cl: 'close',
  cres: 'crescent',
  ct: 'court',
  dr: 'drive',
  gdns: 'gardens',
  gr: 'grove',
  ln: 'lane',
  pl: 'place',
  rd: 'road',
  sq: 'square',
  st: 'street',
  ter: 'terrace',
};

// Captures what follows a house number such as 14, 14a or 14-16.
const NUMBERED_STREET_PATTERN = /^(?:.*\s)?[\d-]+[a-z]?\s+(\D+)$/i;
const POSTCODE_PATTERN = /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/gi;

/** Splits `text` into lower-case words without accents, and spells out "Rd", "St" and the like. */
function listWords(text) {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => (Object.hasOwn(STREET_TYPES, word) ? STREET_TYPES[word] : word));
}

function normalizeText(text) {
  return listWords(text).join('');
}

/** Returns each number in `phone` without its UK prefix: 07700 900123 also finds +44 7700 900123. */
function listPhoneValues(phone) {
  return phone
    .split(/[/,;a-z]+/i)
    .map((number) => number.replace(/\D/g, '').replace(/^(0044|44)?0?/, ''));
}

function findStreetName(addressPart) {
  const streetName = addressPart.match(NUMBERED_STREET_PATTERN)?.[1];
  const hasStreetType = Object.values(STREET_TYPES).includes(listWords(addressPart).at(-1));
  return streetName ?? (hasStreetType ? addressPart : '');
}

/**
 * Returns the first line and the street, which follows any flat or house name. A house number on a
 * line of its own is searched for together with the next line.
 */
function listAddressValues(addressLines) {
  const parts = splitLines(addressLines.join('\n').replaceAll(',', '\n'));
  const [firstValue = '', secondValue = ''] = parts.map(normalizeText);
  return [
    firstValue.length >= MIN_VALUE_LENGTH ? firstValue : firstValue + secondValue,
    ...parts.map(findStreetName).map(normalizeText),
  ];
}

function listSearchTerms({ addressLines, postcode, phone, email }) {
  const valuesByLabel = {
    address: listAddressValues(addressLines),
    postcode: [postcode, ...(addressLines.join('\n').match(POSTCODE_PATTERN) ?? [])]
      .filter(Boolean)
      .map(normalizeText),
    'phone number': listPhoneValues(phone ?? ''),
    'email address': [normalizeText(email ?? '')],
  };
  return Object.entries(valuesByLabel)
    .flatMap(([label, values]) => values.map((value) => ({ label, value })))
    .filter(({ value }) => value.length >= MIN_VALUE_LENGTH);
}

function listNoteTexts(datedNights) {
  return datedNights.map(({ date, note }) => ({
    source: `Your note for the night of ${formatShortDay(date)}`,
    texts: [note?.text],
  }));
}

function listPaymentTexts({ dueDate, note, receipts }) {
  return {
    source: `The payment due on ${formatShortDay(dueDate)}`,
    texts: [note, ...receipts.map((receipt) => receipt.reference)],
  };
}

function listScheduleTexts({ payments, ledger }) {
  return [
    ...payments.map((payment) => listPaymentTexts({ ...payment, receipts: [] })),
    ...ledger.map(({ date, reference }) => ({
      source: `The payment reference on ${formatShortDay(date)}`,
      texts: [reference],
    })),
  ];
}

function listCallTexts({ at, staffName, department, summary }) {
  return {
    source: `The call on ${formatShortDay(toDay(at))}`,
    texts: [staffName, department, summary],
  };
}

// Every piece of the user's own text that an item prints.
const TEXT_LISTERS = {
  chronology: () => [],
  nights: ({ notableDates }) => listNoteTexts(notableDates),
  payments: ({ schedule }) => listScheduleTexts(schedule),
  calls: ({ calls }) => calls.map(listCallTexts),
  document: ({ title }) => [{ source: 'The title of a document', texts: [title] }],
  letter: ({ title, letter }) => [
    {
      source: `The letter “${title}”`,
      texts: [letter.body, letter.fields.recipient, letter.fields.reference],
    },
  ],
  night: ({ id, note }) => listNoteTexts([{ date: id, note }]),
  payment: ({ payment }) => [listPaymentTexts(payment)],
  call: ({ call }) => [listCallTexts(call)],
};

function listPackTerms({ profile, items }) {
  const letterSenders = items
    .filter(({ type }) => type === 'letter')
    .map(({ letter }) => letter.fields.sender)
    .map((sender) => ({ ...sender, addressLines: splitLines(sender.address) }));
  return [profile, ...letterSenders].flatMap(listSearchTerms);
}

/** False when the app knows none of the user's contact details, so that no match proves nothing. */
export function canFindContactDetails(content) {
  return listPackTerms(content).length > 0;
}

/**
 * Returns `{ source, reference, labels }` for each printed text that holds the user's first address
 * line, street, postcode, phone or email, from the profile or from any selected letter's own heading.
 */
export function findContactDetails({ profile, statement, items }) {
  const terms = listPackTerms({ profile, items });
  const sources = [
    { source: 'Your statement', texts: [statement] },
    ...items.flatMap((item) =>
      TEXT_LISTERS[item.type](item).map((entry) => ({ ...entry, reference: item.reference })),
    ),
  ];
  return sources
    .map(({ texts, ...source }) => {
      const normalizedTexts = texts.filter(Boolean).map(normalizeText);
      const matches = terms.filter(({ value }) =>
        normalizedTexts.some((text) => text.includes(value)),
      );
      return { ...source, labels: [...new Set(matches.map(({ label }) => label))] };
    })
    .filter(({ labels }) => labels.length > 0);
}
