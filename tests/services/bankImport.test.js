import { MAX_STATEMENT_BYTES } from '../../src/domain/bankStatement.js';
import { TEMPORARY_DIRECTORY } from '../../src/domain/storagePaths.js';
import {
  pickBankStatement,
  previewBankImport,
  saveBankImport,
} from '../../src/services/bankImportService.js';
import { readPaymentRecords, undoPaymentEdit } from '../../src/services/paymentRecords.js';
import { changeAmountDue, createSchedule } from '../../src/services/paymentScheduleService.js';
import { getPaymentSchedule } from '../../src/services/paymentService.js';
import {
  addPayment,
  createImportRequest,
  listPayments,
  queueBankFile,
} from '../support/payments.js';
import { createContextWithCase } from '../support/testContext.js';

const SCHEDULE = {
  amountDue: '400',
  frequency: 'monthly',
  firstDueDate: '2026-11-01',
  endDate: '2027-01-11',
};

let fixture;
let context;
let caseId;

beforeEach(async () => {
  fixture = await createContextWithCase({ caseFields: { role: 'receiver' } });
  ({ context, caseId } = fixture);
});

const addSchedule = (fields) =>
  createSchedule(context, caseId, { ...SCHEDULE, pastStatus: 'unpaid', ...fields });
const importLines = async (lines, fields) =>
  saveBankImport(context, caseId, await createImportRequest(fixture, lines, fields));
const previewLines = async (lines) =>
  previewBankImport(context, caseId, await createImportRequest(fixture, lines));
const getTotalPaidPence = async () => (await getPaymentSchedule(context, caseId)).totalPaidPence;

describe('picking a file', () => {
  function pickLines(lines) {
    queueBankFile(context, lines);
    return pickBankStatement(context, caseId);
  }

  test.each([
    ['readable', new TextEncoder().encode('01/01/2027,A EXAMPLE,400')],
    ['unreadable', new TextEncoder().encode('%PDF-1.7')],
    ['oversized', new Uint8Array(MAX_STATEMENT_BYTES + 1)],
  ])('deletes the temporary copy of a file that is %s', async (_, bytes) => {
    context.filePicker.queueSelection([{ name: 'statement.csv', bytes }]);

    await Promise.allSettled([pickBankStatement(context, caseId)]);

    expect(await context.files.listNames(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  test('cancelling returns null', async () => {
    expect(await pickBankStatement(context, caseId)).toBeNull();
  });

  test('a receiver is offered only money in', async () => {
    const { groups } = await pickLines(['01/01/2027,A EXAMPLE,400', '02/01/2027,A EXAMPLE,-50']);

    expect(groups).toMatchObject([{ name: 'A EXAMPLE', totalPence: 40_000 }]);
  });

  test('a file with only money out is refused for a receiver', async () => {
    await expect(pickLines(['02/01/2027,A EXAMPLE,-400'])).rejects.toMatchObject({
      code: 'bankFileWrongDirection',
    });
  });

  test('a transaction dated in the future is skipped and counted', async () => {
    const statement = await pickLines(['01/01/2027,A EXAMPLE,400', '12/01/2027,A EXAMPLE,400']);

    expect(statement).toMatchObject({ skippedRowCount: 1, groups: [{ totalPence: 40_000 }] });
  });
});

describe('against three unpaid £400 payments', () => {
  beforeEach(() => addSchedule());

  test.each([
    ['early', '28/10/2026,A EXAMPLE,400'],
    ['onTime', '01/12/2026,A EXAMPLE,400'],
    ['late', '09/12/2026,A EXAMPLE,400'],
    ['part', '04/12/2026,A EXAMPLE,250'],
    ['lumpSum', '07/01/2027,A EXAMPLE,1200'],
    ['credit', '02/11/2026,A EXAMPLE,450'],
    ['unmatched', '01/10/2026,A EXAMPLE,400'],
  ])('the preview classifies a transfer as %s', async (outcome, line) => {
    expect((await previewLines([line])).lines).toMatchObject([{ outcome }]);
  });

  test('a missed month stays the short one when later months arrive a day early', async () => {
    await importLines(['30/11/2026,A EXAMPLE,400', '31/12/2026,A EXAMPLE,400']);

    const payments = await listPayments(fixture);

    expect(payments.map(({ arrearsPence }) => arrearsPence)).toEqual([40_000, 0, 0]);
  });

  test('an overlapping file adds nothing twice', async () => {
    await importLines(['01/11/2026,A EXAMPLE,400', '01/12/2026,A EXAMPLE,400']);
    await importLines(['01/12/2026,A EXAMPLE,400', '01/01/2027,A EXAMPLE,400']);

    expect(await getTotalPaidPence()).toBe(120_000);
  });

  test('a lump sum pays the missed month when the later file is imported first', async () => {
    await importLines(['05/01/2027,A EXAMPLE,800']);
    await importLines(['01/11/2026,A EXAMPLE,400']);

    expect(await listPayments(fixture)).toMatchObject([
      { amountReceivedPence: 40_000, daysLate: 0 },
      { amountReceivedPence: 40_000, daysLate: 35 },
      { amountReceivedPence: 40_000, daysLate: 4 },
    ]);
  });

  test('an early transfer that is the fee short pays one payment, whatever the method', async () => {
    await importLines(['01/11/2026,A EXAMPLE,384', '29/11/2026,A EXAMPLE,384']);

    const payments = await listPayments(fixture);

    expect(payments.map(({ amountReceivedPence }) => amountReceivedPence)).toEqual([
      38_400, 38_400, 0,
    ]);
  });

  test('raising the amount due rejoins a transfer that the import had split', async () => {
    await importLines(['01/12/2026,A EXAMPLE,450', '01/01/2027,A EXAMPLE,450']);

    await changeAmountDue(context, caseId, { amountDue: '450', fromDay: '2026-12-01' });

    const payments = await listPayments(fixture);
    expect(payments.map(({ arrearsPence }) => arrearsPence)).toEqual([40_000, 0, 0]);
  });

  test('a transfer that another layout describes differently is not added twice', async () => {
    await importLines(['01/12/2026,A EXAMPLE,400']);
    await importLines(['01/12/2026,EXAMPLE ALEX,400']);

    expect(await getTotalPaidPence()).toBe(40_000);
  });

  test('two identical transfers on one day both stay', async () => {
    await importLines(['01/12/2026,A EXAMPLE,200']);
    await importLines(['01/12/2026,A EXAMPLE,200', '01/12/2026,A EXAMPLE,200']);

    expect(await getTotalPaidPence()).toBe(40_000);
  });

  test('no account or card number is stored', async () => {
    await importLines(['01/12/2026,A EXAMPLE 20-45-77 87654321 CARD 4929 1111 2222 3333,400']);

    const { records } = await readPaymentRecords(context, caseId);

    expect(records.receipts).toMatchObject([
      { reference: 'A EXAMPLE CARD', importKey: '2026-12-01|40000|A EXAMPLE|1' },
    ]);
  });

  test('Undo removes the imported receipts', async () => {
    const { inverseChanges } = await importLines(['07/01/2027,A EXAMPLE,1200']);

    await undoPaymentEdit(context, caseId, { inverseChanges });

    expect(await getTotalPaidPence()).toBe(0);
  });
});

describe('money that is already recorded', () => {
  test("a receipt entered by hand counts once, and takes the bank's date", async () => {
    await addPayment(fixture, '2026-12-01', '400', [['2026-12-01', '400']]);

    await importLines(['03/12/2026,A EXAMPLE,400']);

    expect(await listPayments(fixture)).toMatchObject([
      { amountReceivedPence: 40_000, daysLate: 2 },
    ]);
  });

  test('the user can say that a matching transaction is different money', async () => {
    await addPayment(fixture, '2026-12-01', '400', [['2026-12-01', '200']]);
    const request = await createImportRequest(fixture, ['03/12/2026,A EXAMPLE,200']);

    await saveBankImport(context, caseId, {
      ...request,
      separateKeys: [request.rows[0].importKey],
    });

    expect(await getTotalPaidPence()).toBe(40_000);
  });

  test('a late transfer replaces the receipt that a schedule assumed', async () => {
    await addSchedule({ pastStatus: 'paid' });

    await importLines(['19/12/2026,A EXAMPLE,400']);

    expect((await listPayments(fixture))[1]).toMatchObject({ creditPence: 0, daysLate: 18 });
  });

  test('transfers that are five days early each month confirm the assumed receipts', async () => {
    await addSchedule({ pastStatus: 'paid' });

    await importLines([
      '27/10/2026,A EXAMPLE,400',
      '26/11/2026,A EXAMPLE,400',
      '27/12/2026,A EXAMPLE,400',
    ]);

    const onTimePayment = { amountReceivedPence: 40_000, daysLate: 0 };
    expect(await listPayments(fixture)).toMatchObject([
      onTimePayment,
      onTimePayment,
      onTimePayment,
    ]);
  });

  test("next week's transfer is not mistaken for last week's receipt", async () => {
    await addPayment(fixture, '2026-12-01', '100', [['2026-12-01', '100']]);
    await addPayment(fixture, '2026-12-08', '100');

    await importLines(['08/12/2026,A EXAMPLE,100']);

    expect(await getTotalPaidPence()).toBe(20_000);
  });
});

describe('an £800 transfer that was entered as two £400 receipts', () => {
  const LINES = ['07/01/2027,A EXAMPLE,800'];

  beforeEach(async () => {
    await addPayment(fixture, '2026-12-01', '400', [['2027-01-07', '400']]);
    await addPayment(fixture, '2027-01-01', '400', [['2027-01-07', '400']]);
  });

  test('is not saved without an answer', async () => {
    await expect(importLines(LINES)).rejects.toMatchObject({ code: 'validationFailed' });
  });

  test('counts once when it replaces the receipts', async () => {
    const { unconfirmedTransfers } = await previewLines(LINES);

    await importLines(LINES, { replacedIds: unconfirmedTransfers.map(({ id }) => id) });

    expect(await getTotalPaidPence()).toBe(80_000);
  });

  test('is added when the user keeps both', async () => {
    await importLines(LINES, { replacedIds: [] });

    expect(await getTotalPaidPence()).toBe(160_000);
  });
});

describe('against three payments that were marked as paid', () => {
  beforeEach(() => addSchedule({ pastStatus: 'paid' }));

  test.each([
    ['paid in instalments', ['10/12/2026,A EXAMPLE,150', '20/12/2026,A EXAMPLE,250']],
    ['missing from the file', ['01/11/2026,A EXAMPLE,400', '01/01/2027,A EXAMPLE,400']],
  ])('the preview asks about the month that was %s', async (_, lines) => {
    expect((await previewLines(lines)).unconfirmedTransfers).toMatchObject([
      { date: '2026-12-01' },
    ]);
  });
});

test.each([
  ['ends the day before the last', ['01/11/2026,A EXAMPLE,400', '31/12/2026,EMPLOYER,900'], 1],
  ['starts four days after the first', ['05/11/2026,EMPLOYER,900', '01/01/2027,A EXAMPLE,400'], 1],
  [
    'starts with the late transfer for the first',
    ['20/11/2026,A EXAMPLE,400', '01/01/2027,A EXAMPLE,400'],
    0,
  ],
])(
  'a file that %s due date leaves the expected count uncovered',
  async (_, lines, expectedCount) => {
    const request = await createImportRequest(fixture, lines, {
      schedule: { ...SCHEDULE, pastStatus: 'bank' },
    });
    const rows = request.rows.filter(({ counterparty }) => counterparty === 'A EXAMPLE');

    const { uncoveredCount } = await previewBankImport(context, caseId, { ...request, rows });

    expect(uncoveredCount).toBe(expectedCount);
  },
);

describe('with a schedule that starts before the file', () => {
  const LINES = ['01/12/2026,A EXAMPLE,400', '01/01/2027,A EXAMPLE,400'];
  const schedule = { ...SCHEDULE, pastStatus: 'bank' };

  test('saving needs an answer about the earlier payment', async () => {
    await expect(importLines(LINES, { schedule })).rejects.toMatchObject({
      code: 'validationFailed',
    });
  });

  test.each([
    ['paid', [0, 0, 0]],
    ['unpaid', [40_000, 0, 0]],
    ['omitted', [0, 0]],
  ])('the answer "%s" gives arrears of %j pence', async (uncoveredStatus, expectedArrears) => {
    await importLines(LINES, { schedule, uncoveredStatus });

    const payments = await listPayments(fixture);

    expect(payments.map(({ arrearsPence }) => arrearsPence)).toEqual(expectedArrears);
  });
});
