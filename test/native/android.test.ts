import fs from 'node:fs';

import { XML } from 'expo/config-plugins';

import { findFiles, prebuildProject } from './prebuild';

let project;
let appManifest;

beforeAll(async () => {
  project = prebuildProject('android');
  appManifest = (await XML.parseXMLAsync(project.readFile('app/src/main/AndroidManifest.xml'))).manifest;
}, 300_000);

afterAll(() => project.remove());

/** Manifests inside Maven artifacts, such as ML Kit's, are not available without a Gradle build. */
function readLibraryManifests() {
  const sourceDirectories = [
    ...project.expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...project.reactNativeLibraries.map(({ platforms }) => platforms.android.sourceDir),
  ];
  return Promise.all(
    sourceDirectories
      .flatMap((directory) => findFiles(directory, 'src/main/AndroidManifest.xml'))
      .map(async (filePath) => (await XML.parseXMLAsync(fs.readFileSync(filePath, 'utf8'))).manifest),
  );
}

function mergePermissions(manifests) {
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const permissions = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }
  return [...permissions].sort();
}

test('requests only the permissions in use once library manifests are merged', async () => {
  const permissions = mergePermissions([appManifest, ...(await readLibraryManifests())]);

  expect(permissions).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'com.android.vending.BILLING',
  ]);
});

test('disables allowBackup', () => {
  expect(appManifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', async (section) => {
  const resourcePath = appManifest.application[0].$['android:dataExtractionRules'].replace('@', '');
  const rules = await XML.parseXMLAsync(project.readFile(`app/src/main/res/${resourcePath}.xml`));

  const excludedDomains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);

  expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('locks the orientation to portrait', () => {
  expect(appManifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
});

test('launches as singleTop, so that a purchase survives a visit to a banking app', () => {
  expect(appManifest.application[0].activity[0].$['android:launchMode']).toBe('singleTop');
});

test('omits the barcode scanner', () => {
  expect(project.readFile('gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
});

test('has a monochrome launcher icon', () => {
  expect(project.readFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
});

test('autolinks store-billing to a Kotlin class that exists', () => {
  const [{ sourceDir, modules }] = project.expoModules.find(
    ({ packageName }) => packageName === 'store-billing',
  ).projects;

  expect(findFiles(sourceDir, `${modules[0].classifier.replaceAll('.', '/')}.kt`)).toHaveLength(1);
});

test('does not autolink the iOS-only backup-exclusion', () => {
  expect(project.expoModules.map(({ packageName }) => packageName)).not.toContain('backup-exclusion');
});
