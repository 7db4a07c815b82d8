import { createCaseRepository } from '../createCaseRepository.js';

const repository = createCaseRepository({
  tableName: 'payments',
  columns: {
    kind: 'text',
    dueDate: 'text',
    amountDuePence: 'integer',
    method: 'text',
    note: 'text',
  },
  // 'openingBalance' sorts before 'regular', so it is the oldest debt of its day.
  orderBy: 'dueDate, kind',
});

const NEWEST_FIRST = 'dueDate DESC, kind DESC';

// These fragments mirror summarizePayment, and each takes today as its one parameter.
const BALANCE_SQL = `amountDuePence - (
  SELECT COALESCE(SUM(amountPence), 0) FROM receipts
  WHERE receipts.caseId = payments.caseId AND paymentId = payments.id AND date <= ?)`;
const IS_PAST_DUE_SQL = `(dueDate, kind) < (?, 'regular')`;

export const paymentRepository = {
  ...repository,

  /** Returns `{ arrearsPence, creditPence, shortPaymentCount }` over the whole case. */
  getTotals(connection, caseId, today) {
    return connection.getFirst(
      `WITH balances AS MATERIALIZED (
         SELECT ${BALANCE_SQL} AS balancePence, ${IS_PAST_DUE_SQL} AS isPastDue
         FROM payments WHERE caseId = ?)
       SELECT
         COALESCE(SUM(balancePence) FILTER (WHERE balancePence > 0 AND isPastDue), 0) AS arrearsPence,
         COALESCE(SUM(-balancePence) FILTER (WHERE balancePence < 0), 0) AS creditPence,
         COUNT(*) FILTER (WHERE balancePence > 0 AND isPastDue) AS shortPaymentCount
       FROM balances WHERE balancePence <> 0`,
      [today, today, caseId],
    );
  },

  /** Lists the payments due from `fromDay` to `toDay`, newest first. */
  listDueBetween(connection, caseId, { fromDay = '', toDay, limit }) {
    return repository.listRecords(connection, caseId, {
      where: 'dueDate BETWEEN ? AND ?',
      parameters: [fromDay, toDay],
      order: NEWEST_FIRST,
      limit,
    });
  },

  /** Lists the payments in arrears, newest first. */
  listShort(connection, caseId, { today, limit }) {
    return repository.listRecords(connection, caseId, {
      where: `${IS_PAST_DUE_SQL} AND ${BALANCE_SQL} > 0`,
      parameters: [today, today],
      order: NEWEST_FIRST,
      limit,
    });
  },

  /** Lists the payments due after `today`, soonest first. */
  listUpcoming(connection, caseId, { today, limit }) {
    return repository.listRecords(connection, caseId, {
      where: 'dueDate > ?',
      parameters: [today],
      limit,
    });
  },
};
