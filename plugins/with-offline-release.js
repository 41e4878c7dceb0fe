const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the manifest of the Android release variant. Debug variants keep INTERNET, to reach the dev server. */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await cp(path.join(__dirname, 'release-manifest.xml'), manifestPath);
      return modConfig;
    },
  ]);
};
