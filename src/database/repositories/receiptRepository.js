import { createCaseRepository } from '../createCaseRepository.js';

const repository = createCaseRepository({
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

export const receiptRepository = {
  ...repository,

  listForPayments(connection, caseId, paymentIds) {
    return repository.listRecords(connection, caseId, {
      where: 'paymentId IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(paymentIds)],
    });
  },
};
