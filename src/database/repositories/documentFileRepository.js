import { createCaseRepository } from '../createCaseRepository.js';

const repository = createCaseRepository({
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

function listForDocuments(connection, caseId, documentIds) {
  return repository.listRecords(connection, caseId, {
    where: 'documentId IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(documentIds)],
  });
}

export const documentFileRepository = { ...repository, listForDocuments };
