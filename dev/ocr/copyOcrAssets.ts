import { cpSync } from 'node:fs';
import path from 'node:path';

import { OCR_ASSET_MODULES, OCR_ASSET_PATH } from './ocrAssets';

const outputDirectory = path.join(__dirname, '..', 'public', OCR_ASSET_PATH);

for (const [fileName, modulePath] of Object.entries(OCR_ASSET_MODULES)) {
  cpSync(require.resolve(modulePath), path.join(outputDirectory, fileName));
}
