import { createCaseRepository } from '../createCaseRepository.js';
import { createSearchCondition } from '../createSearchCondition.js';

const repository = createCaseRepository({
  tableName: 'documents',
  columns: {
    title: 'text',
    kind: 'text',
    documentDate: 'text',
    note: 'text',
    decisionType: 'text',
    decisionStage: 'text',
    noticeDate: 'text',
    deadlineType: 'text',
    deadlineDate: 'text',
    hasDeadlineReminders: 'boolean',
  },
  orderBy: 'documentDate',
});

/** Resolves to undefined when the case has no such document. */
async function findDocument(connection, caseId, documentId) {
  const [document] = await repository.listRecords(connection, caseId, {
    where: 'id = ?',
    parameters: [documentId ?? null],
  });
  return document;
}

/** Newest first. Every word of `searchText` must occur in the title or the note. */
function searchDocuments(connection, caseId, { kind = null, searchText = '' }, limit) {
  const search = createSearchCondition(['title', 'note'], searchText);
  return repository.listRecords(connection, caseId, {
    where: `(? IS NULL OR kind = ?) AND ${search.where}`,
    parameters: [kind, kind, ...search.parameters],
    order: 'documentDate DESC, createdAt DESC',
    limit,
  });
}

function listByDeadline(connection, caseId, fromDay) {
  return repository.listRecords(connection, caseId, {
    where: 'deadlineDate >= ?',
    parameters: [fromDay],
    order: 'deadlineDate',
  });
}

export const documentRepository = { ...repository, findDocument, searchDocuments, listByDeadline };
