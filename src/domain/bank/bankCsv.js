// Splits the text of a bank statement, with "\n" line endings, into rows of cells.
import Papa from 'papaparse';
import { AppError } from '../errors.js';

export const CSV_CHUNK_LENGTH = 32_000;

export function createRowError(code, problem, rowIndex) {
  const rowNumber = rowIndex + 1;
  return new AppError(code, `Row ${rowNumber} has ${problem}`, { details: { rowNumber } });
}

/** NatWest and Lloyds start text cells with an apostrophe, and Barclays pads them. */
function cleanCell(cell) {
  return cell.replace(/\s+/g, ' ').trim().replace(/^'/, '');
}

/** Parses `minLength` characters or more from `startIndex`, up to the end of a row. */
function parseChunk(text, delimiter, startIndex, minLength = CSV_CHUNK_LENGTH) {
  const newlineIndex = text.indexOf('\n', startIndex + minLength);
  const endIndex = newlineIndex === -1 ? text.length : newlineIndex;
  const { data, errors } = Papa.parse(text.slice(startIndex, endIndex), {
    delimiter,
    newline: '\n',
  });
  const endsInQuotedCell = errors[0]?.code === 'MissingQuotes' && endIndex < text.length;
  return endsInQuotedCell
    ? parseChunk(text, delimiter, startIndex, minLength * 2)
    : { rows: data.map((cells) => cells.map(cleanCell)), error: errors[0], endIndex };
}

/** Ignores CSV errors, because `delimiter` may be the wrong one. */
export function parseFirstRows(text, delimiter, rowCount) {
  const options = { delimiter, newline: '\n', preview: rowCount, transform: cleanCell };
  return Papa.parse(text.slice(0, CSV_CHUNK_LENGTH), options).data;
}

/** Yields `{ rows, firstRowIndex, progress }` for each chunk of whole rows. */
export function* iterateRowChunks(text, delimiter) {
  let startIndex = 0;
  let firstRowIndex = 0;
  while (startIndex < text.length) {
    const { rows, error, endIndex } = parseChunk(text, delimiter, startIndex);
    if (error) {
      const rowIndex = firstRowIndex + error.row;
      throw createRowError('bankFileDamaged', `the CSV error ${error.code}`, rowIndex);
    }
    yield { rows, firstRowIndex, progress: endIndex / text.length };
    startIndex = endIndex + 1;
    firstRowIndex += rows.length;
  }
}
