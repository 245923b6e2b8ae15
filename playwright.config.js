const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');

const PREVIEW_PORT = 8099;

/** Set `PREVIEW_URL` to use a running dev server instead of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 763 },
    locale: 'tr-TR',
    timezoneId: 'Europe/Istanbul',
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `serve dev/dist --listen tcp://localhost:${PREVIEW_PORT} --no-clipboard --no-request-logging`,
        port: PREVIEW_PORT,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
