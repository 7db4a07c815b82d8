const { version } = require('./package.json');
const { BLOCKED_PERMISSIONS } = require('./plugins/blockedPermissions.js');

const APPLICATION_ID = 'uk.tallykeep.app';
const BRAND_COLOR = '#7C3AED';

const CAMERA_PURPOSE =
  'Tallykeep uses the camera to photograph letters and evidence. The photos stay on this phone.';
const PHOTOS_PURPOSE =
  'Tallykeep adds only the photos you choose to your case. They stay on this phone.';
const FACE_ID_PURPOSE = 'Tallykeep uses Face ID so that only you can open your records.';

// dev/app.config.js re-exports this file from another directory, so local paths are absolute.
module.exports = {
  name: 'Tallykeep',
  slug: 'tallykeep',
  scheme: 'tallykeep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./src/assets/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // A development build loads its bundle from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: require.resolve('./src/assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./src/assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    // Without it, Android 12 and later deliver reminders late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees the entitlements that the others add.
    require.resolve('./plugins/withoutPushEntitlement.js'),
    require.resolve('./plugins/withDataExtractionRules.js'),
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // Its build phase deletes its local-network keys from the Info.plist of a release build.
    'expo-dev-client',
    'expo-font',
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PURPOSE,
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
    [
      'expo-notifications',
      { icon: require.resolve('./src/assets/notification-icon.png'), color: BRAND_COLOR },
    ],
    // Its own Android backup rules would let the rest of the app's preferences be copied.
    ['expo-secure-store', { faceIDPermission: FACE_ID_PURPOSE, configureAndroidBackup: false }],
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: require.resolve('./src/assets/splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#FBFAFF',
        dark: { backgroundColor: '#0F0D1A' },
      },
    ],
  ],
};
