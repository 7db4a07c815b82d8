// Finds what each column of a bank statement holds, from its heading.
import { parseStatementAmount, parseStatementDate } from './bankValues.js';

// In order of preference. Every description column is used, so the payer or payee comes first.
const HEADINGS = {
  date: ['date', 'transaction date', 'completed date', 'created'],
  description: [
    'name',
    'counter party',
    'description',
    'transaction description',
    'merchant description',
    'transactions',
    'reference',
    'memo',
  ],
  amount: ['amount', 'value', 'debit credit'],
  moneyOut: ['debit amount', 'paid out', 'money out', 'debits', 'debit'],
  moneyIn: ['credit amount', 'paid in', 'money in', 'credits', 'credit'],
  currency: ['currency'],
  state: ['state'],
};

// HSBC's export has no headings.
const UNLABELLED_COLUMNS = { date: 0, descriptions: [1], amount: 2, columnCount: 3 };

function normalizeHeading(cell) {
  return cell
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .replace(/ gbp\b/, '')
    .trim();
}

/** Counts a row's cells, ignoring the empty ones that a trailing comma leaves. */
export function countCells(cells) {
  return cells.findLastIndex((cell) => cell !== '') + 1;
}

/** Returns the column indexes that `cells` name, or null when they are not a statement's headings. */
export function findLabelledColumns(cells) {
  const headings = cells.map(normalizeHeading);
  const findIndexes = (field) =>
    HEADINGS[field].map((heading) => headings.indexOf(heading)).filter((index) => index !== -1);
  const columns = {
    date: findIndexes('date')[0],
    descriptions: findIndexes('description'),
    amount: findIndexes('amount')[0],
    moneyOut: findIndexes('moneyOut')[0],
    moneyIn: findIndexes('moneyIn')[0],
    currency: findIndexes('currency')[0],
    state: findIndexes('state')[0],
    columnCount: countCells(cells),
  };
  const hasAmount = columns.amount >= 0 || (columns.moneyOut >= 0 && columns.moneyIn >= 0);
  return columns.date >= 0 && columns.descriptions.length > 0 && hasAmount ? columns : null;
}

function isUnlabelledTransaction(cells) {
  return (
    parseStatementDate(cells[0]) !== null &&
    /\p{L}/u.test(cells[1] ?? '') &&
    parseStatementAmount(cells[2] ?? '') !== null
  );
}

/** Under unknown headings, or beside a fourth column, the third could be a balance or a debit. */
function contradictsUnlabelledLayout(cells) {
  const cellCount = countCells(cells);
  const { columnCount } = UNLABELLED_COLUMNS;
  return cellCount > columnCount || (cellCount === columnCount && !/\d/.test(cells.join('')));
}

/** Returns HSBC's column indexes when `rows` are dates, descriptions and amounts, or else null. */
export function findUnlabelledColumns(rows) {
  const isMatch = rows.some(isUnlabelledTransaction) && !rows.some(contradictsUnlabelledLayout);
  return isMatch ? UNLABELLED_COLUMNS : null;
}
