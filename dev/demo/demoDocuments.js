import { documentFileRepository } from '../../src/database/repositories/documentFileRepository.js';
import { documentRepository } from '../../src/database/repositories/documentRepository.js';
import { addDaysToDay, formatLongDay } from '../../src/domain/dates.js';
import { calculateDeadline } from '../../src/domain/deadlines.js';
import { getCaseFilePath } from '../../src/domain/storagePaths.js';
import { createDemoRecord } from './createDemoRecord.js';
import { createTextPdf } from './createTextPdf.js';

const DOCUMENTS_PER_YEAR = [
  ['Annual review decision', 'decision'],
  ['Payment schedule', 'received'],
  ['School attendance letter', 'evidence'],
  ['Bank statement', 'evidence'],
  ['Request for information', 'received'],
  ['Holiday booking', 'evidence'],
  ['Statement of account', 'received'],
  ['Messages about half term', 'evidence'],
  ['Notes from mediation', 'other'],
  ['Contact agreement', 'evidence'],
];

function getDecisionFields(index, documentDate) {
  const openStage = {
    decisionStage: 'received',
    deadlineType: 'reconsideration',
    deadlineDate: calculateDeadline('reconsideration', documentDate),
  };
  return {
    decisionType: 'annualReview',
    ...(index === 0 ? openStage : { decisionStage: 'closed' }),
  };
}

export async function insertDemoDocuments(context, { caseRecord, today, yearCount }) {
  const documents = [];
  const documentFiles = [];
  for (let index = 0; index < yearCount * DOCUMENTS_PER_YEAR.length; index += 1) {
    const [title, kind] = DOCUMENTS_PER_YEAR[index % DOCUMENTS_PER_YEAR.length];
    const documentDate = addDaysToDay(today, -21 - Math.round(index * 36.5));
    const decisionFields = kind === 'decision' ? getDecisionFields(index, documentDate) : {};
    const document = createDemoRecord(context, documentDate, {
      title,
      kind,
      documentDate,
      ...decisionFields,
    });
    const bytes = await createTextPdf([
      title,
      formatLongDay(documentDate),
      'This is an invented document for the demo case.',
    ]);
    const filePath = getCaseFilePath(caseRecord.id, context.generateId(), 'pdf');
    await context.files.writeBytes(filePath, bytes);
    documents.push(document);
    documentFiles.push(
      createDemoRecord(context, documentDate, {
        documentId: document.id,
        sortIndex: 0,
        filePath,
        mimeType: 'application/pdf',
        sizeBytes: bytes.length,
        pageCount: 1,
      }),
    );
  }
  await context.database.write(async (connection) => {
    await documentRepository.insertRecords(connection, caseRecord.id, documents);
    await documentFileRepository.insertRecords(connection, caseRecord.id, documentFiles);
  });
}
