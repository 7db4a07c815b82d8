import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
  }
}

// Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function getPermission() {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  const permission = await getPermission();
  if (permission !== 'requestable') {
    return permission;
  }
  // Android shows no prompt until the app has a channel.
  await createChannel();
  return toPermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

/** Replaces any pending notification with this `id`. Resolves to null without permission. */
async function schedule({ id, title, body, at }) {
  if ((await getPermission()) !== 'granted') {
    return null;
  }
  await createChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(at),
      channelId: CHANNEL_ID,
    },
  });
}

async function listPendingIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Calls `handler(id)` for each tapped notification. Returns an unsubscribe function. */
function onOpen(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The listener misses the tap that launched the app.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** Local notifications only. A permission is `granted`, `requestable` or `denied`. */
export function createNotifier() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    requestPermission,
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listPendingIds,
    onOpen,
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    // Some manufacturers omit this settings page; the app's own page links to the same switch.
    openExactAlarmSettings: () =>
      Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION).catch(() => Linking.openSettings()),
  };
}
