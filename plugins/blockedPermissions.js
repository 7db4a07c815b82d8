// Permissions that Expo's template or a library's manifest would merge in, and that no feature uses.
// DETECT_SCREEN_CAPTURE must stay: without it, expo-screen-capture throws at launch on Android 14.

const TEMPLATE_PERMISSIONS = ['android.permission.SYSTEM_ALERT_WINDOW'];

// The system's photo and document pickers need no storage permission.
const STORAGE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// react-native-blob-util, which react-native-pdf needs only for remote files.
const DOWNLOAD_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.WAKE_LOCK',
];

// expo-notifications' dependencies: Firebase messaging and, through expo-application, the referrer.
const PUSH_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// expo-notifications' ShortcutBadger dependency. The app sets no icon badge.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

exports.BLOCKED_PERMISSIONS = [
  ...TEMPLATE_PERMISSIONS,
  ...STORAGE_PERMISSIONS,
  ...DOWNLOAD_PERMISSIONS,
  ...PUSH_PERMISSIONS,
  ...BADGE_PERMISSIONS,
];
