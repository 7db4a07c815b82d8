import { getErrorMessage } from '../../src/content/errorMessages/index.js';
import { getCaseDirectory, TEMPORARY_DIRECTORY } from '../../src/domain/storagePaths.js';
import { deleteDocument, getDocument } from '../../src/services/documentService.js';
import { startLetter } from '../../src/services/letterDraftService.js';
import { getPackDraft, savePackDraft } from '../../src/services/packDraftService.js';
import {
  getPackChoices,
  getPackPreview,
  listPackCandidates,
} from '../../src/services/packSelectionService.js';
import {
  copyPackToDraft,
  deletePack,
  getPack,
  getPackOverview,
  sharePack,
} from '../../src/services/packService.js';
import { addCompleteDraft, createLetterContext } from '../support/letterFixtures.js';
import { logConsecutiveNights, saveChoices } from '../support/nightFixtures.js';
import {
  addCallItem,
  addDocumentItem,
  addPaymentItem,
  buildTestPack,
  createTestDraft,
} from '../support/packFixtures.js';
import { addTestCase, createContextWithCase } from '../support/testContext.js';

const CALLS = { type: 'calls' };

async function listStoredFiles({ context, caseId }) {
  return [
    ...(await context.files.listNames(getCaseDirectory(caseId))),
    ...(await context.files.listNames(TEMPORARY_DIRECTORY)),
  ];
}

describe('suggestions', () => {
  test('a shared-care pack suggests the nights and the evidence from the period', async () => {
    const fixture = await createContextWithCase();
    await logConsecutiveNights(fixture, '2027-01-08', 2);
    await addPaymentItem(fixture, '2026-12-01');
    await addDocumentItem(fixture, 'Older evidence', { documentDate: '2025-01-01' });
    await addDocumentItem(fixture, 'Private paper', { kind: 'other' });
    const evidence = await addDocumentItem(fixture, 'Evidence');
    const draft = createTestDraft({ purpose: 'sharedCare' });

    const choices = await getPackChoices(fixture.context, fixture.caseId, draft);

    expect(choices.suggestedItemRefs).toEqual([{ type: 'nights' }, evidence]);
  });

  test('a case without records has no suggestions', async () => {
    const { context, caseId } = await createContextWithCase();

    const choices = await getPackChoices(context, caseId, createTestDraft({ purpose: 'appeal' }));

    expect(choices.suggestedItemRefs).toEqual([]);
  });

  test('a document from before the period can still be picked', async () => {
    const fixture = await createContextWithCase();
    const older = await addDocumentItem(fixture, 'Agreement', { documentDate: '2020-01-01' });
    const { context, caseId } = fixture;

    const candidates = await listPackCandidates(context, caseId, 'document', createTestDraft(), 30);

    expect(candidates.allItemRefs).toEqual([older]);
  });
});

describe('the preview', () => {
  test('names each selected text that holds a contact detail', async () => {
    const fixture = await createLetterContext();
    await saveChoices(fixture, { fromDay: '2027-01-09', choices: ['missed'], note: 'At ZZ1 2ZZ' });
    await addCallItem(fixture, 'Gave them 14 Sample Street');
    await addPaymentItem(fixture, '2026-12-01', [], 'Not selected: ZZ1 2ZZ');
    const letter = await addCompleteDraft(fixture, 'complaint', { remedy: 'Write to ZZ1 2ZZ' });
    const itemRefs = [{ type: 'nights' }, CALLS, { type: 'letter', id: letter.id }];
    const draft = createTestDraft({ statement: 'zz12zz', itemRefs });

    const { contactMatches } = await getPackPreview(fixture.context, fixture.caseId, draft);

    expect(contactMatches.map(({ source }) => source)).toEqual([
      'Your statement',
      'Your note for the night of 9 Jan 2027',
      'The call on 8 Jan 2027',
      expect.stringMatching(/^The letter/),
    ]);
  });
});

describe('the draft', () => {
  test('is returned as it was saved', async () => {
    const { context, caseId } = await createContextWithCase();
    const draft = createTestDraft({ stepNumber: 2, statement: 'Half a sen', itemRefs: [CALLS] });

    await savePackDraft(context, caseId, draft);

    expect(await getPackDraft(context, caseId)).toEqual(draft);
  });

  test('belongs to one case', async () => {
    const { context, caseId } = await createContextWithCase();
    await savePackDraft(context, caseId, createTestDraft());

    expect(await getPackDraft(context, (await addTestCase(context)).id)).toBeNull();
  });

  test('drops a record that has been deleted', async () => {
    const fixture = await createContextWithCase();
    const { context, caseId } = fixture;
    const document = await addDocumentItem(fixture, 'Paper');
    await savePackDraft(context, caseId, createTestDraft({ itemRefs: [CALLS, document] }));

    await deleteDocument(context, caseId, document.id);

    expect((await getPackDraft(context, caseId)).itemRefs).toEqual([CALLS]);
  });

  test('is replaced by the finished pack', async () => {
    const fixture = await createContextWithCase();
    await savePackDraft(fixture.context, fixture.caseId, createTestDraft());

    const pack = await buildTestPack(fixture, { itemRefs: [CALLS] });

    expect(await getPackOverview(fixture.context, fixture.caseId, 30)).toMatchObject({
      draft: null,
      packs: [pack],
    });
  });
});

describe('a refused build', () => {
  test.each([
    ['no items', { itemRefs: [] }, 'itemRefs'],
    ['a reversed period', { rangeFrom: '2026-12-02', rangeTo: '2026-12-01' }, 'rangeTo'],
    ['a period that ends in the future', { rangeTo: '2027-01-12' }, 'rangeTo'],
    ['a statement of 50,001 characters', { statement: 'x'.repeat(50_001) }, 'statement'],
  ])('of %s names the field', async (description, fields, fieldName) => {
    const building = buildTestPack(await createContextWithCase(), { itemRefs: [CALLS], ...fields });

    await expect(building).rejects.toHaveProperty(`details.fieldErrors.${fieldName}`);
  });

  test('names a letter with missing details', async () => {
    const fixture = await createLetterContext();
    const id = await startLetter(fixture.context, fixture.caseId, { templateKey: 'complaint' });

    await expect(
      buildTestPack(fixture, { itemRefs: [{ type: 'letter', id }] }),
    ).rejects.toMatchObject({ code: 'packLetterIncomplete', details: { reference: 'A1' } });
  });
});

describe('a build that meets a damaged file', () => {
  async function failBuild() {
    const fixture = await createContextWithCase();
    const { context, caseId } = fixture;
    const itemRefs = [
      await addDocumentItem(fixture, 'Good'),
      await addDocumentItem(fixture, 'Bad'),
    ];
    const [{ filePath }] = (await getDocument(context, caseId, itemRefs[1].id)).files;
    await context.files.writeBytes(filePath, new Uint8Array(10));
    await savePackDraft(context, caseId, createTestDraft({ itemRefs }));
    const filesBefore = await listStoredFiles(fixture);
    const error = await buildTestPack(fixture, { itemRefs }).catch((reason) => reason);
    return { fixture, itemRefs, filesBefore, error };
  }

  test('names the item', async () => {
    expect(getErrorMessage((await failBuild()).error)).toContain('item A2, “Bad”');
  });

  test('keeps the selection', async () => {
    const { fixture, itemRefs } = await failBuild();

    expect((await getPackDraft(fixture.context, fixture.caseId)).itemRefs).toEqual(itemRefs);
  });

  test('leaves no file behind', async () => {
    const { fixture, filesBefore } = await failBuild();

    expect(await listStoredFiles(fixture)).toEqual(filesBefore);
  });
});

test('a print failure names the record that caused it, even in a shared print job', async () => {
  const fixture = await createContextWithCase();
  const { printToPdf } = fixture.context.printer;
  fixture.context.printer = {
    printToPdf: (html) =>
      html.includes('Unprintable') ? Promise.reject(new Error('Print failed')) : printToPdf(html),
  };
  const itemRefs = [await addCallItem(fixture, 'Fine'), await addCallItem(fixture, 'Unprintable')];

  await expect(buildTestPack(fixture, { itemRefs })).rejects.toMatchObject({
    code: 'packPrintFailed',
    details: { reference: 'A2' },
  });
});

test('cancelling during a print job ends the build at once and leaves no file', async () => {
  const fixture = await createContextWithCase();
  const controller = new AbortController();
  fixture.context.printer = { printToPdf: () => new Promise(() => controller.abort()) };

  const building = buildTestPack(fixture, { itemRefs: [CALLS] }, { signal: controller.signal });

  await expect(building).rejects.toMatchObject({ code: 'packCancelled' });
  expect(await listStoredFiles(fixture)).toEqual([]);
});

test('progress rises with each attached file', async () => {
  const fixture = await createContextWithCase();
  const itemRefs = [await addDocumentItem(fixture, 'One'), await addDocumentItem(fixture, 'Two')];
  const reports = [];

  await buildTestPack(fixture, { itemRefs }, { onProgress: (report) => reports.push(report) });

  const [first, second] = reports.filter(({ stage }) => stage === 'attachments');
  expect(second.fraction).toBeGreaterThan(first.fraction);
});

describe('a past pack', () => {
  async function createPastPack() {
    const fixture = await createContextWithCase();
    const fields = { statement: 'Words', itemRefs: [CALLS], includesContactDetails: true };
    return { ...fixture, pack: await buildTestPack(fixture, fields) };
  }

  test('is shared under a name made of its purpose and date', async () => {
    const { context, caseId, pack } = await createPastPack();

    await sharePack(context, caseId, pack.id);

    expect(context.sharing.sharedFiles).toMatchObject([
      {
        path: expect.stringMatching(/\/Child maintenance records 11 Jan 2027\.pdf$/),
        sizeBytes: pack.sizeBytes,
      },
    ]);
  });

  test('is deleted with its file', async () => {
    const { pack, ...fixture } = await createPastPack();

    await deletePack(fixture.context, fixture.caseId, pack.id);

    expect(await listStoredFiles(fixture)).toEqual([]);
  });

  test('starts a new version with its choices, but with contact details off', async () => {
    const { context, caseId, pack } = await createPastPack();

    await copyPackToDraft(context, caseId, pack.id);

    expect(await getPackDraft(context, caseId)).toMatchObject({
      statement: 'Words',
      itemRefs: [CALLS],
      includesContactDetails: false,
    });
  });

  test('cannot be opened from another case', async () => {
    const { context, pack } = await createPastPack();
    const otherCase = await addTestCase(context);

    await expect(getPack(context, otherCase.id, pack.id)).rejects.toMatchObject({
      code: 'recordNotFound',
    });
  });
});
