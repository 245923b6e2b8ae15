import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..', '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

function runCli(projectDirectory, executableName, args) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules', '.bin', executableName), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates the native project for `platform` in a temporary copy of the repository. Needs no SDK or network. */
export function prebuildProject(platform) {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'elegecen-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runCli(projectDirectory, 'expo', ['prebuild', '--no-install', '--platform', platform]);

  const runAutolinking = (command) =>
    JSON.parse(
      runCli(projectDirectory, 'expo-modules-autolinking', [command, '--platform', platform, '--json']),
    );

  return {
    projectDirectory,
    expoModules: runAutolinking('resolve').modules,
    reactNativeLibraries: Object.values(runAutolinking('react-native-config').dependencies),
    readFile: (relativePath) => fs.readFileSync(path.join(projectDirectory, platform, relativePath), 'utf8'),
    remove: () => fs.rmSync(projectDirectory, { recursive: true }),
  };
}

/** Returns the paths of the files under `directory` whose relative path ends with `suffix`. */
export function findFiles(directory, suffix) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}
