export interface PickedFile {
  uri: string;
  name: string;
  /** In bytes. Check it before reading the file. */
  size: number;
}

/** `'any'` is for files without a registered MIME type, such as backups. */
type DocumentType = 'pdf' | 'any';

/** Access to picked and temporary files. Pass every URI that it returns to `deleteFile` after use. */
export interface Files {
  /** Resolves with null when the user cancels. */
  pickDocument(type: DocumentType): Promise<PickedFile | null>;
  /** Opens the system photo picker, which needs no permission. Resolves with null when the user cancels. */
  pickImage(): Promise<PickedFile | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Resolves with a unique URI, even for a repeated `fileName`. `encoding` applies to string content. */
  writeTemporaryFile(
    fileName: string,
    content: string | Uint8Array,
    encoding?: 'utf8' | 'base64',
  ): Promise<string>;
  /** Deletes the app's copy of a file, never the user's original. A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every file that the app, the pickers, the camera, the image normalizer or the printer created. */
  clearTemporaryFiles(): Promise<void>;
}
