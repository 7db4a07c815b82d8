import { formatShortDay, toDay } from '../dates.js';
import { splitLines } from '../profileSchema.js';

// Shorter values, such as a house number alone, would match ordinary text.
const MIN_VALUE_LENGTH = 4;

function normalizeText(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');
}

/** Drops the UK prefix, so that 07700 900123 also finds +44 7700 900123. */
function normalizePhone(phone) {
  return phone.replace(/\D/g, '').replace(/^(0044|44)?0?/, '');
}

/** A house number on a line of its own is searched for together with the street. */
function normalizeFirstLine([firstLine = '', secondLine = '']) {
  const value = normalizeText(firstLine);
  return value.length >= MIN_VALUE_LENGTH ? value : value + normalizeText(secondLine);
}

function listSearchTerms({ addressLines, postcode, phone, email }) {
  return [
    { label: 'address', value: normalizeFirstLine(addressLines) },
    { label: 'postcode', value: normalizeText(postcode ?? '') },
    { label: 'phone number', value: normalizePhone(phone ?? '') },
    { label: 'email address', value: normalizeText(email ?? '') },
  ].filter(({ value }) => value.length >= MIN_VALUE_LENGTH);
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
    { source: `The letter “${title}”`, texts: [letter.body, letter.fields.recipient] },
  ],
  night: ({ id, note }) => listNoteTexts([{ date: id, note }]),
  payment: ({ payment }) => [listPaymentTexts(payment)],
  call: ({ call }) => [listCallTexts(call)],
};

/**
 * Returns `{ source, reference, labels }` for each printed text that holds the user's first address
 * line, postcode, phone or email, from the profile or from any selected letter's own heading.
 */
export function findContactDetails({ profile, statement, items }) {
  const letterSenders = items
    .filter(({ type }) => type === 'letter')
    .map(({ letter }) => letter.fields.sender)
    .map((sender) => ({ ...sender, addressLines: splitLines(sender.address) }));
  const terms = [profile, ...letterSenders].flatMap(listSearchTerms);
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
