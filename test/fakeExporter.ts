import type { Exporter, SharedMimeType } from '../src/services/exporter/exporter';

/** Records what was shared. The `content` of a PDF is its HTML source. */
export class FakeExporter implements Exporter {
  readonly sharedFiles: { fileName: string; content: string | Uint8Array; mimeType: SharedMimeType }[] = [];

  async shareFile(fileName: string, content: string | Uint8Array, mimeType: SharedMimeType) {
    this.sharedFiles.push({ fileName, content, mimeType });
  }

  sharePdf(fileName: string, html: string) {
    return this.shareFile(fileName, html, 'application/pdf');
  }
}
