import { createCaseRepository } from '../createCaseRepository.js';

export const documentRepository = createCaseRepository({
  tableName: 'documents',
  columns: {
    title: 'text',
    kind: 'text',
    documentDate: 'text',
    note: 'text',
    decisionType: 'text',
    decisionStage: 'text',
    deadlineType: 'text',
    deadlineDate: 'text',
  },
  orderBy: 'documentDate',
});
