import { createCaseRepository } from '../createCaseRepository.js';

const repository = createCaseRepository({
  tableName: 'packDrafts',
  columns: { draft: 'json' },
  orderBy: 'createdAt',
});

/** A case has at most one draft. */
export const packDraftRepository = {
  ...repository,

  async deleteDraft(connection, caseId) {
    await connection.run('DELETE FROM packDrafts WHERE caseId = ?', [caseId]);
  },
};
