const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRulesResource(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  await fs.copyFile(
    path.join(__dirname, `${RESOURCE_NAME}.xml`),
    path.join(directory, `${RESOURCE_NAME}.xml`),
  );
  return modConfig;
}

function addRulesAttribute(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. Rules do. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyRulesResource]),
    addRulesAttribute,
  );
};
