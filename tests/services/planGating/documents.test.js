import { getDocumentInput } from '../../../src/domain/documents/documentSchema.js';
import { updateDecisionStage } from '../../../src/services/decisionService.js';
import { stageFile } from '../../../src/services/documentFileService.js';
import {
  createDocument,
  deleteDocument,
  getDocument,
  updateDocument,
} from '../../../src/services/documentService.js';
import { describePlanGating } from '../../support/describePlanGating.js';
import {
  addDocument,
  createPdfBytes,
  DECISION_FIELDS,
  EVIDENCE_FIELDS,
  pickFile,
} from '../../support/documentFixtures.js';

describePlanGating('importDocument', (fixture) => () => addDocument(fixture));

describePlanGating('createDocument', async ({ context, caseId }) => {
  const files = [await stageFile(context, await pickFile(context, await createPdfBytes()))];
  return () => createDocument(context, caseId, { ...EVIDENCE_FIELDS, files });
});

describePlanGating('updateDocument', async ({ context, caseId }) => {
  const document = await getDocument(context, caseId, await addDocument({ context, caseId }));
  return () => updateDocument(context, caseId, document.id, getDocumentInput(document));
});

describePlanGating('deleteDocument', async ({ context, caseId }) => {
  const documentId = await addDocument({ context, caseId });
  return () => deleteDocument(context, caseId, documentId);
});

describePlanGating('updateDecisionStage', async ({ context, caseId }) => {
  const documentId = await addDocument({ context, caseId }, DECISION_FIELDS);
  return () => updateDecisionStage(context, caseId, documentId, { decisionStage: 'closed' });
});
