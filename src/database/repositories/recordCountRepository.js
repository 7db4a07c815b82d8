const RECORD_TABLE_NAMES = [
  'nights',
  'nightNotes',
  'payments',
  'calls',
  'documents',
  'letters',
  'packs',
];

export const recordCountRepository = {
  async hasRecords(connection, caseId) {
    const conditions = RECORD_TABLE_NAMES.map(
      (tableName) => `EXISTS (SELECT 1 FROM ${tableName} WHERE caseId = ?)`,
    );
    const row = await connection.getFirst(
      `SELECT ${conditions.join(' OR ')} AS hasRecords`,
      RECORD_TABLE_NAMES.map(() => caseId),
    );
    return row.hasRecords === 1;
  },
};
