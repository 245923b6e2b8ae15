import { getMedian } from '../scripts/bench/median';

export const CPU_THROTTLING_RATE = Number(process.env.CPU_THROTTLING_RATE ?? 4);

/** Slows the page's main thread, as a stand-in for a slow phone. Returns a function that ends this. */
export async function throttleCpu(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  return () => session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
}

/** Defines `window.waitForPaint(selector, text)`, which resolves to the time of the first frame that shows `text`. */
export async function installPaintProbe(page) {
  await page.addInitScript(() => {
    window.waitForPaint = (selector, text = '') =>
      new Promise((resolve, reject) => {
        const timeoutId = setTimeout(
          () => reject(new Error(`${selector} did not show "${text}" within 20 s`)),
          20_000,
        );
        const isShown = (element) =>
          element.textContent.includes(text) &&
          element.closest('[aria-hidden=true]') === null &&
          element.checkVisibility();
        const observer = new MutationObserver(() => {
          if ([...document.querySelectorAll(selector)].some(isShown)) {
            observer.disconnect();
            clearTimeout(timeoutId);
            // A message posted from an animation frame is handled after that frame is painted.
            requestAnimationFrame(() => {
              const channel = new MessageChannel();
              channel.port1.onmessage = () => resolve(performance.now());
              channel.port2.postMessage(null);
            });
          }
        });
        observer.observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
      });
  });
}

/** Waits until animations and background rendering have ended, as they do while a user reads the screen. */
export function waitUntilSettled(page) {
  return page.evaluate(async () => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise((resolve) => setTimeout(resolve, 400));
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5_000 }));
    }
    observer.disconnect();
  });
}

/** Returns the milliseconds from a click on `control` to the painted frame in which `selector` shows `text`. */
export function measureImmediateTap(control, selector, text) {
  return control.evaluate(
    async (element, expected) => {
      const paintTime = window.waitForPaint(expected.selector, expected.text);
      const startTime = performance.now();
      element.click();
      return (await paintTime) - startTime;
    },
    { selector, text },
  );
}

/** `measureImmediateTap` on a settled screen. */
export async function measureTap(control, selector, text) {
  await waitUntilSettled(control.page());
  return measureImmediateTap(control, selector, text);
}

export async function measureMedian(runCount, measureRun) {
  const durations = [];
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    durations.push(await measureRun(runIndex));
  }
  return getMedian(durations);
}
