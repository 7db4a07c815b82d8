import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findCounterparty, removeNumbers } from '../../src/domain/bank/bankCandidates.js';
import { CSV_CHUNK_LENGTH } from '../../src/domain/bank/bankCsv.js';
import { MAX_STATEMENT_BYTES, parseBankStatement } from '../../src/domain/bankStatement.js';

const readFixture = (name) => readFileSync(path.join(__dirname, '../fixtures/bank', name));
const parseText = (text, encoding) =>
  parseBankStatement(new Uint8Array(Buffer.from(text, encoding)));

const HEADINGS = 'Date,Description,Amount';
const REVOLUT_HEADINGS =
  'Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance';

test.each(Object.entries(JSON.parse(readFixture('expected.json'))))(
  'reads %s',
  (name, expectedRows) => {
    expect(parseBankStatement(new Uint8Array(readFixture(name)))).toEqual({
      skippedRowCount: 0,
      transactions: expectedRows.map(({ descriptionIncludes, ...fields }) => ({
        ...fields,
        description: expect.stringContaining(descriptionIncludes),
      })),
    });
  },
);

test.each([
  [
    'Monzo 2018',
    'id,created,amount,currency,local_amount,local_currency,category,emoji,description,address,notes,receipt\ntx_1,2026-03-02 09:00:00 +0000,-400,GBP,-400,GBP,general,,A Example,,,',
  ],
  [
    'Starling',
    'Date,Counter Party,Reference,Type,Amount (GBP),Balance (GBP)\n,Opening Balance,,,,500.00\n02/03/2026,A Example,,FASTER PAYMENT,-400.00,100.00',
  ],
  [
    'NatWest 2018',
    `\nDate, Type, Description, Value, Balance, Account Name, Account Number\n\n02/03/2026,S/O,"'A Example",-400.00,100.00,"'ME","'600000-12345678",\n`,
  ],
  [
    'NatWest 2026',
    'Date,Type,Description,Value,Balance,Account Name,Account Number\n02 Mar 2026,S/O,"A Example",-400.00,100.00,ME,600000-12345678',
  ],
  [
    'HSBC with headings',
    'Date,Type,Description,Paid Out,Paid In,Balance\n02 Mar 26,SO,A Example,400.00,,100.00',
  ],
  [
    'Nationwide 2011',
    'Account name:,Flex\r\nDate,Transactions,Debits,Credits,Balance\r\n\r\n"02 Mar 2026","A Example","£400.00","","£100.00"',
  ],
  [
    'Santander midata',
    'Date;Type;Merchant/Description;Debit/Credit;Balance\n02/03/2026;SO;A Example;-£400.00;+£100.00\n\nArranged overdraft limit;11/01/2027;+£0.00',
  ],
  [
    'Revolut',
    `${REVOLUT_HEADINGS}\nTRANSFER,Current,2026-03-01 23:00:00,2026-03-02 08:00:00,A Example,-400.00,0.50,GBP,COMPLETED,99.50`,
  ],
  [
    'older Revolut',
    'Completed Date ; Description ; Paid Out (GBP) ; Paid In (GBP) ; Exchange Out; Exchange In; Balance (GBP)\nMar 2, 2026 ; A Example ; 400.00 ; ; ; ; 100.00',
  ],
])('reads the %s layout', (_, text) => {
  expect(parseText(text, 'latin1')).toEqual({
    transactions: [{ date: '2026-03-02', description: 'A Example', amountPence: -40_000 }],
    skippedRowCount: 0,
  });
});

test.each([
  ['pending', 'TRANSFER,Current,2026-03-03 08:00:00,,B,-1.00,0,GBP,PENDING,'],
  ['reverted', 'TRANSFER,Current,2026-03-03 08:00:00,2026-03-03 08:00:00,B,-1.00,0,GBP,REVERTED,'],
  [
    'in euros',
    'TRANSFER,Current,2026-03-03 08:00:00,2026-03-03 08:00:00,B,-1.00,0,EUR,COMPLETED,1',
  ],
  [
    'without an amount',
    'TRANSFER,Current,2026-03-03 08:00:00,2026-03-03 08:00:00,B,,0,GBP,COMPLETED,1',
  ],
  ['on an impossible date', 'TRANSFER,Current,,2026-02-30 08:00:00,B,-1.00,0,GBP,COMPLETED,1'],
])('skips and counts a row that is %s', (_, line) => {
  const completeLine = 'TRANSFER,Current,,2026-03-02 08:00:00,A,-400.00,0,GBP,COMPLETED,1';

  expect(parseText([REVOLUT_HEADINGS, completeLine, line].join('\n'))).toMatchObject({
    transactions: [{ description: 'A' }],
    skippedRowCount: 1,
  });
});

test('an unquoted thousands separator skips the row instead of reading £1', () => {
  expect(parseText(`${HEADINGS}\n01/03/2026,A,400\n02/03/2026,B,1,200.00`).skippedRowCount).toBe(1);
});

test.each([
  ['an empty file', ' \n', { code: 'bankFileEmpty' }],
  ['a PDF', '%PDF-1.7', { details: { format: 'pdf' } }],
  ['an XLSX file', 'PK\x03\x04\0\0', { details: { format: 'spreadsheet' } }],
  ['an HTML table', '<html><table>', { details: { format: 'spreadsheet' } }],
  ['an OFX file', 'OFXHEADER:100', { details: { format: 'accounting' } }],
  [
    "Santander's TXT",
    'From: x\n\nDate: 02/03/2026\nDescription: A',
    { details: { format: 'labelledText' } },
  ],
  ['other columns', 'Name,Age\nA,3', { code: 'bankColumnsNotFound' }],
  [
    'unlabelled debit and credit columns',
    '01/03/2026,A,400,\n02/03/2026,B,,20',
    { code: 'bankColumnsNotFound' },
  ],
  [
    'a balance in place of an amount',
    'Date,Description,Balance\n01/03/2026,A,400',
    { code: 'bankColumnsNotFound' },
  ],
  ['headings alone', HEADINGS, { code: 'bankFileNoTransactions' }],
  [
    'month-first dates',
    `${HEADINGS}\n03/02/2026,A,1\n03/25/2026,A,1`,
    { code: 'bankDatesMonthFirst' },
  ],
  ['a decimal comma', `${HEADINGS}\n03/02/2026,A,"12,50"`, { code: 'bankDecimalComma' }],
  [
    'an unclosed quote',
    `${HEADINGS}\n03/02/2026,"A,1\n04/02/2026,B,2`,
    { code: 'bankFileDamaged' },
  ],
])('refuses %s', (_, text, expectedError) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining(expectedError));
});

test('reads a quoted cell whose line breaks cross a chunk boundary', () => {
  const note = 'note\n'.repeat(CSV_CHUNK_LENGTH / 2);
  const text = `${HEADINGS},Notes\n01/03/2026,A,1,"${note}"\n02/03/2026,B,2,`;

  expect(parseText(text).transactions).toMatchObject([{ description: 'A' }, { description: 'B' }]);
});

test('decodes multi-byte characters in a file of several chunks', () => {
  const description = '€'.repeat(200);

  const { transactions } = parseText(`01/03/2026,AB ${description},1\n`.repeat(2000));

  expect(new Set(transactions.map((row) => row.description))).toEqual(
    new Set([`AB ${description}`]),
  );
});

test('an error in a later chunk gives the row number within the whole file', () => {
  const text = `${HEADINGS}\n${'01/03/2026,A,1\n'.repeat(5000)}02/03/2026,"B,2`;

  expect(() => parseText(text)).toThrow(/^Row 5002 /);
});

test('refuses UTF-16 by name', () => {
  expect(() => parseText(`\uFEFF${HEADINGS}`, 'utf16le')).toThrow(/received utf16/);
});

test('refuses a file over 10 MB', () => {
  expect(() => parseBankStatement(new Uint8Array(MAX_STATEMENT_BYTES + 1))).toThrow(/sizeBytes/);
});

test.each([
  ['A EXAMPLE 20-00-00 12345678 MAINT', 'A EXAMPLE MAINT'],
  ['CARD ****1234, 4929 1234 5678 9012, A EXAMPLE', 'CARD, A EXAMPLE'],
  ['EXAMPLE12345678', 'EXAMPLE'],
])('removeNumbers turns "%s" into "%s"', (description, expectedText) => {
  expect(removeNumbers(description)).toBe(expectedText);
});

test.each([
  ['A EXAMPLE ARREARS CR', 'A EXAMPLE'],
  ['A Example, CM Nov', 'A Example'],
  ['MR A B EXAMPLE MAINT', 'A B EXAMPLE'],
  ['Bank credit A EXAMPLE', 'A EXAMPLE'],
  ['FASTER PAYMENTS RECEIPT REF.MAINT FROM A EXAMPLE', 'A EXAMPLE'],
  ['A EXAMPLE GIFT TO AVA', 'A EXAMPLE'],
  ['To Alex Example', 'Alex Example'],
  ['', 'No description'],
])('findCounterparty reads "%s" as "%s"', (description, expectedName) => {
  expect(findCounterparty(description)).toBe(expectedName);
});
