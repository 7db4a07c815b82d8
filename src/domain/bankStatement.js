import { countCells, findLabelledColumns, findUnlabelledColumns } from './bank/bankColumns.js';
import { createRowError, iterateRowChunks, parseFirstRows } from './bank/bankCsv.js';
import {
  hasDecimalComma,
  isMonthFirstDate,
  parseStatementAmount,
  parseStatementDate,
} from './bank/bankValues.js';
import { AppError } from './errors.js';
import { runTaskSynchronously } from './incrementalTask.js';
import { BYTES_PER_MEGABYTE } from './text.js';

export const MAX_STATEMENT_BYTES = 10 * BYTES_PER_MEGABYTE;

const DELIMITERS = [',', ';', '\t'];
const HEADING_SEARCH_ROW_COUNT = 30;
const SIGNATURE_LENGTH = 2000;

// The other downloads that banks offer, by how their decoded text starts.
const UNSUPPORTED_FORMATS = [
  ['pdf', /^%PDF/],
  ['spreadsheet', /^PK\x03\x04|^\uFFFD+\x11|^\s*<(?:!doctype html|html|table|meta)/i],
  ['accounting', /^\s*(?:OFXHEADER|!Type:)|<OFX>/i],
  ['labelledText', /^Date:.*\s+Description:/m],
  ['utf16', /^\uFFFD{0,2}\0?(?:[^\0]\0){4}/],
  ['binary', /\0/],
];

export function assertStatementSize(sizeBytes) {
  if (sizeBytes > MAX_STATEMENT_BYTES) {
    throw new AppError(
      'bankFileTooLarge',
      `sizeBytes must be <= ${MAX_STATEMENT_BYTES}, received ${sizeBytes}`,
    );
  }
}

function assertCsvText(text) {
  if (text.trim() === '') {
    throw new AppError('bankFileEmpty', 'bytes must hold text, received an empty file');
  }
  const signature = text.slice(0, SIGNATURE_LENGTH);
  const [format] = UNSUPPORTED_FORMATS.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (format) {
    throw new AppError('bankFileNotCsv', `File format must be csv, received ${format}`, {
      details: { format },
    });
  }
}

function findLayout(text) {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseFirstRows(text, delimiter, HEADING_SEARCH_ROW_COUNT),
  }));
  for (const { delimiter, rows } of samples) {
    const headingIndex = rows.findIndex(findLabelledColumns);
    if (headingIndex !== -1) {
      return { delimiter, columns: findLabelledColumns(rows[headingIndex]), headingIndex };
    }
  }
  for (const { delimiter, rows } of samples) {
    const columns = findUnlabelledColumns(rows);
    if (columns) {
      return { delimiter, columns, headingIndex: -1 };
    }
  }
  throw new AppError(
    'bankColumnsNotFound',
    `No date, description and amount columns in the first ${HEADING_SEARCH_ROW_COUNT} rows`,
  );
}

function getAmountTexts(cells, { amount, moneyOut, moneyIn }) {
  return (amount === undefined ? [moneyOut, moneyIn] : [amount]).map((index) => cells[index] ?? '');
}

function readAmount(amountTexts) {
  if (amountTexts.length === 1) {
    return parseStatementAmount(amountTexts[0]);
  }
  const [outPence, inPence] = amountTexts.map((text) => (text ? parseStatementAmount(text) : 0));
  const isReadable = amountTexts.some(Boolean) && outPence !== null && inPence !== null;
  return isReadable ? inPence - Math.abs(outPence) : null;
}

/** Barclays leaves the commas in its last column, the memo, unquoted. */
function listDescriptionIndexes(cells, { descriptions, columnCount }) {
  const overflowIndexes = descriptions.includes(columnCount - 1)
    ? [...cells.keys()].slice(columnCount)
    : [];
  return [...descriptions, ...overflowIndexes];
}

function isCompletedInPounds(cells, { state, currency }) {
  const hasValue = (index, value) => index === undefined || cells[index]?.toUpperCase() === value;
  return hasValue(state, 'COMPLETED') && hasValue(currency, 'GBP');
}

/** Returns null for a row that is incomplete, pending, misaligned or in another currency. */
function readTransaction(cells, columns) {
  const date = parseStatementDate(cells[columns.date] ?? '');
  const amountPence = readAmount(getAmountTexts(cells, columns));
  const descriptionIndexes = listDescriptionIndexes(cells, columns);
  const isAligned =
    countCells(cells) <= Math.max(columns.columnCount, descriptionIndexes.at(-1) + 1);
  if (date === null || amountPence === null || !isAligned || !isCompletedInPounds(cells, columns)) {
    return null;
  }
  const descriptionParts = new Set(descriptionIndexes.map((index) => cells[index]).filter(Boolean));
  return { date, description: [...descriptionParts].join(', '), amountPence };
}

/** One such cell means that the rows which did parse may have been misread. */
function assertUkFormats(cells, columns, rowIndex) {
  if (isMonthFirstDate(cells[columns.date] ?? '')) {
    throw createRowError('bankDatesMonthFirst', 'a month-first date', rowIndex);
  }
  if (getAmountTexts(cells, columns).some(hasDecimalComma)) {
    throw createRowError('bankDecimalComma', 'a decimal comma', rowIndex);
  }
}

/** Blank lines, repeated headings and footers have no digit in the date or amount columns. */
function isTransactionRow(cells, columns) {
  return [cells[columns.date], ...getAmountTexts(cells, columns)].some((text) => /\d/.test(text));
}

/** The incremental task behind `parseBankStatement`. */
export function* readBankStatement(bytes) {
  assertStatementSize(bytes.length);
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  assertCsvText(text);
  const { delimiter, columns, headingIndex } = findLayout(text);
  const transactions = [];
  let skippedRowCount = 0;

  function addRow(cells, rowIndex) {
    if (rowIndex <= headingIndex || !isTransactionRow(cells, columns)) {
      return;
    }
    const transaction = readTransaction(cells, columns);
    if (transaction) {
      transactions.push(transaction);
    } else {
      assertUkFormats(cells, columns, rowIndex);
      skippedRowCount += 1;
    }
  }

  for (const { rows, firstRowIndex, progress } of iterateRowChunks(text, delimiter)) {
    rows.forEach((cells, index) => addRow(cells, firstRowIndex + index));
    yield progress;
  }
  if (transactions.length === 0) {
    const message = `No transaction; ${skippedRowCount} rows skipped`;
    throw new AppError('bankFileNoTransactions', message, { details: { skippedRowCount } });
  }
  return { transactions, skippedRowCount };
}

/**
 * Reads a UK bank's CSV export. Returns `{ transactions: [{ date, description, amountPence }],
 * skippedRowCount }` in the file's order, with money out negative.
 */
export function parseBankStatement(bytes) {
  return runTaskSynchronously(readBankStatement(bytes));
}
