import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { execFileSync } from 'node:child_process';
import { dependencies } from '../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const EXPECTED_PERMISSIONS = [
  // INTERNET and ACCESS_NETWORK_STATE: Play Billing and its transport library.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];

let android;
let ios;

beforeAll(() => {
  const cliPath = createRequire(__filename).resolve('expo/bin/cli');
  const output = execFileSync(
    process.execPath,
    [cliPath, 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

function readProjectFile(...segments) {
  const filePath = path.join(PROJECT_DIRECTORY, ...segments);
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : '';
}

/** Gradle merges these into the app's manifest, which introspection does not show. */
function listLibraryPermissions() {
  return Object.keys(dependencies).flatMap((name) => {
    const xml = readProjectFile('node_modules', name, 'android/src/main/AndroidManifest.xml');
    return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, id]) => id);
  });
}

describe('Android', () => {
  test('turns cloud backup off and applies the data extraction rules', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', (tagName) => {
    const [, rules] = readProjectFile('plugins/data_extraction_rules.xml').split(tagName);

    const domains = [...rules.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(([, id]) => id);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test("has only the permissions that the app uses, including its libraries'", () => {
    const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
    const getName = (entry) => entry['android:name'];
    const removedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);

    const mergedNames = new Set([...entries.map(getName), ...listLibraryPermissions()]);

    expect([...mergedNames].filter((name) => !removedNames.includes(name)).sort()).toEqual(
      EXPECTED_PERMISSIONS,
    );
  });

  test('leaves the barcode scanner out', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
  });
});

describe('iOS', () => {
  test('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('asks only for the camera, photos and Face ID, in its own words', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
      /UsageDescription$/.test(key),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Tallykeep/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Tallykeep/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tallykeep/),
      // expo-dev-client's build phase deletes this key from a release only if it has this text.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'does not set %s',
    (key) => {
      expect(ios.infoPlist).not.toHaveProperty(key);
    },
  );
});
