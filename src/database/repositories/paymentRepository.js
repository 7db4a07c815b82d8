import { createCaseRepository } from '../createCaseRepository.js';

export const paymentRepository = createCaseRepository({
  tableName: 'payments',
  columns: {
    kind: 'text',
    dueDate: 'text',
    amountDuePence: 'integer',
    method: 'text',
    note: 'text',
  },
  orderBy: 'dueDate',
});
