import { reminderRepository } from '../../src/database/repositories/reminderRepository.js';
import { toTimestamp } from '../../src/domain/dates.js';
import { createCall } from '../../src/services/callService.js';
import { createReminder } from '../../src/services/reminderService.js';
import { TEST_TODAY } from './testContext.js';

export const MS_PER_MINUTE = 60_000;

export const CALL_INPUT = {
  at: toTimestamp(TEST_TODAY, '09:30'),
  staffName: 'Priya',
  department: 'Payments',
  summary: 'Promised a breakdown.',
  followUp: false,
  followUpAt: toTimestamp('2027-01-18', '10:00'),
};

export const REMINDER_INPUT = { title: 'Ring the school', at: toTimestamp('2027-01-12', '09:00') };

export function addTestCall(context, caseId, overrides) {
  return createCall(context, caseId, { ...CALL_INPUT, ...overrides });
}

export function addTestReminder(context, caseId, overrides) {
  return createReminder(context, caseId, { ...REMINDER_INPUT, ...overrides });
}

export function listStoredReminders(context, caseId) {
  return context.database.read((connection) => reminderRepository.listRecords(connection, caseId));
}
