import { act, screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { toTimestamp } from '../../src/domain/dates.js';
import { getCallLog } from '../../src/services/callService.js';
import {
  addTestCall,
  addTestReminder,
  listStoredReminders,
  MS_PER_MINUTE,
} from '../support/reminderFixtures.js';
import {
  fillField,
  flushUpdates,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp.js';
import { addTestCase, createContextWithCase, TEST_TODAY } from '../support/testContext.js';

let context;
let caseId;

beforeEach(async () => {
  ({ context, caseId } = await createContextWithCase());
});

async function openAgenda() {
  await renderApp(context);
  await openTabs('Records', 'Reminders');
}

async function tapNotification(id) {
  act(() => context.notifier.tapNotification(id));
  await flushUpdates();
}

test('acceptance check 6: a reminder 1 minute ahead fires, and a tap opens it', async () => {
  await setPlanState(context, 'none');
  await renderApp(context);
  await pressButton(/^Add a reminder/);
  await fillField('Title', 'Ring the service');
  await pickDate('When: date', TEST_TODAY);
  await pickDate('When: time', '10:01');
  await pressButton('Save');
  expect(context.notifier.deliverDueItems()).toEqual([]);

  context.clock.advanceTime(MS_PER_MINUTE);
  const [notification] = context.notifier.deliverDueItems();
  await tapNotification(notification.id);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Ring the service');
});

describe('a notification tap', () => {
  test('opens the reminder from a cold start', async () => {
    context.notifier.tapNotification(await addTestReminder(context, caseId));

    await renderApp(context);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Ring the school');
  });

  test("switches to the reminder's case", async () => {
    const reminderId = await addTestReminder(context, caseId);
    await addTestCase(context, { nickname: 'Other' });
    await renderApp(context);

    await tapNotification(reminderId);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Switch case, now Main case' })).toBeOnTheScreen();
  });

  test('leaves an open form saving to its own case', async () => {
    const reminderId = await addTestReminder(context, caseId);
    const otherCase = await addTestCase(context, { nickname: 'Other' });
    await renderApp(context);
    await pressButton('Add call');
    await fillField('What was said', 'Draft');

    await tapNotification(reminderId);
    await pressButton('Back');
    await pressButton('Save');

    expect((await getCallLog(context, otherCase.id, '', 30)).calls).toMatchObject([
      { summary: 'Draft' },
    ]);
  });

  test('opens no second editor for the reminder already open', async () => {
    const reminderId = await addTestReminder(context, caseId);
    await renderApp(context);

    await tapNotification(reminderId);
    await tapNotification(reminderId);
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  test('says so when the reminder no longer exists', async () => {
    await renderApp(context);

    await tapNotification('deleted-reminder');

    expect(screen.getByText('That reminder has been deleted.')).toBeOnTheScreen();
  });
});

describe('the agenda', () => {
  test('shows the banner and the reminder when permission is denied', async () => {
    context.notifier.denyPermissionPrompt();
    await addTestReminder(context, caseId);

    await openAgenda();

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByText('Ring the school')).toBeOnTheScreen();
  });

  test("schedules and removes the banner after permission is granted in the phone's settings", async () => {
    context.notifier.denyPermissionPrompt();
    await addTestReminder(context, caseId);
    await openAgenda();

    act(() => context.appState.setState('background'));
    context.notifier.setPermission('granted');
    act(() => context.appState.setState('active'));
    await flushUpdates();

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(context.notifier.getScheduledItems()).toHaveLength(1);
  });

  test("opens Android's exact-alarm settings from its hint", async () => {
    context.notifier.hasExactAlarmSetting = true;
    await addTestReminder(context, caseId);
    await openAgenda();

    await pressButton('Open phone settings');

    expect(context.notifier.exactAlarmSettingsOpenCount).toBe(1);
  });

  test('lists a reminder as overdue once its time passes', async () => {
    await addTestReminder(context, caseId, { at: toTimestamp(TEST_TODAY, '10:05') });
    await openAgenda();

    context.clock.advanceTime(10 * MS_PER_MINUTE);
    act(() => context.appState.setState('active'));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  });

  test('restores a done reminder with Undo', async () => {
    await addTestReminder(context, caseId);
    await openAgenda();

    await pressControl('checkbox', 'Done: Ring the school');
    expect(screen.getByText("You're up to date")).toBeOnTheScreen();
    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Done: Ring the school' })).not.toBeChecked();
  });
});

test('a reminder linked to a call opens that call', async () => {
  await addTestCall(context, caseId);
  await openAgenda();
  await pressButton('Add a reminder');
  await fillField('Title', 'Chase it');
  await pressButton('Link a record');
  await pressButton(/^Priya/);
  await pressButton('Save');

  await pressButton(/^Chase it/);
  await pressButton(/^Priya/);

  expect(await screen.findByLabelText('What was said')).toHaveDisplayValue('Promised a breakdown.');
});

test('a reminder returns to its linked call when that call is already open underneath', async () => {
  await addTestCall(context, caseId, {
    followUp: true,
    followUpAt: toTimestamp('2027-01-20', '10:00'),
  });
  const [reminder] = await listStoredReminders(context, caseId);
  await renderApp(context);
  await openTabs('Records', 'Calls');
  await pressButton(/^Priya/);
  await fillField('What was said', 'Not saved yet.');
  await tapNotification(reminder.id);

  await pressButton(/^Priya/);

  expect(await screen.findByLabelText('What was said')).toHaveDisplayValue('Not saved yet.');
});

test("the details switch puts the reminder's title in its notification", async () => {
  await addTestReminder(context, caseId);
  await openAgenda();

  await pressButton('Notification settings');
  await pressControl('switch', 'Show reminder details');

  expect(context.notifier.getScheduledItems()).toMatchObject([{ title: 'Ring the school' }]);
});

describe("the editor's alert field", () => {
  test('says that an early alert has been delivered', async () => {
    const reminderId = await addTestReminder(context, caseId, { alertMinutesBefore: 60 });
    context.clock.setTime(toTimestamp('2027-01-12', '08:10'));
    context.notifier.deliverDueItems();
    await renderApp(context);

    await tapNotification(reminderId);

    expect(await screen.findByText(/^You've had this alert/)).toBeOnTheScreen();
  });

  test('shows the banner when permission is denied', async () => {
    context.notifier.setPermission('denied');
    await renderApp(context);

    await pressButton(/^Add a reminder/);

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});
