import { caseRepository } from '../database/repositories/caseRepository.js';
import { reminderRepository } from '../database/repositories/reminderRepository.js';
import {
  isAwaitingDelivery,
  isEarlyAlertDelivered,
  MAX_PENDING_NOTIFICATION_COUNT,
  planNotifications,
} from '../domain/reminders/notificationPlan.js';
import { getTimestamp } from './recordStamps.js';
import { updateSettings } from './settingsService.js';

const queueTailsByNotifier = new WeakMap();

/** Returns `{ reminders, activeReminders }`; the second omits those of archived cases. */
function readCandidates(context) {
  return context.database.read(async (connection) => {
    const cases = await caseRepository.listCases(connection);
    const remindersByCase = await Promise.all(
      cases.map(({ id }) =>
        reminderRepository.listNotificationCandidates(connection, id, getTimestamp(context)),
      ),
    );
    return {
      reminders: remindersByCase.flat(),
      activeReminders: remindersByCase.filter((_, index) => !cases[index].archived).flat(),
    };
  });
}

/** Returns `[reminderId, notificationId]` pairs. A rejected request does not affect the others. */
async function scheduleNotifications(notifier, requests) {
  const results = await Promise.allSettled(requests.map((request) => notifier.schedule(request)));
  return requests.map(({ id }, index) => [id, results[index].value ?? null]);
}

/** Opens no transaction when nothing changed, because every commit reloads the focused screen. */
async function saveNotificationIds(context, reminders, notificationIds) {
  const changedReminders = reminders.filter(
    ({ id, notificationId }) => notificationId !== (notificationIds.get(id) ?? null),
  );
  if (changedReminders.length === 0) {
    return;
  }
  await context.database.write(async (connection) => {
    for (const { caseId, id } of changedReminders) {
      const notificationId = notificationIds.get(id) ?? null;
      await reminderRepository.setNotificationId(connection, caseId, id, notificationId);
    }
  });
}

async function runReconciliation(context) {
  const { notifier, clock, store } = context;
  const { reminders, activeReminders } = await readCandidates(context);
  const pendingIds = await notifier.listPendingIds();
  const now = clock.now();
  const lateReminders = activeReminders.filter((reminder) =>
    isAwaitingDelivery(reminder, now, pendingIds),
  );
  // These keep their notificationId, which is what stops a second alert at their own time.
  const alertedReminders = activeReminders.filter((reminder) =>
    isEarlyAlertDelivered(reminder, now, pendingIds),
  );
  const requests = planNotifications(
    activeReminders.filter((reminder) => !alertedReminders.includes(reminder)),
    {
      now,
      showsDetails: store.getState().settings.showNotificationDetails,
      maxCount: MAX_PENDING_NOTIFICATION_COUNT - lateReminders.length,
    },
  );

  // A notification's ID is its reminder's ID, so scheduling it again replaces it. Unchanged ones
  // are replaced too: Android drops its alarms on a force stop but still lists them as pending.
  const requiredIds = [...requests, ...lateReminders].map(({ id }) => id);
  const staleIds = pendingIds.filter((id) => !requiredIds.includes(id));
  await Promise.allSettled(staleIds.map((id) => notifier.cancel(id)));
  const scheduledPairs = await scheduleNotifications(notifier, requests);
  const retainedPairs = [...lateReminders, ...alertedReminders].map(({ id, notificationId }) => [
    id,
    notificationId,
  ]);
  await saveNotificationIds(context, reminders, new Map([...retainedPairs, ...scheduledPairs]));
}

/**
 * Makes the pending notifications match the reminders of all cases that are not archived. Runs are
 * serialised. It never rejects: the records are already saved, and the next run repairs a failure.
 */
export async function reconcileNotifications(context, { requestPermission = false } = {}) {
  const { notifier } = context;
  if (requestPermission) {
    await Promise.allSettled([notifier.requestPermission()]);
  }
  const previousRun = queueTailsByNotifier.get(notifier) ?? Promise.resolve();
  const run = Promise.allSettled([previousRun.then(() => runReconciliation(context))]);
  queueTailsByNotifier.set(notifier, run);
  await run;
}

/** Resolves to true when the reminder has had its one alert ahead of its own time. */
export async function hasAlertedEarly({ database, notifier, clock }, caseId, reminderId) {
  const reminder = await database.read((connection) =>
    reminderRepository.findRecord(connection, caseId, reminderId),
  );
  const pendingIds = await notifier.listPendingIds();
  return reminder !== null && isEarlyAlertDelivered(reminder, clock.now(), pendingIds);
}

/** Resolves to `granted`, `requestable` or `denied`. */
export function getNotificationPermission(context) {
  return context.notifier.getPermission();
}

export async function setNotificationDetails(context, showNotificationDetails) {
  await updateSettings(context, { showNotificationDetails });
  await reconcileNotifications(context);
}
