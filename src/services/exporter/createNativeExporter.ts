import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files/files';
import type { Exporter, SharedMimeType } from './exporter';

/**
 * `shareAsync` resolves when the sheet closes, but a receiver such as a mail or cloud storage app may open
 * the file only later. It is therefore deleted after this delay, or at the next launch if the app exits first.
 */
export const SHARED_FILE_RETENTION_MS = 5 * 60_000;

const UTI_BY_MIME_TYPE: Record<SharedMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
  'application/octet-stream': 'public.data',
};

/** A4 in points. Only iOS reads `margins`. Without `textZoom`, Android prints at the system font scale. */
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  textZoom: 100,
};

export function createNativeExporter(files: Files): Exporter {
  const shareFile: Exporter['shareFile'] = async (fileName, content, mimeType) => {
    const uri = await files.writeTemporaryFile(fileName, content);
    try {
      await shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
    } catch (error) {
      await files.deleteFile(uri);
      throw error;
    }
    setTimeout(() => void files.deleteFile(uri), SHARED_FILE_RETENTION_MS);
  };

  const sharePdf: Exporter['sharePdf'] = async (fileName, html) => {
    // The printer chooses a random file name, which the receiver would show.
    const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
    const content = await files.readBytes(uri).finally(() => files.deleteFile(uri));
    await shareFile(fileName, content, 'application/pdf');
  };

  return { shareFile, sharePdf };
}
