import { createCaseRepository } from '../createCaseRepository.js';

const baseRepository = createCaseRepository({
  tableName: 'letters',
  columns: {
    templateKey: 'text',
    letterDate: 'text',
    fields: 'json',
    body: 'text',
    status: 'text',
    sentDate: 'text',
  },
  orderBy: 'letterDate',
});

export const letterRepository = {
  ...baseRepository,

  /** Drafts first, then newest first. Omits `body` and `fields`, which a list does not show. */
  listSummaries(connection, caseId, limit = -1) {
    return connection.getAll(
      `SELECT id, templateKey, status, letterDate, sentDate FROM letters WHERE caseId = ?
       ORDER BY status, coalesce(sentDate, letterDate) DESC, createdAt DESC LIMIT ?`,
      [caseId, limit],
    );
  },

  async findDecisionDraft(connection, caseId, documentId) {
    const [draft] = await baseRepository.listRecords(connection, caseId, {
      where: "status = 'draft' AND fields ->> '$.decision.id' = ?",
      parameters: [documentId],
    });
    return draft ?? null;
  },
};
