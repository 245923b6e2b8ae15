import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createTranslator } from '../src/locales/translator';
import { openApp } from './fixtures';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

export const LOCALES = { tr: 'tr-TR', en: 'en-GB' };

/**
 * Every screen state. A scene has a `name`, the `options` of `openApp`, and two optional steps:
 * `beforeOpen(page)` runs before the app loads, and `prepare(page, translator)` after.
 */
export const SCENES = readdirSync(SCENE_DIRECTORY).flatMap(
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright collects tests synchronously.
  (fileName) => require(path.join(SCENE_DIRECTORY, fileName)).scenes,
);

export async function openScene(page, scene, language, options = {}) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await scene.beforeOpen?.(page);
  await openApp(page, { ...scene.options, ...options });
  await scene.prepare?.(page, createTranslator(language));
}

/** Waits until layout and React have reacted to a change of theme or size. */
export async function waitForRender(page) {
  for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
