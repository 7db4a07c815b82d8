import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { storePickedFile } from '../../dev/standIns/storePickedFile.js';
import { reminderRepository } from '../../src/database/repositories/reminderRepository.js';
import { getCaseDirectory, TEMPORARY_DIRECTORY } from '../../src/domain/storagePaths.js';
import { importDocument } from '../../src/services/documentService.js';

export const EVIDENCE_FIELDS = {
  title: 'School letter',
  kind: 'evidence',
  documentDate: '2027-01-05',
};

/** Its reconsideration deadline is 3 February 2027. */
export const DECISION_FIELDS = {
  kind: 'decision',
  decisionType: 'annualReview',
  documentDate: '2027-01-04',
};

/** `customize(pdf)` may change the document before it is saved. */
export async function createPdfBytes({ pageCount = 1, customize, saveOptions } = {}) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) {
    pdf.addPage().drawText(`Text of page ${index + 1}`);
  }
  await customize?.(pdf);
  return pdf.save({ useObjectStreams: false, addDefaultPage: false, ...saveOptions });
}

export function createProtectedPdfBytes(userPassword) {
  return createPdfBytes({ customize: (pdf) => pdf.encrypt({ userPassword, ownerPassword: 'x' }) });
}

/** The photo's EXIF holds a location and the text "Home address". */
export async function createPhotoBytes({
  width = 60,
  height = 40,
  orientation = 1,
  format = 'jpeg',
} = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { ImageDescription: 'Home address' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    });
  return new Uint8Array(await image.toFormat(format).toBuffer());
}

export function pickFile(context, bytes) {
  return storePickedFile(context.files, { name: 'letter', bytes });
}

/** Imports `fileContents` (a one-page PDF by default) as a document, and resolves to its ID. */
export async function addDocument({ context, caseId }, fields = EVIDENCE_FIELDS, fileContents) {
  const pickedFiles = await Promise.all(
    (fileContents ?? [await createPdfBytes()]).map((bytes) => pickFile(context, bytes)),
  );
  return importDocument(context, caseId, fields, pickedFiles);
}

export async function countStoredFiles({ context, caseId }) {
  return {
    saved: (await context.files.listNames(getCaseDirectory(caseId))).length,
    temporary: (await context.files.listNames(TEMPORARY_DIRECTORY)).length,
  };
}

export function listStoredReminders({ context, caseId }) {
  return context.database.read((connection) => reminderRepository.listRecords(connection, caseId));
}
