import { createCaseRepository } from '../createCaseRepository.js';

export const documentFileRepository = createCaseRepository({
  tableName: 'documentFiles',
  columns: {
    documentId: 'text',
    sortIndex: 'integer',
    filePath: 'text',
    mimeType: 'text',
    sizeBytes: 'integer',
    pageCount: 'integer',
  },
  orderBy: 'sortIndex',
});
