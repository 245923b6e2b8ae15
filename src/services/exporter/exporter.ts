export type SharedMimeType = 'application/pdf' | 'text/csv' | 'application/octet-stream';

/**
 * Hands a document to the user through the share sheet, and deletes its temporary file. The methods resolve
 * when the sheet closes; neither platform reports whether the user chose a destination.
 */
export interface Exporter {
  /** String `content` is written as UTF-8. `fileName` includes the extension. */
  shareFile(fileName: string, content: string | Uint8Array, mimeType: SharedMimeType): Promise<void>;
  /** Prints `html` on A4 pages. Android takes the page margins from the `@page` rule of `html`. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
