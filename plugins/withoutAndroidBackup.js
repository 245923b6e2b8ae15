const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRulesResource(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(xmlDirectory, { recursive: true });
  await fs.writeFile(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return config;
}

function referenceRulesResource(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup="false"` does not disable device-to-device transfer; these rules do. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRulesResource]),
    referenceRulesResource,
  );
};
