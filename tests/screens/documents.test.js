import { screen, waitFor } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { listDocuments } from '../../src/services/documentService.js';
import {
  addDocument,
  countStoredFiles,
  createPdfBytes,
  createPhotoBytes,
  createProtectedPdfBytes,
  DECISION_FIELDS,
  EVIDENCE_FIELDS,
} from '../support/documentFixtures.js';
import {
  fillField,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

let fixture;
let context;

beforeEach(async () => {
  fixture = await createContextWithCase();
  ({ context } = fixture);
});

async function openDocuments() {
  await renderApp(context);
  await openTabs('Case', 'Documents');
}

async function chooseSource(sourceName) {
  await openDocuments();
  await pressButton('Add a document');
  await pressButton(new RegExp(`^${sourceName}`));
}

function chooseFile(bytes) {
  context.filePicker.queueSelection([{ name: 'letter.pdf', bytes }]);
  return chooseSource('Choose files');
}

async function takePhotos(photoCount) {
  await chooseSource('Take photos');
  for (let pageNumber = 1; pageNumber <= photoCount; pageNumber += 1) {
    await pressButton('Take photo');
    await screen.findByRole('heading', { name: `Page ${pageNumber + 1}` });
  }
}

async function fillDecision(letterDate) {
  await screen.findByRole('button', { name: 'Add pages' });
  await pressControl('radio', 'Decision');
  await pressControl('radio', 'Annual review');
  await pickDate('Date on the document', letterDate);
}

async function openDecision(overrides) {
  await addDocument(fixture, { ...DECISION_FIELDS, ...overrides });
  await openDocuments();
  await pressButton(/^Annual review decision, .*Decision$/);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function expectNoTemporaryFiles() {
  return waitFor(async () => expect((await countStoredFiles(fixture)).temporary).toBe(0));
}

describe('camera', () => {
  test('two photographed pages become one decision with a deadline and a reminder', async () => {
    await takePhotos(2);
    await pressButton('Done');
    await fillDecision('2027-01-04');
    await pressButton('Save');

    await expectText('Annual review · Mon 4 Jan 2027 · 2 photos');
    await expectText('By Wed 3 Feb 2027');
    await expectText('Wed 27 Jan 2027, 09:00');
  });

  test('a refused permission leads to Settings', async () => {
    context.camera.willGrantPermission = false;
    await chooseSource('Take photos');

    await pressButton('Open phone settings');

    expect(context.linking.openedUrls).toEqual(['app-settings:']);
  });

  test('a camera that fails to start says so', async () => {
    context.camera.isAvailable = false;

    await chooseSource('Take photos');

    await expectText("The camera didn't start");
  });

  test('retaking deletes the last photo', async () => {
    await takePhotos(1);

    await pressButton('Retake the last page');

    await expectNoTemporaryFiles();
  });

  test('closing the camera asks, then deletes its photos', async () => {
    await takePhotos(1);

    await pressButton('Close the camera');
    await pressButton('Discard');

    await expectNoTemporaryFiles();
  });
});

describe('adding files', () => {
  test('the original photo is deleted before the form is saved', async () => {
    context.photoPicker.queueSelection([{ name: 'a.jpg', bytes: await createPhotoBytes() }]);

    await chooseSource('Choose photos');
    await screen.findByRole('button', { name: 'Add pages' });

    expect(await context.files.listNames('temporary')).toEqual([expect.stringMatching(/\.jpg$/)]);
  });

  test('a truncated file is refused with its cause', async () => {
    await chooseFile((await createPdfBytes()).subarray(0, 300));

    await expectText(/^The end of this file is missing/);
  });

  test('a wrong password can be corrected', async () => {
    await chooseFile(await createProtectedPdfBytes('secret'));

    await fillField('Password', 'wrong');
    await pressButton('Open PDF');
    await expectText(/^That password didn't open it/);
    await fillField('Password', 'secret');
    await pressButton('Open PDF');

    expect(await screen.findByRole('button', { name: 'PDF, Page 1' })).toBeOnTheScreen();
  });

  test('closing the password prompt deletes the file', async () => {
    await chooseFile(await createProtectedPdfBytes('secret'));

    await pressButton('Close');

    await expectNoTemporaryFiles();
  });

  test('discarding the form deletes its files', async () => {
    await chooseFile(await createPdfBytes());
    await screen.findByRole('button', { name: 'Add pages' });

    await pressButton('Back');
    await pressButton('Discard');

    await expectNoTemporaryFiles();
  });
});

describe('decisions', () => {
  test('a letter dated in the future gets a warning', async () => {
    await chooseFile(await createPdfBytes());

    await fillDecision('2027-01-20');

    await expectText('That date is in the future');
  });

  test('the deadline can be set to the date on the letter', async () => {
    await chooseFile(await createPdfBytes());
    await fillDecision('2027-01-04');

    await pickDate('Deadline', '2027-01-29');
    await pressButton('Save');

    await expectText('By Fri 29 Jan 2027');
  });

  test('a passed deadline leads to the guidance on late requests', async () => {
    await openDecision({ documentDate: '2026-11-20' });

    await pressButton("What to do if you're late");

    expect(await screen.findByRole('heading', { name: /^I missed the 30 days/ })).toBeOnTheScreen();
  });

  test('receiving the notice shows the appeal deadline', async () => {
    await openDecision({ customDeadlineDate: '2027-01-29' });

    await pressButton('Update stage');
    await pressControl('radio', 'Notice received');
    await pickDate('Date on the notice', '2027-01-10');
    await pressButton('Save');

    await expectText('By Wed 10 Feb 2027');
  });

  test('changing a decision to a complaint response changes its deadline', async () => {
    await openDecision();

    await pressButton('Edit document');
    await pressControl('radio', 'Final complaint response');
    await pressButton('Save');

    await expectText('By Sun 4 Jul 2027');
  });

  test('declined reminders can be turned on later', async () => {
    await openDecision({ hasDeadlineReminders: false });

    await pressButton('Turn on reminders');

    await expectText('Wed 27 Jan 2027, 09:00');
  });

  test('denied notifications are explained beside the reminder', async () => {
    context.notifier.setPermission('denied');

    await openDecision();

    await expectText('Notifications are off');
  });
});

describe('saved documents', () => {
  async function openEvidence() {
    await addDocument(fixture, EVIDENCE_FIELDS, [await createPhotoBytes(), await createPdfBytes()]);
    await openDocuments();
    await pressButton(/^School letter/);
  }

  test('a type filter hides the other documents', async () => {
    await addDocument(fixture);
    await openDocuments();

    await pressControl('radio', 'Decisions');

    await expectText('No documents match');
  });

  test('a moved page keeps its new position', async () => {
    await openEvidence();

    await pressButton('Edit document');
    await pressButton('PDF, Page 2');
    await pressButton('Move earlier');
    await pressButton('Close');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit document' });
    expect(await screen.findByRole('button', { name: 'PDF, Page 1' })).toBeOnTheScreen();
  });

  test('the viewer leaves no temporary copy of a photo', async () => {
    await openEvidence();
    await pressButton('Photo, Page 1');
    await screen.findByRole('document', { name: 'Page 1 of 2' });

    await pressButton('Next');

    await expectNoTemporaryFiles();
  });

  test('deleting asks first, then returns to the list', async () => {
    await openEvidence();

    await pressButton('Delete document');
    await pressButton('Delete');

    await expectText('No documents yet');
    expect(await listDocuments(context, fixture.caseId, {}, 1)).toEqual([]);
  });

  test('an expired plan can still read a document', async () => {
    await addDocument(fixture);
    await setPlanState(context, 'expired');
    await openDocuments();

    await pressButton(/^School letter/);
    await pressButton('Read the PDF');

    expect(await screen.findByRole('document', { name: 'Page 1 of 1' })).toBeOnTheScreen();
  });
});
