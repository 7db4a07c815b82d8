// Each function returns at most `limit` rows between `fromDay` and `toDay`, newest first.
import { addDaysToDay, toTimestamp } from '../../domain/dates.js';
import { callRepository } from './callRepository.js';
import { documentRepository } from './documentRepository.js';
import { letterRepository } from './letterRepository.js';
import { nightRepository } from './nightRepository.js';
import { paymentRepository } from './paymentRepository.js';
import { receiptRepository } from './receiptRepository.js';

function createNewestQuery(repository, dayExpression, condition = 'TRUE') {
  return (connection, caseId, { fromDay, toDay, limit }) =>
    repository.listRecords(connection, caseId, {
      where: `${dayExpression} BETWEEN ? AND ? AND ${condition}`,
      parameters: [fromDay, toDay],
      order: `${dayExpression} DESC`,
      limit,
    });
}

export const timelineRepository = {
  listNights: createNewestQuery(nightRepository, 'date', "status <> 'planned'"),
  listPayments: createNewestQuery(paymentRepository, 'dueDate'),
  listDocuments: createNewestQuery(documentRepository, 'documentDate'),
  listLetters: createNewestQuery(letterRepository, 'COALESCE(sentDate, letterDate)'),

  listCalls(connection, caseId, { fromDay, toDay, limit }) {
    return callRepository.listRecords(connection, caseId, {
      where: 'at >= ? AND at < ?',
      parameters: [toTimestamp(fromDay, '00:00'), toTimestamp(addDaysToDay(toDay, 1), '00:00')],
      order: 'at DESC',
      limit,
    });
  },

  /** Returns the receipts of `paymentIds` up to `toDay`, oldest first. */
  listReceipts(connection, caseId, paymentIds, toDay) {
    return receiptRepository.listRecords(connection, caseId, {
      where: 'paymentId IN (SELECT value FROM json_each(?)) AND date <= ?',
      parameters: [JSON.stringify(paymentIds), toDay],
      order: 'date',
    });
  },
};
