import { caseRepository } from '../../src/database/repositories/caseRepository.js';
import { addDaysToDay, toTimestamp } from '../../src/domain/dates.js';
import {
  reconcileNotifications,
  setNotificationDetails,
} from '../../src/services/notificationService.js';
import {
  deleteReminder,
  setReminderDone,
  updateReminder,
} from '../../src/services/reminderService.js';
import {
  addTestReminder,
  listStoredReminders,
  MS_PER_MINUTE,
  REMINDER_INPUT,
} from '../support/reminderFixtures.js';
import { addTestCase, createContextWithCase, TEST_TODAY } from '../support/testContext.js';

let context;
let caseId;
let caseRecord;
let notifier;

beforeEach(async () => {
  ({ context, caseId, caseRecord } = await createContextWithCase());
  ({ notifier } = context);
});

async function addDailyReminders(reminderCount) {
  const reminderIds = [];
  for (let dayCount = reminderCount; dayCount > 0; dayCount -= 1) {
    const at = toTimestamp(addDaysToDay(TEST_TODAY, dayCount), '09:00');
    reminderIds.unshift(await addTestReminder(context, caseId, { at }));
  }
  return reminderIds;
}

function getScheduledIds() {
  return notifier.getScheduledItems().map(({ id }) => id);
}

describe('permission', () => {
  test('is not requested by a plain reconciliation', async () => {
    await reconcileNotifications(context);

    expect(notifier.permissionPromptCount).toBe(0);
  });

  test('is requested on the first save only', async () => {
    await addDailyReminders(2);

    expect(notifier.permissionPromptCount).toBe(1);
  });

  test('when denied, leaves the reminder saved without a notificationId', async () => {
    notifier.denyPermissionPrompt();

    await addTestReminder(context, caseId);

    expect(await listStoredReminders(context, caseId)).toMatchObject([{ notificationId: null }]);
  });

  test('when granted later, schedules the existing reminders', async () => {
    notifier.denyPermissionPrompt();
    const reminderId = await addTestReminder(context, caseId);

    notifier.setPermission('granted');
    await reconcileNotifications(context);

    expect(getScheduledIds()).toEqual([reminderId]);
  });
});

describe('text', () => {
  test('is neutral by default', async () => {
    await addTestReminder(context, caseId);

    expect(notifier.getScheduledItems()).toMatchObject([
      { title: 'Reminder', body: 'Open the app to see it.' },
    ]);
  });

  test('of a pending notification follows the details setting', async () => {
    await addTestReminder(context, caseId);

    await setNotificationDetails(context, true);

    expect(notifier.getScheduledItems()).toMatchObject([
      { title: 'Ring the school', body: 'Tue 12 Jan 2027, 09:00' },
    ]);
  });
});

describe('pending limit', () => {
  test('keeps the earliest 64 of 66 reminders', async () => {
    const reminderIds = await addDailyReminders(66);

    expect(getScheduledIds()).toEqual(reminderIds.slice(0, 64));
  });

  test('schedules the 65th reminder after the first is delivered', async () => {
    const reminderIds = await addDailyReminders(65);
    context.clock.setTime(toTimestamp('2027-01-12', '09:01'));
    notifier.deliverDueItems();

    await reconcileNotifications(context);

    expect(getScheduledIds()).toEqual(reminderIds.slice(1));
  });
});

describe('cancellation', () => {
  let reminderId;

  beforeEach(async () => {
    reminderId = await addTestReminder(context, caseId);
  });

  test('follows marking a reminder as done', async () => {
    await setReminderDone(context, caseId, reminderId, true);

    expect(getScheduledIds()).toEqual([]);
  });

  test('follows deleting a reminder', async () => {
    await deleteReminder(context, caseId, reminderId);

    expect(getScheduledIds()).toEqual([]);
  });

  test('follows deleting a case', async () => {
    await context.database.write((connection) => caseRepository.deleteCase(connection, caseId));
    await reconcileNotifications(context);

    expect(getScheduledIds()).toEqual([]);
  });

  test('follows archiving a case', async () => {
    await context.database.write((connection) =>
      caseRepository.updateCase(connection, caseId, { ...caseRecord, archived: true }),
    );
    await reconcileNotifications(context);

    expect(getScheduledIds()).toEqual([]);
  });

  test('does not follow switching case', async () => {
    await addTestCase(context, { nickname: 'Other' });
    await reconcileNotifications(context);

    expect(getScheduledIds()).toEqual([reminderId]);
  });

  test('skips a notification that the system is delivering late', async () => {
    context.clock.setTime(Date.parse(REMINDER_INPUT.at) + 5 * MS_PER_MINUTE);
    await reconcileNotifications(context);

    expect(getScheduledIds()).toEqual([reminderId]);
  });
});

describe('an early alert whose time has passed', () => {
  const EARLY_INPUT = { ...REMINDER_INPUT, alertMinutesBefore: 60 };
  let reminderId;

  function getScheduledTimes() {
    return notifier.getScheduledItems().map(({ at }) => at);
  }

  beforeEach(async () => {
    reminderId = await addTestReminder(context, caseId, EARLY_INPUT);
    context.clock.setTime(toTimestamp('2027-01-12', '08:10'));
  });

  test('is not followed by a second alert once delivered', async () => {
    notifier.deliverDueItems();

    await reconcileNotifications(context);
    await reconcileNotifications(context);

    expect(getScheduledTimes()).toEqual([]);
  });

  test('is not repeated when the title is edited', async () => {
    notifier.deliverDueItems();

    await updateReminder(context, caseId, reminderId, { ...EARLY_INPUT, title: 'Ring again' });

    expect(getScheduledTimes()).toEqual([]);
  });

  test('is followed by another when the offset is edited', async () => {
    notifier.deliverDueItems();

    await updateReminder(context, caseId, reminderId, { ...EARLY_INPUT, alertMinutesBefore: 90 });

    expect(getScheduledTimes()).toEqual([REMINDER_INPUT.at]);
  });

  test("moves to the reminder's own time when the system has not delivered it", async () => {
    await reconcileNotifications(context);

    expect(getScheduledTimes()).toEqual([REMINDER_INPUT.at]);
  });
});

describe('reconciliation', () => {
  test('commits nothing when nothing changed', async () => {
    await addTestReminder(context, caseId);
    const { dataVersion } = context.store.getState();

    await reconcileNotifications(context);

    expect(context.store.getState().dataVersion).toBe(dataVersion);
  });

  test('leaves updatedAt unchanged', async () => {
    notifier.denyPermissionPrompt();
    await addTestReminder(context, caseId);
    notifier.setPermission('granted');
    context.clock.advanceTime(MS_PER_MINUTE);

    await reconcileNotifications(context);

    const [{ createdAt, updatedAt }] = await listStoredReminders(context, caseId);
    expect(updatedAt).toBe(createdAt);
  });

  test('cancels a reminder that is deleted during a slow run', async () => {
    const reminderId = await addTestReminder(context, caseId);
    const { schedule } = notifier;
    let deletion;
    notifier.schedule = async (item) => {
      deletion = deleteReminder(context, caseId, reminderId);
      await new Promise((resolve) => setTimeout(resolve, 0));
      return schedule(item);
    };

    await reconcileNotifications(context);
    await deletion;

    expect(getScheduledIds()).toEqual([]);
  });

  test('schedules the other reminders when one is rejected', async () => {
    const { schedule } = notifier;
    notifier.schedule = (item) =>
      item.at === REMINDER_INPUT.at ? Promise.reject(new Error('schedule failed')) : schedule(item);

    const [, secondId] = await addDailyReminders(2);

    expect(getScheduledIds()).toEqual([secondId]);
  });

  test('recovers on the run after a notifier failure', async () => {
    jest.spyOn(notifier, 'listPendingIds').mockRejectedValueOnce(new Error('listing failed'));
    const reminderId = await addTestReminder(context, caseId);

    await reconcileNotifications(context);

    expect(getScheduledIds()).toEqual([reminderId]);
  });
});
