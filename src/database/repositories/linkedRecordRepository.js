import { callRepository } from './callRepository.js';
import { documentRepository } from './documentRepository.js';
import { letterRepository } from './letterRepository.js';
import { paymentRepository } from './paymentRepository.js';

const TABLES_BY_LINKED_TYPE = {
  call: { repository: callRepository, dateColumn: 'at' },
  payment: { repository: paymentRepository, dateColumn: 'dueDate' },
  document: { repository: documentRepository, dateColumn: 'documentDate' },
  letter: { repository: letterRepository, dateColumn: 'letterDate' },
};

/** Reads the records that a reminder can link to, from the table of their `linkedType`. */
export const linkedRecordRepository = {
  /** Resolves to null when the case has no such record. */
  async findLinkedRecord(connection, caseId, { linkedType, linkedId }) {
    const { repository } = TABLES_BY_LINKED_TYPE[linkedType];
    const options = { where: 'id = ?', parameters: [linkedId] };
    const [record] = await repository.listRecords(connection, caseId, options);
    return record ?? null;
  },

  /** Lists the records dated before `beforeDay`, latest first. */
  listLinkableRecords(connection, caseId, { linkedType, beforeDay, limit }) {
    const { repository, dateColumn } = TABLES_BY_LINKED_TYPE[linkedType];
    return repository.listRecords(connection, caseId, {
      where: `${dateColumn} < ?`,
      parameters: [beforeDay],
      order: `${dateColumn} DESC`,
      limit,
    });
  },
};
