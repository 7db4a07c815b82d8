import { formatInteger } from './text.js';

export const MAX_AMOUNT_PENCE = 10_000_000;

// A comma or space is a separator only between groups of three digits: "12,50" is ambiguous.
const AMOUNT_PATTERN = /^£?\s*(\d+|[1-9]\d{0,2}(?:(?:,\s*|\s+)\d{3})+)?\s*(?:\.\s*(\d{0,2}))?$/;

/** Parses a typed, unsigned amount in pounds. Returns null when `text` is invalid or ambiguous. */
export function parsePence(text) {
  const [, pounds = '', pence = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (pounds === '' && pence === '') {
    return null;
  }
  return Number(pounds.replace(/\D/g, '')) * 100 + Number(pence.padEnd(2, '0'));
}

/** Formats as "1,200.00", the initial text of an amount field. */
export function formatAmountText(pence) {
  const pounds = formatInteger(Math.floor(pence / 100));
  return `${pounds}.${String(pence % 100).padStart(2, '0')}`;
}

/** Formats as "£1,200.00" or "−£22.86". */
export function formatPence(pence) {
  return `${pence < 0 ? '−' : ''}£${formatAmountText(Math.abs(pence))}`;
}

/** Adds up the pence in the `fieldName` of each item. */
export function sumPence(items, fieldName) {
  return items.reduce((totalPence, item) => totalPence + item[fieldName], 0);
}
