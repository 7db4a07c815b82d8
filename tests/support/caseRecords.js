import { nightRepository } from '../../src/database/repositories/nightRepository.js';
import { paymentRepository } from '../../src/database/repositories/paymentRepository.js';
import { reminderRepository } from '../../src/database/repositories/reminderRepository.js';
import { createRecord } from '../../src/services/recordStamps.js';

export function insertRows(context, repository, caseId, rows) {
  const records = rows.map((fields) => createRecord(context, fields));
  return context.database.write((connection) =>
    repository.insertRecords(connection, caseId, records),
  );
}

export function insertNights(context, child, dates) {
  const fields = { childId: child.id, withUser: true, status: 'stayed', entrySource: 'manual' };
  const rows = dates.map((date) => ({ ...fields, date }));
  return insertRows(context, nightRepository, child.caseId, rows);
}

export function insertPayment(context, caseId) {
  return insertRows(context, paymentRepository, caseId, [
    { kind: 'regular', dueDate: '2027-01-01', amountDuePence: 40_000, method: 'direct' },
  ]);
}

export function insertReminder(context, caseId) {
  const at = '2027-02-01T10:00:00.000Z';
  return insertRows(context, reminderRepository, caseId, [
    { title: 'Chase the call-back', at, alertMinutesBefore: 0, done: false, isManual: true },
  ]);
}
