const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NO_TILES = '<exclude domain="file" path="tiles/" />';

/** Android 11 and earlier read the first, and later versions the second. */
const RULES = {
  full_backup_content: `<full-backup-content>${NO_TILES}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${NO_TILES}</cloud-backup></data-extraction-rules>`,
};

function pointToRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:fullBackupContent'] = '@xml/full_backup_content';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return mod;
}

async function writeRules(mod) {
  const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(folder, { recursive: true });
  for (const [name, xml] of Object.entries(RULES)) {
    await fs.writeFile(path.join(folder, `${name}.xml`), xml);
  }
  return mod;
}

/** Android's whole cloud backup stops above 25 MB, so one offline map would cost the roadbooks. */
module.exports = function withTilesOutOfBackup(config) {
  return withDangerousMod(withAndroidManifest(config, pointToRules), ['android', writeRules]);
};
