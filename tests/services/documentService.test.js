import sharp from 'sharp';
import { getDocumentInput } from '../../src/domain/documents/documentSchema.js';
import { stageFile, stageRotatedPhoto } from '../../src/services/documentFileService.js';
import {
  createDocument,
  deleteDocument,
  getDocument,
  listDocuments,
  updateDocument,
} from '../../src/services/documentService.js';
import {
  addDocument,
  countStoredFiles,
  createPdfBytes,
  createPhotoBytes,
  DECISION_FIELDS,
  EVIDENCE_FIELDS,
  pickFile,
} from '../support/documentFixtures.js';
import { addTestCase, createContextWithCase } from '../support/testContext.js';

let fixture;
let context;
let caseId;

beforeEach(async () => {
  fixture = await createContextWithCase();
  ({ context, caseId } = fixture);
});

async function importFiles(...fileContents) {
  return getDocument(context, caseId, await addDocument(fixture, EVIDENCE_FIELDS, fileContents));
}

async function readImageMetadata({ filePath }) {
  return sharp(Buffer.from(await context.files.readBytes(filePath))).metadata();
}

async function importPhotoMetadata(options) {
  return readImageMetadata((await importFiles(await createPhotoBytes(options))).files[0]);
}

async function listTitles(filter) {
  return (await listDocuments(context, caseId, filter, 30)).map(({ title }) => title);
}

describe('import', () => {
  test('files keep their order and page counts', async () => {
    const { files } = await importFiles(
      await createPdfBytes({ pageCount: 3 }),
      await createPhotoBytes(),
    );

    expect(files).toMatchObject([
      { mimeType: 'application/pdf', pageCount: 3 },
      { mimeType: 'image/jpeg', pageCount: 1 },
    ]);
  });

  test('a small JPEG is re-encoded without EXIF', async () => {
    expect((await importPhotoMetadata()).exif).toBeUndefined();
  });

  test('a large sideways photo is stored upright at 2000 px', async () => {
    const metadata = await importPhotoMetadata({ width: 4000, height: 3000, orientation: 6 });

    expect(metadata).toMatchObject({ width: 1500, height: 2000 });
  });

  test.each(['png', 'webp', 'gif'])('a %s image is stored as a JPEG', async (format) => {
    expect((await importPhotoMetadata({ format })).format).toBe('jpeg');
  });

  test('a motion photo, with data after its end marker, is accepted', async () => {
    const bytes = new Uint8Array([...(await createPhotoBytes()), ...new Uint8Array(5000)]);

    expect((await importFiles(bytes)).files).toHaveLength(1);
  });

  test('the original is deleted', async () => {
    await importFiles(await createPhotoBytes());

    expect(await countStoredFiles(fixture)).toEqual({ saved: 1, temporary: 0 });
  });

  test.each([
    ['fileEmpty', async () => new Uint8Array(0)],
    ['fileUnsupported', async () => new Uint8Array(Buffer.from('PK a word processor file'))],
    ['fileTooLarge', async () => new Uint8Array(50 * 1024 * 1024 + 1)],
    ['fileTruncated', async () => (await createPhotoBytes()).subarray(0, -10)],
    ['fileTruncated', async () => (await createPhotoBytes({ format: 'png' })).subarray(0, -10)],
    ['imageUnreadable', async () => (await createPhotoBytes({ format: 'webp' })).subarray(0, 20)],
  ])('%s in the second file leaves no row and no file', async (code, createBytes) => {
    const result = importFiles(await createPdfBytes(), await createBytes());

    await expect(result).rejects.toMatchObject({ code });
    expect(await listTitles({})).toEqual([]);
    expect(await countStoredFiles(fixture)).toEqual({ saved: 0, temporary: 0 });
  });

  test('a failed transaction keeps only the staged file, for another attempt', async () => {
    const pickedFile = await pickFile(context, await createPdfBytes());
    const files = [await stageFile(context, pickedFile)];
    await context.files.deletePath(pickedFile.path);

    const result = createDocument(context, 'deleted-case', { ...EVIDENCE_FIELDS, files });

    await expect(result).rejects.toThrow(/FOREIGN KEY/);
    expect(await countStoredFiles({ context, caseId: 'deleted-case' })).toEqual({
      saved: 0,
      temporary: 1,
    });
  });

  test.each([
    ['title', { title: '  ' }],
    ['kind', { kind: null }],
    ['documentDate', { documentDate: '2028-01-12' }],
    ['decisionType', { kind: 'decision' }],
  ])('an invalid %s is reported on that field', async (fieldName, overrides) => {
    const error = await addDocument(fixture, { ...EVIDENCE_FIELDS, ...overrides }).catch(
      (rejection) => rejection,
    );

    expect(Object.keys(error.details.fieldErrors)).toEqual([fieldName]);
  });
});

describe('editing', () => {
  async function saveFiles(document, files) {
    await updateDocument(context, caseId, document.id, { ...getDocumentInput(document), files });
    return (await getDocument(context, caseId, document.id)).files;
  }

  test('files can be reordered', async () => {
    const document = await importFiles(await createPdfBytes(), await createPhotoBytes());
    const [first, second] = document.files;

    const files = await saveFiles(document, [second, first]);

    expect(files.map(({ id }) => id)).toEqual([second.id, first.id]);
  });

  test('a removed file is deleted from storage', async () => {
    const document = await importFiles(await createPdfBytes(), await createPhotoBytes());

    await saveFiles(document, document.files.slice(1));

    expect(await countStoredFiles(fixture)).toEqual({ saved: 1, temporary: 0 });
  });

  test('the last file cannot be removed', async () => {
    const document = await importFiles(await createPdfBytes());

    await expect(saveFiles(document, [])).rejects.toMatchObject({ code: 'validationFailed' });
  });

  test('a rotated photo has its width and height swapped', async () => {
    const document = await importFiles(await createPhotoBytes({ width: 60, height: 40 }));

    const [file] = await saveFiles(document, [await stageRotatedPhoto(context, document.files[0])]);

    expect(await readImageMetadata(file)).toMatchObject({ width: 40, height: 60 });
  });

  test('deleting a document deletes its files', async () => {
    await deleteDocument(context, caseId, await addDocument(fixture));

    expect(await countStoredFiles(fixture)).toEqual({ saved: 0, temporary: 0 });
  });

  test('a document cannot be deleted through another case', async () => {
    const documentId = await addDocument(fixture);
    const otherCase = await addTestCase(context, { nickname: 'Other' });

    await expect(deleteDocument(context, otherCase.id, documentId)).rejects.toMatchObject({
      code: 'recordNotFound',
    });
  });
});

describe('listing', () => {
  beforeEach(async () => {
    await addDocument(fixture, DECISION_FIELDS);
    await addDocument(fixture, { ...EVIDENCE_FIELDS, note: 'Attendance of 100%' });
  });

  test.each([
    ['no filter, newest first', {}, ['School letter', 'Annual review decision']],
    ['a kind', { kind: 'decision' }, ['Annual review decision']],
    ['words across title and note', { searchText: 'ATTENDANCE school' }, ['School letter']],
    ['a word typed with an accent', { searchText: 'SCHÔOL' }, ['School letter']],
    ['a literal percent sign', { searchText: '%' }, ['School letter']],
    ['a kind and text together', { kind: 'decision', searchText: 'school' }, []],
  ])('matches %s', async (description, filter, expectedTitles) => {
    expect(await listTitles(filter)).toEqual(expectedTitles);
  });
});
