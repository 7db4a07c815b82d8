import { AppError } from '../../domain/errors.js';
import { childRepository } from './childRepository.js';
import { recordCountRepository } from './recordCountRepository.js';

async function decodeCase(connection, row) {
  const children = await childRepository.listRecords(connection, row.id);
  return { ...row, archived: row.archived === 1, children };
}

function encodeCase({ updatedAt, nickname, role, serviceRef, otherParentLabel, archived }) {
  return [updatedAt, nickname, role, serviceRef, otherParentLabel, Number(archived)];
}

export const caseRepository = {
  /** `hadRecordsAtLoad` goes stale in the app store, which does not reload after a record write. */
  async listCases(connection) {
    const rows = await connection.getAll('SELECT * FROM cases ORDER BY createdAt, rowid');
    return Promise.all(
      rows.map(async (row) => ({
        ...(await decodeCase(connection, row)),
        hadRecordsAtLoad: await recordCountRepository.hasRecords(connection, row.id),
      })),
    );
  },

  /** Returns the case with its `children`. */
  async getCase(connection, caseId) {
    const row = await connection.getFirst('SELECT * FROM cases WHERE id = ?', [caseId]);
    if (!row) {
      throw new AppError('recordNotFound', `cases has no row with id ${caseId}`);
    }
    return decodeCase(connection, row);
  },

  async insertCase(connection, caseRecord) {
    await connection.run(
      `INSERT INTO cases
         (id, createdAt, updatedAt, nickname, role, serviceRef, otherParentLabel, archived)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [caseRecord.id, caseRecord.createdAt, ...encodeCase(caseRecord)],
    );
  },

  async updateCase(connection, caseId, caseRecord) {
    await connection.run(
      `UPDATE cases
       SET updatedAt = ?, nickname = ?, role = ?, serviceRef = ?, otherParentLabel = ?, archived = ?
       WHERE id = ?`,
      [...encodeCase(caseRecord), caseId],
    );
  },

  /** Counts a date once, however many children have a night on it. */
  async countNightDates(connection, caseId) {
    const { dateCount } = await connection.getFirst(
      'SELECT COUNT(DISTINCT date) AS dateCount FROM nights WHERE caseId = ?',
      [caseId],
    );
    return dateCount;
  },

  /** Foreign keys cascade to every row of the case. */
  async deleteCase(connection, caseId) {
    await connection.run('DELETE FROM cases WHERE id = ?', [caseId]);
  },
};
