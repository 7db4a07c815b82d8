import { MAX_PENDING_NOTIFICATION_COUNT } from '../src/domain/reminders/notificationPlan.js';

/**
 * Stands in for src/platform/notifications/notifier.js. Like iOS, it rejects a past date. It also
 * rejects a notification over the pending limit, which iOS would discard silently.
 */
export function createFakeNotifier({ clock }) {
  const scheduledItems = new Map();
  const openHandlers = new Set();
  let permission = 'requestable';
  let promptAnswer = 'granted';
  let unhandledTapId = null;

  function isDue({ at }) {
    return Date.parse(at) <= clock.now().getTime();
  }

  const notifier = {
    hasExactAlarmSetting: false,
    permissionPromptCount: 0,
    exactAlarmSettingsOpenCount: 0,

    getPermission: async () => permission,

    async requestPermission() {
      if (permission === 'requestable') {
        notifier.permissionPromptCount += 1;
        permission = promptAnswer;
      }
      return permission;
    },

    async schedule(item) {
      if ((await notifier.getPermission()) !== 'granted') {
        return null;
      }
      if (isDue(item)) {
        throw new RangeError(`at must be in the future, received ${item.at}`);
      }
      if (!scheduledItems.has(item.id) && scheduledItems.size >= MAX_PENDING_NOTIFICATION_COUNT) {
        throw new RangeError(`Pending count must be <= ${MAX_PENDING_NOTIFICATION_COUNT}`);
      }
      scheduledItems.set(item.id, item);
      return item.id;
    },

    async cancel(id) {
      scheduledItems.delete(id);
    },

    listPendingIds: async () => [...scheduledItems.keys()],

    onOpen(handler) {
      openHandlers.add(handler);
      if (unhandledTapId !== null) {
        handler(unhandledTapId);
        unhandledTapId = null;
      }
      return () => openHandlers.delete(handler);
    },

    async openExactAlarmSettings() {
      notifier.exactAlarmSettingsOpenCount += 1;
    },

    /** Sets the current permission, as the phone's settings do. */
    setPermission(nextPermission) {
      permission = nextPermission;
    },

    /** Makes the user refuse the next permission prompt. */
    denyPermissionPrompt() {
      promptAnswer = 'denied';
    },

    /** Returns the pending `{ id, title, body, at }` items, earliest first. */
    getScheduledItems: () =>
      [...scheduledItems.values()].sort((first, second) => first.at.localeCompare(second.at)),

    /** Fires the items that are due on `clock`, and returns them. */
    deliverDueItems() {
      const dueItems = notifier.getScheduledItems().filter(isDue);
      dueItems.forEach(({ id }) => scheduledItems.delete(id));
      return dueItems;
    },

    /** Without a handler, as on a cold start, the tap is kept for the first one that registers. */
    tapNotification(id) {
      unhandledTapId = openHandlers.size === 0 ? id : null;
      openHandlers.forEach((handler) => handler(id));
    },
  };
  return notifier;
}
