import type { Files, PickedFile } from '../src/services/files/files';
import type { ImageNormalizer } from '../src/services/imageNormalizer/imageNormalizer';

/** In-memory files. A picker returns the file queued by `queuePickedFile`, or null as if the user cancelled. */
export class FakeFiles implements Files {
  /** The files that exist, by URI. It is empty when no temporary file is left. */
  readonly contentByUri = new Map<string, Uint8Array>();
  private readonly queuedFiles: { name: string; content: Uint8Array; size: number }[] = [];
  private fileCount = 0;

  queuePickedFile(name: string, content: Uint8Array, size = content.length) {
    this.queuedFiles.push({ name, content, size });
  }

  async pickDocument(): Promise<PickedFile | null> {
    const file = this.queuedFiles.shift();
    if (!file) {
      return null;
    }
    return { uri: await this.writeTemporaryFile(file.name, file.content), name: file.name, size: file.size };
  }

  pickImage() {
    return this.pickDocument();
  }

  async readBytes(uri: string) {
    const content = this.contentByUri.get(uri);
    if (!content) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return content;
  }

  async readBase64(uri: string) {
    return Buffer.from(await this.readBytes(uri)).toString('base64');
  }

  async writeTemporaryFile(fileName: string, content: string | Uint8Array, encoding?: 'utf8' | 'base64') {
    const uri = `file:///cache/${++this.fileCount}/${fileName}`;
    this.contentByUri.set(
      uri,
      new Uint8Array(typeof content === 'string' ? Buffer.from(content, encoding) : content),
    );
    return uri;
  }

  async deleteFile(uri: string) {
    this.contentByUri.delete(uri);
  }

  async clearTemporaryFiles() {
    this.contentByUri.clear();
  }
}

/** Copies the image unchanged, so that a test can check that the copy is deleted. */
export function createFakeImageNormalizer(files: Files): ImageNormalizer {
  return {
    normalizeImage: async (uri) => ({
      uri: await files.writeTemporaryFile('normalized.jpg', await files.readBytes(uri)),
      width: 2000,
      height: 3000,
    }),
  };
}
