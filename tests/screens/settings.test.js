import { screen } from '@testing-library/react-native';
import { loadAppState } from '../../src/services/settingsService.js';
import { insertNights, insertPayment } from '../support/caseRecords.js';
import { fillField, openTabs, pressButton, pressControl, renderApp } from '../support/renderApp.js';
import { addTestCase, createContextWithCase } from '../support/testContext.js';

async function openSettingsRow(context, title) {
  await renderApp(context);
  await openTabs('Settings');
  await pressButton(new RegExp(`^${title},`));
}

async function openCaseAction(context, nickname, actionTitle) {
  await openSettingsRow(context, 'Cases');
  await pressButton(new RegExp(`^${nickname},`));
  await pressButton(new RegExp(`^${actionTitle}`));
}

async function createContextWithTwoCases() {
  const { context } = await createContextWithCase();
  await addTestCase(context, { nickname: 'Second case' });
  return context;
}

/** Leo, the second child, has two nights. */
async function openEditorWithoutLeo() {
  const { context, caseRecord } = await createContextWithCase({
    caseFields: { children: [{ name: 'Ava' }, { name: 'Leo' }] },
  });
  await insertNights(context, caseRecord.children[1], ['2027-01-01', '2027-01-02']);
  await openCaseAction(context, 'Main case', 'Edit details');
  await pressButton('Remove child 2');
}

describe('Settings', () => {
  test.each([
    'Your details',
    'Cases',
    'Subscription',
    'App lock',
    'Notifications',
    'Back up',
    'Restore',
    'About',
  ])('%s opens without a plan', async (title) => {
    const { context } = await createContextWithCase({ planState: 'none' });

    await openSettingsRow(context, title);

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
  });

  test('the chosen appearance is stored', async () => {
    const { context } = await createContextWithCase();
    await openSettingsRow(context, 'Appearance');

    await pressControl('radio', 'Dark');

    await loadAppState(context);
    expect(context.store.getState().settings.themePreference).toBe('dark');
  });

  test('About shows the disclaimer, the version and the date of the rates', async () => {
    const { context } = await createContextWithCase({ adapters: { appInfo: { version: '1.2' } } });

    await openSettingsRow(context, 'About');

    expect(screen.getByText('It does not give legal advice')).toBeOnTheScreen();
    expect(screen.getByText('Version 1.2')).toBeOnTheScreen();
    expect(screen.getByText(/rates in force from \d+ \w+ \d{4}/)).toBeOnTheScreen();
  });

  test('Subscription shows when a trial ends', async () => {
    const { context } = await createContextWithCase({ planState: 'trial' });

    await openSettingsRow(context, 'Subscription');

    expect(screen.getByText('Free until Mon 18 Jan 2027.')).toBeOnTheScreen();
  });

  test("Manage or cancel opens the store's subscriptions", async () => {
    const { context } = await createContextWithCase();
    await openSettingsRow(context, 'Subscription');

    await pressButton('Manage or cancel');

    expect(context.linking.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });
});

describe('cases', () => {
  test('a case added from the switcher becomes the active one', async () => {
    const { context } = await createContextWithCase();
    await renderApp(context);
    await pressButton(/^Switch case/);
    await pressButton('Add a case');

    await pressControl('radio', 'I receive maintenance');
    await fillField('Child 1', 'Mia');
    await fillField('Case name', 'Mia');
    await pressButton('Create case');

    expect(screen.getByRole('button', { name: 'Switch case, now Mia' })).toBeOnTheScreen();
  });

  test('an empty form reports its topmost field first', async () => {
    const { context } = await createContextWithCase();
    await openSettingsRow(context, 'Cases');
    await pressButton('Add a case');

    await pressButton('Create case');

    expect(screen.getByText('Check above: Choose whether you pay or receive.')).toBeOnTheScreen();
  });

  test('the switcher changes the active case', async () => {
    await renderApp(await createContextWithTwoCases());
    await pressButton(/^Switch case/);

    await pressControl('radio', /^Main case/);

    expect(screen.getByRole('button', { name: 'Switch case, now Main case' })).toBeOnTheScreen();
  });

  test('the list shows a new name after a rename', async () => {
    const { context } = await createContextWithCase();
    await openCaseAction(context, 'Main case', 'Edit details');

    await fillField('Case name', 'Appeal');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Appeal,/ })).toBeOnTheScreen();
  });

  test('removing a child with nights says how many will be deleted', async () => {
    await openEditorWithoutLeo();

    await pressButton('Save');

    expect(screen.getByText(/deletes 2 nights logged for Leo/)).toBeOnTheScreen();
  });

  test('a confirmed removal takes the child off the case', async () => {
    await openEditorWithoutLeo();
    await pressButton('Save');

    await pressButton('Remove and delete nights');

    expect(screen.getByText('Paying parent · Ava')).toBeOnTheScreen();
  });

  test('a removed child can be kept before saving', async () => {
    await openEditorWithoutLeo();

    await pressButton('Keep Leo');
    await pressButton('Save');

    expect(screen.getByText('Paying parent · Ava and Leo')).toBeOnTheScreen();
  });

  test('a case with payments explains why it offers no other role', async () => {
    const { context, caseId } = await createContextWithCase();
    await insertPayment(context, caseId);

    await openCaseAction(context, 'Main case', 'Edit details');

    expect(screen.getByText(/add a new case/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'I receive maintenance' })).toBeNull();
  });

  test('an archived case leaves the switcher', async () => {
    await openCaseAction(await createContextWithTwoCases(), 'Second case', 'Archive');
    await pressButton('Back');

    await pressButton(/^Switch case/);

    expect(screen.queryByRole('radio', { name: /^Second case/ })).toBeNull();
  });

  test('the switcher says when the active case is archived', async () => {
    await openCaseAction(await createContextWithTwoCases(), 'Second case', 'Archive');
    await pressButton(/^Second case,/);
    await pressButton(/^Switch to this case/);
    await pressButton('Back');

    await pressButton('Switch case, now Second case, archived');

    expect(screen.getByText('Archived, so its alerts are off')).toBeOnTheScreen();
  });

  test('deleting needs the typed name', async () => {
    await openCaseAction(await createContextWithTwoCases(), 'Second case', 'Delete');

    await pressButton('Delete this case');

    expect(screen.getByText('Type “Second case” to delete this case.')).toBeOnTheScreen();
  });

  test('deleting the active case returns to the list without it', async () => {
    await openCaseAction(await createContextWithTwoCases(), 'Second case', 'Delete');

    await fillField('Type the case name to confirm', 'Second case');
    await pressButton('Delete this case');

    expect(screen.getByRole('button', { name: /^Main case,/ })).toBeOnTheScreen();
    expect(screen.queryByText('Second case')).toBeNull();
  });

  test('deleting the last case leads to the first-case form', async () => {
    const { context } = await createContextWithCase();
    await openCaseAction(context, 'Main case', 'Delete');

    await fillField('Type the case name to confirm', 'Main case');
    await pressButton('Delete this case');

    expect(screen.getByRole('heading', { name: 'Create your first case' })).toBeOnTheScreen();
  });
});
