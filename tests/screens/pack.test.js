import { act, fireEvent, screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { documentFileRepository } from '../../src/database/repositories/documentFileRepository.js';
import { getDocument } from '../../src/services/documentService.js';
import { savePackDraft } from '../../src/services/packDraftService.js';
import { getPackOverview } from '../../src/services/packService.js';
import { updateSettings } from '../../src/services/settingsService.js';
import { createLetterContext } from '../support/letterFixtures.js';
import {
  addCallItem,
  addDocumentItem,
  buildTestPack,
  createTestDraft,
} from '../support/packFixtures.js';
import {
  fillField,
  flushUpdates,
  openTabs,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

const CALLS = { type: 'calls' };

async function openPackSection(context) {
  const app = await renderApp(context);
  await openTabs('Case', 'Pack');
  return app;
}

async function openDraft({ context, caseId }, fields) {
  await savePackDraft(context, caseId, createTestDraft({ stepNumber: 3, ...fields }));
  await openPackSection(context);
  await pressButton('Continue');
}

async function addDocumentWithFile(fixture, title) {
  const itemRef = await addDocumentItem(fixture, title);
  const { files } = await getDocument(fixture.context, fixture.caseId, itemRef.id);
  return { itemRef, file: files[0] };
}

async function openDraftOfSize(megabyteCount) {
  const fixture = await createLetterContext();
  const { itemRef, file } = await addDocumentWithFile(fixture, 'Scan');
  await fixture.context.database.write((connection) =>
    documentFileRepository.updateRecord(connection, fixture.caseId, file.id, {
      sizeBytes: megabyteCount * 1024 * 1024,
    }),
  );
  await openDraft(fixture, { itemRefs: [itemRef] });
}

test('the four steps end by opening the share sheet', async () => {
  const fixture = await createLetterContext();
  await addCallItem(fixture, 'No call-back.');
  await openPackSection(fixture.context);

  await pressButton('Start a pack');
  await pressControl('radio', /^Make a complaint/);
  await pressButton('Choose what goes in');
  await pressButton('Check the index');
  await pressButton('Make the PDF');
  await screen.findByText('Your pack is ready');
  await flushUpdates();

  expect(fixture.context.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('a pack that finishes behind the lock does not open the share sheet', async () => {
  const fixture = await createLetterContext();
  const { context } = fixture;
  await updateSettings(context, { lockEnabled: true, autoLockSeconds: 0 });
  const { printToPdf } = context.printer;
  context.printer = {
    async printToPdf(html) {
      context.biometrics.setPromptOutcome('cancelled');
      context.appState.setState('background');
      context.appState.setState('active');
      return printToPdf(html);
    },
  };
  await openDraft(fixture, { itemRefs: [CALLS] });

  await pressButton('Make the PDF');
  await screen.findByText('Your pack is ready', { includeHiddenElements: true });
  await flushUpdates();

  expect(context.sharing.sharedFiles).toEqual([]);
});

test('Done leaves the builder for the past packs', async () => {
  await openDraft(await createLetterContext(), { itemRefs: [CALLS] });
  await pressButton('Make the PDF');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^Records pack/ })).toBeOnTheScreen();
});

test('without contact details in the profile, the index says that the text is unchecked', async () => {
  await openDraft(await createContextWithCase(), { itemRefs: [CALLS] });

  expect(await screen.findByText(/check your statement and notes/)).toBeOnTheScreen();
});

test('the first step asks for a purpose', async () => {
  await openPackSection((await createLetterContext()).context);

  await pressButton('Start a pack');
  await pressButton('Choose what goes in');

  expect(screen.getByText('Choose what the pack is for.')).toBeOnTheScreen();
});

test('the statement survives a restart', async () => {
  const { context } = await createLetterContext();
  const app = await openPackSection(context);
  await pressButton('Start a pack');
  await pressControl('radio', /^Show shared care/);
  await fillField('Your statement', 'Half a sen');

  await act(async () => context.appState.setState('background'));
  await flushUpdates();
  app.unmount();
  context.appState.setState('active');
  await openPackSection(context);
  await pressButton('Continue');

  expect(await screen.findByLabelText('Your statement')).toHaveDisplayValue('Half a sen');
});

test('a picked record joins the index', async () => {
  const fixture = await createLetterContext();
  await addDocumentItem(fixture, 'School letter');
  await openDraft(fixture, { stepNumber: 2 });

  await pressButton(/^Documents,/);
  await pressControl('checkbox', /^School letter/);
  await pressButton('Done');
  await pressButton('Check the index');

  expect(await screen.findByRole('button', { name: /^School letter, .*, A1$/ })).toBeOnTheScreen();
});

test('moving an item changes its reference', async () => {
  const fixture = await createLetterContext();
  await openDraft(fixture, { itemRefs: [CALLS, await addDocumentItem(fixture, 'Scan')] });

  await pressButton('Reorder');
  await pressButton('Move B1, Scan, up');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^Scan, .*, A1$/ })).toBeOnTheScreen();
});

test('an item that is left out leaves the index before the preview has reloaded', async () => {
  const fixture = await createLetterContext();
  await openDraft(fixture, { itemRefs: [CALLS, await addDocumentItem(fixture, 'Scan')] });
  await pressButton(/^Scan, /);

  fireEvent.press(screen.getByRole('button', { name: 'Leave out of this pack' }));
  const rowBeforeReload = screen.queryByText('Scan', { includeHiddenElements: true });
  await flushUpdates();

  expect(rowBeforeReload).toBeNull();
});

test("Android's back button returns to the previous step", async () => {
  const fixture = await createLetterContext();
  await openDraft(fixture, { itemRefs: [CALLS] });
  await screen.findByText('Step 3 of 4');

  await act(async () => fixture.context.backButton.pressButton());

  expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
});

test('a postcode in the statement needs consent before the PDF is made', async () => {
  const fixture = await createLetterContext();
  await openDraft(fixture, { statement: 'I live at ZZ1 2ZZ.', itemRefs: [CALLS] });

  await pressButton('Make the PDF');
  await pressButton('Go back');

  expect(screen.getByText('Your statement contains your postcode.')).toBeOnTheScreen();
  expect(fixture.context.printer.printedHtml).toEqual([]);
});

test('a pack above 50 MB shows a warning', async () => {
  await openDraftOfSize(51);

  expect(await screen.findByText('This is a large pack')).toBeOnTheScreen();
});

test('a pack above 100 MB cannot be made, and the limit is named', async () => {
  await openDraftOfSize(101);

  expect(await screen.findByText(/the limit is 100 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make the PDF' })).toBeDisabled();
});

test('Cancel returns to the index', async () => {
  const fixture = await createLetterContext();
  fixture.context.printer = { printToPdf: () => new Promise(() => {}) };
  await openDraft(fixture, { itemRefs: [CALLS] });

  await pressButton('Make the PDF');
  await pressButton('Cancel');

  expect(
    await screen.findByRole('button', { name: /^Calls to the service, .*, A$/ }),
  ).toBeOnTheScreen();
});

test('after a failure the pack can be made without the item that caused it', async () => {
  const fixture = await createLetterContext();
  const { itemRef, file } = await addDocumentWithFile(fixture, 'Lost scan');
  await fixture.context.files.deletePath(file.filePath);
  await openDraft(fixture, { itemRefs: [CALLS, itemRef] });

  await pressButton('Make the PDF');
  await pressButton('Make it without that item');
  await screen.findByText('Your pack is ready');

  const { packs } = await getPackOverview(fixture.context, fixture.caseId, 30);
  expect(packs).toMatchObject([{ itemRefs: [CALLS] }]);
});

test('a past pack can be deleted', async () => {
  const fixture = await createLetterContext();
  await buildTestPack(fixture, { itemRefs: [CALLS] });
  await openPackSection(fixture.context);

  await pressButton(/^Records pack/);
  await pressButton('More');
  await pressButton('Delete pack');
  await pressButton('Delete');

  expect(await screen.findByText('Your evidence in one PDF')).toBeOnTheScreen();
});

test('a past pack can be read with an expired plan', async () => {
  const fixture = await createLetterContext();
  const pack = await buildTestPack(fixture, { itemRefs: [CALLS] });
  await setPlanState(fixture.context, 'expired');
  await openPackSection(fixture.context);

  await pressButton(/^Records pack/);

  expect(await screen.findByTestId(pack.filePath)).toBeOnTheScreen();
});
