import { addDaysToDay, toTimestamp } from '../../domain/dates.js';
import { callRepository } from './callRepository.js';
import { documentFileRepository } from './documentFileRepository.js';
import { documentRepository } from './documentRepository.js';
import { letterRepository } from './letterRepository.js';
import { nightNoteRepository } from './nightNoteRepository.js';
import { nightRepository } from './nightRepository.js';
import { paymentRepository } from './paymentRepository.js';
import { receiptRepository } from './receiptRepository.js';

const ITEM_TABLES = {
  document: { tableName: 'documents', dateColumn: 'documentDate' },
  letter: { tableName: 'letters', dateColumn: 'letterDate' },
  night: {
    tableName: 'nights',
    dateColumn: 'date',
    idColumn: 'date',
    filter: "status <> 'planned'",
  },
  payment: { tableName: 'payments', dateColumn: 'dueDate' },
  call: { tableName: 'calls', dateColumn: 'at', toBound: (day) => toTimestamp(day, '00:00') },
};

function createLister(repository, columnName) {
  return (connection, caseId, values) =>
    repository.listRecords(connection, caseId, {
      where: `${columnName} IN (SELECT value FROM json_each(?))`,
      parameters: [JSON.stringify(values)],
    });
}

/** Reads the records that a pack can hold. The `list...` functions take item IDs. */
export const packItemRepository = {
  listCalls: createLister(callRepository, 'id'),
  listDocuments: createLister(documentRepository, 'id'),
  listDocumentFiles: createLister(documentFileRepository, 'documentId'),
  listLetters: createLister(letterRepository, 'id'),
  listNights: createLister(nightRepository, 'date'),
  listNightNotes: createLister(nightNoteRepository, 'date'),
  listPayments: createLister(paymentRepository, 'id'),
  listReceipts: createLister(receiptRepository, 'paymentId'),

  /** Returns the IDs of the items of `type` in an inclusive period, oldest first. */
  async findItemIds(connection, caseId, type, { rangeFrom, rangeTo }) {
    const table = ITEM_TABLES[type];
    const { tableName, dateColumn, idColumn = 'id', filter = 'TRUE', toBound = String } = table;
    const rows = await connection.getAll(
      `SELECT DISTINCT ${idColumn} AS id FROM ${tableName}
       WHERE caseId = ? AND ${dateColumn} >= ? AND ${dateColumn} < ? AND ${filter}
       ORDER BY ${dateColumn}`,
      [caseId, toBound(rangeFrom), toBound(addDaysToDay(rangeTo, 1))],
    );
    return rows.map(({ id }) => id);
  },

  /** Returns the day or timestamp of the case's earliest record, or null without records. */
  async findEarliestDate(connection, caseId) {
    const tables = [...Object.values(ITEM_TABLES), { tableName: 'receipts', dateColumn: 'date' }];
    const selects = tables.map(
      ({ tableName, dateColumn }) =>
        `SELECT MIN(${dateColumn}) AS date FROM ${tableName} WHERE caseId = ?`,
    );
    const { date } = await connection.getFirst(
      `SELECT MIN(date) AS date FROM (${selects.join(' UNION ALL ')})`,
      tables.map(() => caseId),
    );
    return date;
  },
};
