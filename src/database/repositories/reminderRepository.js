import { createCaseRepository } from '../createCaseRepository.js';

const baseRepository = createCaseRepository({
  tableName: 'reminders',
  columns: {
    title: 'text',
    at: 'text',
    alertMinutesBefore: 'integer',
    linkedType: 'text',
    linkedId: 'text',
    isManual: 'boolean',
    notificationId: 'text',
    done: 'boolean',
  },
  orderBy: 'at',
});

const { listRecords } = baseRepository;

export const reminderRepository = {
  ...baseRepository,

  /** Like `getRecord`, but resolves to null when there is no such row. */
  async findRecord(connection, caseId, id) {
    const [reminder] = await listRecords(connection, caseId, { where: 'id = ?', parameters: [id] });
    return reminder ?? null;
  },

  listOpen: (connection, caseId, limit) =>
    listRecords(connection, caseId, { where: 'done = 0', limit }),

  listDone: (connection, caseId, limit) =>
    listRecords(connection, caseId, { where: 'done = 1', order: 'at DESC', limit }),

  /** Lists open reminders that are due after `timestamp`, earliest first. */
  listUpcoming: (connection, caseId, timestamp, limit) =>
    listRecords(connection, caseId, {
      where: 'done = 0 AND at > ?',
      parameters: [timestamp],
      limit,
    }),

  /** Lists open reminders that were due by `timestamp`, latest first. */
  listOverdue: (connection, caseId, timestamp, limit) =>
    listRecords(connection, caseId, {
      where: 'done = 0 AND at <= ?',
      parameters: [timestamp],
      order: 'at DESC',
      limit,
    }),

  /** Lists the reminders that have a notification, or may need one after `timestamp`. */
  listNotificationCandidates: (connection, caseId, timestamp) =>
    listRecords(connection, caseId, {
      where: 'notificationId IS NOT NULL OR (done = 0 AND at > ?)',
      parameters: [timestamp],
    }),

  /** Lists the reminders that the records with `linkedIds` generated. */
  listGenerated: (connection, caseId, linkedIds) =>
    listRecords(connection, caseId, {
      where: 'isManual = 0 AND linkedId IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(linkedIds)],
    }),

  async deleteLinked(connection, caseId, linkedIds) {
    await connection.run(
      'DELETE FROM reminders WHERE caseId = ? AND linkedId IN (SELECT value FROM json_each(?))',
      [caseId, JSON.stringify(linkedIds)],
    );
  },

  /** Keeps `updatedAt`, since this is not an edit, and ignores a row that has been deleted. */
  async setNotificationId(connection, caseId, id, notificationId) {
    await connection.run('UPDATE reminders SET notificationId = ? WHERE caseId = ? AND id = ?', [
      notificationId,
      caseId,
      id,
    ]);
  },
};
