import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { receiptRepository } from '../database/repositories/receiptRepository.js';
import { reminderRepository } from '../database/repositories/reminderRepository.js';
import {
  COMING_UP_COUNT,
  createDeadlineEntry,
  createPaymentEntry,
  createReminderEntry,
  selectComingUp,
  sortEntries,
} from '../domain/reminders/agenda.js';
import { summarizePayments } from '../domain/payments/arrears.js';
import { addDaysToDay } from '../domain/dates.js';
import { listOpenDeadlines } from './documentService.js';
import { getTimestamp, getToday } from './recordStamps.js';

// Older shortfalls are arrears, which the Payments section lists.
const OVERDUE_PAYMENT_DAY_COUNT = 31;

/** Lists recent payments that are still short, then up to `limit` payments due from today. */
async function listPaymentEntries(connection, caseId, today, limit) {
  const yesterday = addDaysToDay(today, -1);
  const payments = [
    ...(await paymentRepository.listDueBetween(connection, caseId, {
      fromDay: addDaysToDay(today, -OVERDUE_PAYMENT_DAY_COUNT),
      toDay: yesterday,
    })),
    // One of these rows may be the opening balance, which is dropped below.
    ...(await paymentRepository.listUpcoming(connection, caseId, {
      today: yesterday,
      limit: limit + 1,
    })),
  ].filter(({ kind }) => kind === 'regular');
  const paymentIds = payments.map(({ id }) => id);
  const receipts = await receiptRepository.listForPayments(connection, caseId, paymentIds);
  return summarizePayments({ payments, receipts }, today)
    .filter(({ dueDate, arrearsPence }) => dueDate >= today || arrearsPence > 0)
    .map(createPaymentEntry);
}

async function listOpenEntries(context, caseId, limit) {
  const deadlines = await listOpenDeadlines(context, caseId);
  const entries = await context.database.read(async (connection) => [
    ...(await reminderRepository.listOpen(connection, caseId, limit)).map(createReminderEntry),
    ...(await listPaymentEntries(connection, caseId, getToday(context), limit)),
  ]);
  return sortEntries([...deadlines.map(createDeadlineEntry), ...entries]).slice(0, limit);
}

/**
 * Returns `{ view, entries, hasDoneReminders }`. The `open` view has open reminders, deadlines and
 * payment due dates, earliest first; the `done` view has done reminders, latest first.
 */
export async function getAgenda(context, caseId, view, limit) {
  const isDoneView = view === 'done';
  const doneReminders = await context.database.read((connection) =>
    reminderRepository.listDone(connection, caseId, isDoneView ? limit : 1),
  );
  const entries = isDoneView
    ? doneReminders.map(createReminderEntry)
    : await listOpenEntries(context, caseId, limit);
  return { view, entries, hasDoneReminders: doneReminders.length > 0 };
}

/** Returns Home's agenda entries: reminders and decision deadlines. */
export async function listComingUp(context, caseId) {
  const now = getTimestamp(context);
  const deadlines = await listOpenDeadlines(context, caseId);
  const reminders = await context.database.read(async (connection) => {
    // The selection drops the deadlines' own reminders, so each query loads that many more rows.
    const documentIds = deadlines.map(({ documentId }) => documentId);
    const deadlineReminders = await reminderRepository.listGenerated(
      connection,
      caseId,
      documentIds,
    );
    const limit = COMING_UP_COUNT + deadlineReminders.length;
    return [
      ...(await reminderRepository.listOverdue(connection, caseId, now, limit)),
      ...(await reminderRepository.listUpcoming(connection, caseId, now, limit)),
    ];
  });
  return selectComingUp({ reminders, deadlines }, now);
}
