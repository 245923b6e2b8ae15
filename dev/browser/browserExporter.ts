import type { Exporter } from '../../src/services/exporter/exporter';

async function downloadFile(fileName: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Downloads instead of sharing. A page cannot print to a file, so a PDF is downloaded as its HTML source. */
export const browserExporter: Exporter = {
  shareFile: downloadFile,
  sharePdf: (fileName, html) => downloadFile(fileName.replace(/\.pdf$/, '.html'), html, 'text/html'),
};
