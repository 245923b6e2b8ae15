import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { OCR_ASSET_MODULES, OCR_ASSET_PATH } from '../../dev/ocr/ocrAssets';
import { findChromium } from '../findChromium';
import type { HarnessRequest, HarnessResult } from './harness';

/** Playwright answers every request to this origin itself; no server runs. */
const ORIGIN = 'http://localhost';

export interface Harness {
  readFile(filePath: string, password?: string): Promise<HarnessResult>;
  close(): Promise<void>;
}

async function bundleHarness(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'harness.ts')],
    bundle: true,
    write: false,
    format: 'esm',
    loader: { '.pfb': 'base64', '.ttf': 'base64', '.wasm': 'base64' },
  });
  return outputFiles[0]!.text;
}

/** Starts Chromium with the app's reader and parser. Any request other than for the OCR assets fails. */
export async function openHarness(): Promise<Harness> {
  const bundle = await bundleHarness();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const context = await browser.newContext();
  await context.route('**', (route) => route.abort());
  await context.route(`${ORIGIN}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<script type="module" src="harness.js"></script>' }),
  );
  await context.route(`${ORIGIN}/harness.js`, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: bundle }),
  );
  for (const [fileName, modulePath] of Object.entries(OCR_ASSET_MODULES)) {
    await context.route(`${ORIGIN}${OCR_ASSET_PATH}/${fileName}`, (route) =>
      route.fulfill({ path: require.resolve(modulePath) }),
    );
  }
  const page = await context.newPage();
  await page.goto(ORIGIN);

  return {
    readFile(filePath, password) {
      const bytes = readFileSync(filePath);
      const request: HarnessRequest = {
        kind: path.extname(filePath).toLowerCase() === '.pdf' ? 'pdf' : 'image',
        base64: bytes.toString('base64'),
        size: bytes.length,
        password,
      };
      return page.evaluate((pageRequest) => globalThis.readPayslipCase(pageRequest), request);
    },
    close: () => browser.close(),
  };
}
