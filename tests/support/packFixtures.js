import { PDFDocument } from '@cantoo/pdf-lib';
import { createTextPdf } from '../../dev/demo/createTextPdf.js';
import { storePickedFile } from '../../dev/standIns/storePickedFile.js';
import { paymentRepository } from '../../src/database/repositories/paymentRepository.js';
import { receiptRepository } from '../../src/database/repositories/receiptRepository.js';
import { toTimestamp } from '../../src/domain/dates.js';
import { createEmptyDraft } from '../../src/domain/pack/packSchemas.js';
import { createCall } from '../../src/services/callService.js';
import { importDocument } from '../../src/services/documentService.js';
import { buildPack } from '../../src/services/packBuildService.js';
import { createRecord } from '../../src/services/recordStamps.js';
import { TEST_TODAY } from './testContext.js';

// A "fixture" is the `{ context, caseId }` of `createContextWithCase`. The `add...Item` functions
// return the new record's item reference.

export function createTestDraft(fields) {
  return { ...createEmptyDraft(TEST_TODAY), purpose: 'general', ...fields };
}

export function buildTestPack({ context, caseId }, fields, options) {
  return buildPack(context, caseId, createTestDraft(fields), options);
}

export async function addDocumentItem({ context, caseId }, title, options = {}) {
  const {
    bytes = await createTextPdf([`Content of ${title}`]),
    name = 'scan',
    ...fields
  } = options;
  const pickedFile = await storePickedFile(context.files, { name, bytes });
  const documentFields = { title, kind: 'evidence', documentDate: '2026-12-01', ...fields };
  return {
    type: 'document',
    id: await importDocument(context, caseId, documentFields, [pickedFile]),
  };
}

export async function addCallItem({ context, caseId }, summary, day = '2027-01-08') {
  const at = toTimestamp(day, '09:30');
  return { type: 'call', id: await createCall(context, caseId, { at, summary }) };
}

/** Adds £400.00 due on `dueDate`, with `[date, amountPence, entrySource]` receipts. */
export async function addPaymentItem({ context, caseId }, dueDate, receipts = [], note = null) {
  const fields = { kind: 'regular', dueDate, amountDuePence: 40_000, method: 'direct', note };
  const payment = createRecord(context, fields);
  const receiptRecords = receipts.map(([date, amountPence, entrySource = 'manual']) =>
    createRecord(context, { paymentId: payment.id, date, amountPence, entrySource }),
  );
  await context.database.write(async (connection) => {
    await paymentRepository.insertRecords(connection, caseId, [payment]);
    await receiptRepository.insertRecords(connection, caseId, receiptRecords);
  });
  return { type: 'payment', id: payment.id };
}

/** Returns the bytes of a one-page PDF, after `editPage(page)`. */
export async function createEditedPdf(editPage) {
  const pdf = await PDFDocument.load(await createTextPdf(['Attached text']));
  editPage(pdf.getPage(0));
  return pdf.save();
}
