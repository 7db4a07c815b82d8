import { createCaseRepository } from '../createCaseRepository.js';

export const reminderRepository = createCaseRepository({
  tableName: 'reminders',
  columns: {
    title: 'text',
    at: 'text',
    alertMinutesBefore: 'integer',
    linkedType: 'text',
    linkedId: 'text',
    notificationId: 'text',
    done: 'boolean',
  },
  orderBy: 'at',
});
