import fs from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { findFiles, prebuildProject } from './prebuild';

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

let project;
let targetName;

beforeAll(() => {
  project = prebuildProject('ios');
  targetName = path.basename(IOSConfig.Paths.getSourceRoot(project.projectDirectory));
}, 300_000);

afterAll(() => project.remove());

function readTargetFile(relativePath) {
  return project.readFile(path.join(targetName, relativePath));
}

function extractEntries(text, pattern) {
  return Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));
}

function readDefaultUsageDescriptions() {
  return extractEntries(readTargetFile('Info.plist'), /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)</g);
}

function readLocalizedUsageDescriptions(language) {
  return extractEntries(readTargetFile(`Supporting/${language}.lproj/InfoPlist.strings`), /(\w+) = "(.*)";/g);
}

function extractApiCategories(privacyManifest) {
  return privacyManifest.match(/NSPrivacyAccessedAPICategory\w+/g) ?? [];
}

test('declares only the camera and photo library permissions', () => {
  expect(Object.keys(readDefaultUsageDescriptions()).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
});

test.each([
  ['en', 'payslip'],
  ['tr', 'bordro'],
])('explains each permission in %s', (language, expectedWord) => {
  expect(readLocalizedUsageDescriptions(language)).toEqual(
    Object.fromEntries(USAGE_DESCRIPTION_KEYS.map((key) => [key, expect.stringContaining(expectedWord)])),
  );
});

test('falls back to the English permission texts', () => {
  expect(readDefaultUsageDescriptions()).toEqual(readLocalizedUsageDescriptions('en'));
});

test('follows the system appearance', () => {
  expect(readTargetFile('Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
});

test('omits the barcode scanner', () => {
  const podProperties = JSON.parse(project.readFile('Podfile.properties.json'));

  expect(podProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
});

test('declares no tracking in the privacy manifest', () => {
  expect(readTargetFile('PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('declares every required-reason API category of the linked libraries', () => {
  const libraryDirectories = [
    path.join(project.projectDirectory, 'node_modules', 'react-native'),
    ...project.expoModules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...project.reactNativeLibraries.map(({ root }) => root),
  ];
  const libraryCategories = libraryDirectories
    .flatMap((directory) => findFiles(directory, '.xcprivacy'))
    .flatMap((filePath) => extractApiCategories(fs.readFileSync(filePath, 'utf8')));

  const declaredCategories = extractApiCategories(readTargetFile('PrivacyInfo.xcprivacy'));

  expect(new Set(declaredCategories)).toEqual(new Set(libraryCategories));
});

test.each(['store-billing', 'backup-exclusion'])(
  'autolinks %s to a Swift class that exists',
  (moduleName) => {
    const { pods, modules } = project.expoModules.find(({ packageName }) => packageName === moduleName);
    const className = modules[0].class;

    const source = fs.readFileSync(path.join(pods[0].podspecDir, `${className}.swift`), 'utf8');

    expect(source).toContain(`class ${className}: Module`);
  },
);
