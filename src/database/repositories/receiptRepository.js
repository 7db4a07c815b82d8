import { createCaseRepository } from '../createCaseRepository.js';

export const receiptRepository = createCaseRepository({
  tableName: 'receipts',
  columns: {
    paymentId: 'text',
    date: 'text',
    amountPence: 'integer',
    reference: 'text',
    entrySource: 'text',
    transferId: 'text',
    importKey: 'text',
  },
  orderBy: 'date',
});
