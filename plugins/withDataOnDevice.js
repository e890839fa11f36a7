const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// Debug builds need these for Metro and the developer menu.
const DEBUG_ONLY_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

const excludeAll = section => `  <${section}>
${DOMAINS.map(domain => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </${section}>`;

const removal = name =>
  `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`;

const FILES = {
  // From Android 12, a device-to-device transfer ignores allowBackup.
  [`main/res/xml/${RULES_NAME}.xml`]: `<data-extraction-rules>
${excludeAll('cloud-backup')}
${excludeAll('device-transfer')}
</data-extraction-rules>`,
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${DEBUG_ONLY_PERMISSIONS.map(removal).join('\n')}
</manifest>`,
};

async function writeFiles(mod) {
  for (const [name, xml] of Object.entries(FILES)) {
    const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
    await fs.mkdir(path.dirname(file), { recursive: true });
    await fs.writeFile(
      file,
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return mod;
}

function pointToRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    mod.modResults,
  );
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return mod;
}

/** Keeps Android from copying the data anywhere, and a release off the network. */
module.exports = config =>
  withAndroidManifest(
    withDangerousMod(config, ['android', writeFiles]),
    pointToRules,
  );
