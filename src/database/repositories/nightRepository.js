import { createCaseRepository } from '../createCaseRepository.js';

const repository = createCaseRepository({
  tableName: 'nights',
  columns: {
    childId: 'text',
    date: 'text',
    withUser: 'boolean',
    status: 'text',
    entrySource: 'text',
  },
  orderBy: 'date',
});

export const nightRepository = {
  ...repository,

  listBetween(connection, caseId, fromDay, toDay) {
    return repository.listRecords(connection, caseId, {
      where: 'date BETWEEN ? AND ?',
      parameters: [fromDay, toDay],
    });
  },

  listPlannedBefore(connection, caseId, day) {
    return repository.listRecords(connection, caseId, {
      where: "status = 'planned' AND date < ?",
      parameters: [day],
    });
  },

  /** Returns `{ childId, nightCount }` for each child who has such a night. */
  countStayedNights(connection, caseId, { withUser, fromDay, toDay }) {
    return connection.getAll(
      `SELECT childId, COUNT(*) AS nightCount FROM nights
       WHERE caseId = ? AND date BETWEEN ? AND ? AND status = 'stayed' AND withUser = ?
       GROUP BY childId`,
      [caseId, fromDay, toDay, Number(withUser)],
    );
  },

  /** Returns `{ childId, dates }` for each child who has such a night. */
  async listStayedDates(connection, caseId, { withUser, fromDay, toDay }) {
    const rows = await connection.getAll(
      `SELECT childId, json_group_array(date) AS dates FROM nights
       WHERE caseId = ? AND date BETWEEN ? AND ? AND status = 'stayed' AND withUser = ?
       GROUP BY childId`,
      [caseId, fromDay, toDay, Number(withUser)],
    );
    return rows.map(({ childId, dates }) => ({ childId, dates: JSON.parse(dates) }));
  },

  /** Returns the earliest night that is not merely planned, or null. */
  async findFirstRecordedNight(connection, caseId) {
    const [night] = await repository.listRecords(connection, caseId, {
      where: "status <> 'planned'",
      limit: 1,
    });
    return night ?? null;
  },
};
