/** Renders the icon and splash PNGs in assets/ from assets/mark.svg. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const IMAGE_SIZE = 1024;
const GRADIENT = 'linear-gradient(135deg, #0060cc, #4f46e5)';

interface ImageSpec {
  fileName: string;
  background: string;
  /** Size of the mark's view box relative to the image. */
  markScale: number;
  borderRadius?: string;
}

const IMAGES: ImageSpec[] = [
  { fileName: 'icon.png', background: GRADIENT, markScale: 0.96 },
  // Android masks adaptive layers to a central circle of 66/108 of their size. The foreground is a
  // white silhouette, so it is also the monochrome layer.
  { fileName: 'adaptive-foreground.png', background: 'none', markScale: 0.62 },
  { fileName: 'adaptive-background.png', background: GRADIENT, markScale: 0 },
  // Android 12 masks the splash icon to a circle.
  { fileName: 'splash.png', background: GRADIENT, markScale: 0.84, borderRadius: '50%' },
];

function createHtml(markSvg: string, { background, markScale, borderRadius = '0' }: ImageSpec): string {
  return `<body style="margin: 0">
    <div style="display: grid; place-items: center; height: 100vh; background: ${background}; border-radius: ${borderRadius}">
      <div style="display: grid; width: ${markScale * IMAGE_SIZE}px">${markSvg}</div>
    </div>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(createHtml(markSvg, image));
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, image.fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
