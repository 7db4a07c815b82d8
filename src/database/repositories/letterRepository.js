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

  async findDecisionDraft(connection, caseId, documentId) {
    const [draft] = await baseRepository.listRecords(connection, caseId, {
      where: "status = 'draft' AND fields ->> '$.decision.id' = ?",
      parameters: [documentId],
    });
    return draft ?? null;
  },
};
