// Reads the date and amount cells of a bank statement.
import { isValidDay } from '../dates.js';
import { parsePence } from '../money.js';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

// Each captures the year, month and day at the given group indexes. A time may follow.
const DATE_FORMATS = [
  { pattern: /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:$|[\sT])/, groupIndexes: [1, 2, 3] },
  { pattern: /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?:$|\s)/, groupIndexes: [3, 2, 1] },
  { pattern: /^(\d{1,2})[-\s]([a-z]{3,9})[-\s](\d{4}|\d{2})(?:$|\s)/i, groupIndexes: [3, 2, 1] },
  { pattern: /^([a-z]{3,9}) (\d{1,2}), (\d{4})(?:$|\s)/i, groupIndexes: [3, 1, 2] },
];

// A Latin-1 pound sign is invalid UTF-8, so it arrives as U+FFFD.
const CURRENCY_PATTERN = /[£\uFFFD]|GBP/g;
const NEGATIVE_PATTERN = /^[-−](.*)$|^(.*)-$|^\((.*)\)$/;

function formatDayParts(year, month, day) {
  const monthNumber = Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  return `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns the day in `text`, reading numeric dates day first, or null. */
export function parseStatementDate(text) {
  for (const { pattern, groupIndexes } of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (match) {
      const day = formatDayParts(...groupIndexes.map((index) => match[index]));
      return isValidDay(day) ? day : null;
    }
  }
  return null;
}

/** True for a date that is valid only when read month first, such as 12/25/2026. */
export function isMonthFirstDate(text) {
  const swappedText = text.replace(/^(\d{1,2})([-/.])(\d{1,2})/, '$3$2$1');
  return parseStatementDate(text) === null && parseStatementDate(swappedText) !== null;
}

/** Returns the signed pence in `text`, or null. */
export function parseStatementAmount(text) {
  const signedText = text.replace(CURRENCY_PATTERN, '').trim();
  const negativeMatch = NEGATIVE_PATTERN.exec(signedText);
  if (!negativeMatch) {
    return parsePence(signedText.replace(/^\+/, ''));
  }
  const pence = parsePence(negativeMatch.slice(1).join(''));
  return pence && -pence;
}

export function hasDecimalComma(text) {
  return /\d,\d{1,2}\D*$/.test(text);
}
