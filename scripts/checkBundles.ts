import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'build/native';
const MAX_BYTECODE_BYTES = 6_000_000;

/** Three weights of Inter, and Ionicons. */
const EXPECTED_FONT_COUNT = 4;

/** pdfjs belongs only in its DOM component's bundle, which loads on use. */
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|scripts)\/|\/node_modules\/(pdfjs-dist|tesseract\.js|sql\.js)\//;

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function listViolations(platform: string, { bundle, assets }: PlatformExport): string[] {
  const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, ${fontCount} fonts`);

  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/src/App.tsx')) {
    violations.push('source map has no /src/App.tsx, so its paths cannot be checked');
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(`has ${byteCount} bytes, expected at most ${MAX_BYTECODE_BYTES}`);
  }
  if (fontCount !== EXPECTED_FONT_COUNT) {
    violations.push(`has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`);
  }
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformExport> }>(
  'metadata.json',
);
const violations = (['ios', 'android'] as const).flatMap((platform) =>
  listViolations(platform, fileMetadata[platform]),
);
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
