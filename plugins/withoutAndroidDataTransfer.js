const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRulesResource = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.cp(path.join(__dirname, `${RESOURCE_NAME}.xml`), path.join(resourceDirectory, `${RESOURCE_NAME}.xml`));
      return modConfig;
    },
  ]);

/**
 * From Android 12, `allowBackup: false` does not disable device-to-device transfer. These rules do.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withRulesResource(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
