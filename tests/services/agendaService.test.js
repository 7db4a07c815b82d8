import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { paymentRepository } from '../../src/database/repositories/paymentRepository.js';
import { receiptRepository } from '../../src/database/repositories/receiptRepository.js';
import { getAgenda, listComingUp } from '../../src/services/agendaService.js';
import { createRecord } from '../../src/services/recordStamps.js';
import { setReminderDone } from '../../src/services/reminderService.js';
import { addTestReminder } from '../support/reminderFixtures.js';
import { createContextWithCase } from '../support/testContext.js';

let context;
let caseId;

beforeEach(async () => {
  ({ context, caseId } = await createContextWithCase());
});

async function insertPayment(dueDate, { isPaid = false } = {}) {
  const payment = createRecord(context, {
    kind: 'regular',
    dueDate,
    amountDuePence: 40_000,
    method: 'direct',
  });
  const receipt = createRecord(context, {
    paymentId: payment.id,
    date: dueDate,
    amountPence: 40_000,
    entrySource: 'manual',
  });
  await context.database.write(async (connection) => {
    await paymentRepository.insertRecords(connection, caseId, [payment]);
    await receiptRepository.insertRecords(connection, caseId, isPaid ? [receipt] : []);
  });
  return payment.id;
}

async function listEntryIds(view, limit = 30) {
  return (await getAgenda(context, caseId, view, limit)).entries.map(({ id }) => id);
}

test('the agenda merges reminders and payment due dates in time order, up to the limit', async () => {
  await insertPayment('2027-02-01');
  const reminderId = await addTestReminder(context, caseId);
  const paymentId = await insertPayment('2027-01-11');

  expect(await listEntryIds('open', 2)).toEqual([paymentId, reminderId]);
});

test('the agenda lists a past payment only while it is short and at most 31 days old', async () => {
  await insertPayment('2026-12-10');
  await insertPayment('2027-01-01', { isPaid: true });
  const paymentId = await insertPayment('2026-12-11');

  expect(await listEntryIds('open')).toEqual([paymentId]);
});

test('a done reminder moves to the done view', async () => {
  const reminderId = await addTestReminder(context, caseId);

  await setReminderDone(context, caseId, reminderId, true);

  expect([await listEntryIds('open'), await listEntryIds('done')]).toEqual([[], [reminderId]]);
});

test("the agenda lists a decision's deadline", async () => {
  const demoCase = await loadDemoCase(context, { yearCount: 1 });

  const { entries } = await getAgenda(context, demoCase.id, 'open', 30);

  expect(entries.filter(({ type }) => type === 'deadline')).toMatchObject([
    { record: { deadlineDate: '2027-01-20' } },
  ]);
});

test("Home lists a decision's deadline once, followed by the next reminders", async () => {
  const demoCase = await loadDemoCase(context, { yearCount: 1 });

  const entries = await listComingUp(context, demoCase.id);

  expect(entries.map(({ record }) => record.actionLabel ?? record.title)).toEqual([
    'Challenge the decision',
    'Chase the call-back',
    'Send the school letter',
  ]);
});
