import * as fc from 'fast-check';
import {
  listTransfers,
  summarizeArrears,
  summarizePayments,
} from '../../src/domain/payments/arrears.js';
import { planBankImport } from '../../src/domain/bank/bankImport.js';
import { addDaysToDay } from '../../src/domain/dates.js';
import { sumPence } from '../../src/domain/money.js';
import {
  addPayments,
  applyCredit,
  removePayments,
} from '../../src/domain/payments/paymentEdits.js';
import { buildPaymentLedger } from '../../src/domain/payments/paymentLedger.js';

const TODAY = '2027-01-11';
const SCOPE = { today: TODAY, role: 'receiver', generateId: () => crypto.randomUUID() };

const createDayArbitrary = (max) =>
  fc.integer({ min: -120, max }).map((offset) => addDaysToDay(TODAY, offset));
const transferArbitrary = fc.record({
  date: createDayArbitrary(0),
  amountPence: fc.oneof(fc.constant(40_000), fc.integer({ min: 1, max: 150_000 })),
});

const recordsArbitrary = fc
  .array(
    fc.record({
      dueDate: createDayArbitrary(30),
      amountDuePence: fc.oneof(fc.constant(40_000), fc.nat(60_000)),
      transfers: fc.array(transferArbitrary, { maxLength: 2 }),
    }),
    { minLength: 1, maxLength: 8 },
  )
  .map((entries) => {
    const payments = entries.map(({ transfers, ...fields }, index) => ({
      ...fields,
      id: `payment${index}`,
      kind: 'regular',
      method: 'direct',
    }));
    const receipts = entries.flatMap(({ transfers }, index) =>
      transfers.map((transfer) => ({
        ...transfer,
        id: SCOPE.generateId(),
        paymentId: `payment${index}`,
      })),
    );
    return addPayments({ payments: [], receipts }, payments);
  });

const bankRowsArbitrary = fc
  .array(transferArbitrary, { maxLength: 8 })
  .map((rows) => rows.map((row, index) => ({ ...row, importKey: `row${index}` })));

function listTransferTexts({ receipts }) {
  return listTransfers(receipts)
    .map(({ date, amountPence }) => `${date} ${amountPence}`)
    .sort();
}

function importRows(records, rows) {
  const request = { rows, firstDay: addDaysToDay(TODAY, -120), lastDay: TODAY };
  return planBankImport(records, request, SCOPE);
}

test('applyCredit conserves the date and pence of every transfer', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      expect(listTransferTexts(applyCredit(records, SCOPE))).toEqual(listTransferTexts(records));
    }),
  );
});

test('applyCredit never leaves both a credit and arrears', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const totals = summarizeArrears(summarizePayments(applyCredit(records, SCOPE), TODAY));
      expect(Math.min(totals.arrearsPence, totals.creditPence)).toBe(0);
    }),
  );
});

test('removePayments keeps each lump sum whole or removes it whole', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const remainingRecords = removePayments(applyCredit(records, SCOPE), new Set(['payment0']));
      expect(listTransferTexts(records)).toEqual(
        expect.arrayContaining(listTransferTexts(remainingRecords)),
      );
    }),
  );
});

test('a bank import adds exactly the pence of the rows that it reports as new', () => {
  fc.assert(
    fc.property(recordsArbitrary, bankRowsArbitrary, (records, rows) => {
      const plan = importRows(records, rows);
      const newLines = plan.lines.filter(
        ({ outcome }) => !['recorded', 'unmatched'].includes(outcome),
      );
      expect(sumPence(plan.records.receipts, 'amountPence')).toBe(
        sumPence(records.receipts, 'amountPence') + sumPence(newLines, 'amountPence'),
      );
    }),
  );
});

test('importing the same rows again adds no pence', () => {
  fc.assert(
    fc.property(recordsArbitrary, bankRowsArbitrary, (records, rows) => {
      const importedRecords = importRows(records, rows).records;
      expect(listTransferTexts(importRows(importedRecords, rows).records)).toEqual(
        listTransferTexts(importedRecords),
      );
    }),
  );
});

test("the ledger's closing balance agrees with its totals and with arrears", () => {
  fc.assert(
    fc.property(recordsArbitrary, createDayArbitrary(-60), (records, fromDay) => {
      const account = buildPaymentLedger(records, { fromDay, asAtDay: addDaysToDay(TODAY, -30) });
      expect([
        account.openingBalancePence + account.totalDuePence - account.totalPaidPence,
        account.netPence + account.dueOnLastDayPence - account.advancePence,
      ]).toEqual([account.closingBalancePence, account.closingBalancePence]);
    }),
  );
});
