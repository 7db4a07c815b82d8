// Each function reads at most `limit` rows between `fromDay` and `toDay`, newest first.
import { addDaysToDay, toTimestamp } from '../../domain/dates.js';
import { callRepository } from './callRepository.js';
import { documentRepository } from './documentRepository.js';
import { letterRepository } from './letterRepository.js';
import { paymentRepository } from './paymentRepository.js';
import { receiptRepository } from './receiptRepository.js';

function createNewestQuery(repository, dayExpression) {
  return (connection, caseId, { fromDay, toDay, limit }) =>
    repository.listRecords(connection, caseId, {
      where: `${dayExpression} BETWEEN ? AND ?`,
      parameters: [fromDay, toDay],
      order: `${dayExpression} DESC`,
      limit,
    });
}

export const timelineRepository = {
  listPayments: createNewestQuery(paymentRepository, 'dueDate'),
  listDocuments: createNewestQuery(documentRepository, 'documentDate'),
  listLetters: createNewestQuery(letterRepository, 'COALESCE(sentDate, letterDate)'),

  /**
   * Returns `{ weekStart, childId, firstDate, payerCount, receiverCount, missedCount }` for each week
   * and child. `withUser` is its value on a night with the paying parent.
   */
  countWeeklyNights(connection, caseId, { withUser, fromDay, toDay, limit = -1 }) {
    return connection.getAll(
      `SELECT date(date, '-6 days', 'weekday 1') AS weekStart, childId, MIN(date) AS firstDate,
         COUNT(*) FILTER (WHERE status = 'stayed' AND withUser = ?) AS payerCount,
         COUNT(*) FILTER (WHERE status = 'stayed' AND withUser <> ?) AS receiverCount,
         COUNT(*) FILTER (WHERE status = 'missed') AS missedCount
       FROM (
         SELECT date, childId, status, withUser FROM nights
         WHERE caseId = ? AND date BETWEEN ? AND ? AND status <> 'planned'
         ORDER BY date DESC LIMIT ?)
       GROUP BY weekStart, childId
       ORDER BY weekStart DESC, firstDate`,
      [Number(withUser), Number(withUser), caseId, fromDay, toDay, limit],
    );
  },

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
