import { test } from './fixtures';
import { LOCALES, openScene, SCENES, waitForRender } from './loadScenes';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** Each height is a phone's, less its status bar and home indicator. */
const VIEWPORTS = [
  { width: 390, height: 763 },
  { width: 320, height: 548 },
];

const VARIANTS = [
  { language: 'tr', fontScale: '1' },
  { language: 'en', fontScale: '1' },
  { language: 'tr', fontScale: '2' },
];

/** Returns how much of the visible screen's content is outside its scroll view. */
function measureHiddenHeight(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && element.closest('[aria-hidden=true]') === null,
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

for (const { language, fontScale } of VARIANTS) {
  const variantName = fontScale === '1' ? language : `${language}-large`;
  test.describe(variantName, () => {
    test.use({ locale: LOCALES[language], deviceScaleFactor: 1 });
    for (const scene of SCENES) {
      test(scene.name, async ({ page }) => {
        const capture = async (suffix) => {
          await waitForRender(page);
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scene.name}.${variantName}-${suffix}.png` });
        };
        await openScene(page, scene, language, { fontScale });
        for (const { width, height } of VIEWPORTS) {
          await page.setViewportSize({ width, height });
          await page.emulateMedia({ colorScheme: 'dark' });
          await capture(`${width}-dark`);
          await page.emulateMedia({ colorScheme: 'light' });
          await capture(`${width}-light`);
          await page.setViewportSize({ width, height: height + (await measureHiddenHeight(page)) });
          await capture(`${width}-full`);
        }
      });
    }
  });
}
