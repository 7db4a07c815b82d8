import { formatCount } from '../../domain/text.js';

const DOWNLOAD_ADVICE = 'Download your transactions from your bank as a CSV file, and choose that.';
const UNOPENED_ADVICE = 'Download it again, and choose it without opening it in a spreadsheet.';

const FORMAT_DESCRIPTIONS = {
  pdf: 'This is a PDF.',
  spreadsheet: 'This is a spreadsheet or a web page, not a CSV file.',
  accounting: 'This is an OFX or QIF file for accounting software.',
  labelledText: 'This is a text statement with no columns. Santander calls its CSV file "midata".',
  utf16: 'This file was saved as UTF-16 ("Unicode text").',
  binary: "This isn't a text file.",
};

export const PAYMENT_MESSAGES = {
  noCreditToApply: 'The difference is the Collect and Pay fee, so there is nothing to move.',
  bankFileTooLarge: 'This file is over the 10 MB limit. Download a shorter range of dates.',
  bankFileEmpty: `This file is empty. ${DOWNLOAD_ADVICE}`,
  bankFileNotCsv: ({ format }) => `${FORMAT_DESCRIPTIONS[format]} ${DOWNLOAD_ADVICE}`,
  bankColumnsNotFound: `This file has no columns for a date, a description and an amount in pounds. ${DOWNLOAD_ADVICE}`,
  bankFileDamaged: ({ rowNumber }) =>
    `Row ${rowNumber} has a quotation mark out of place, so the file may be cut short. ${UNOPENED_ADVICE}`,
  bankDatesMonthFirst: ({ rowNumber }) =>
    `The date in row ${rowNumber} has the month first, and UK statements put the day first. ${UNOPENED_ADVICE}`,
  bankDecimalComma: ({ rowNumber }) =>
    `The amount in row ${rowNumber} has a comma before the pence. ${UNOPENED_ADVICE}`,
  bankFileNoTransactions: ({ skippedRowCount }) =>
    skippedRowCount === 0
      ? 'This file has headings but no transactions. Check the dates that you downloaded.'
      : `This file has ${formatCount(skippedRowCount, 'row')}, but none is a completed transaction in pounds with a readable date and amount. ${UNOPENED_ADVICE}`,
  bankFileWrongDirection: ({ role }) =>
    role === 'payer'
      ? "This file shows no money going out up to today. You're the paying parent in this case, so choose the account that you pay from."
      : "This file shows no money coming in up to today. You're the receiving parent in this case, so choose the account that you're paid into.",
};
