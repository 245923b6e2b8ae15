import type { Files, PickedFile } from '../../src/services/files/files';

/** Object URLs stand in for the files in the cache directory. */
const objectUrls = new Set<string>();

function storeBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  objectUrls.add(uri);
  return uri;
}

function revokeObjectUrl(uri: string): void {
  URL.revokeObjectURL(uri);
  objectUrls.delete(uri);
}

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    const resolveSelection = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { uri: storeBlob(file), name: file.name, size: file.size } : null);
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

async function readBase64(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const browserFiles: Files = {
  pickDocument: (type) => pickFile(type === 'pdf' ? 'application/pdf' : ''),
  pickImage: () => pickFile('image/*'),
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  readBase64,
  async writeTemporaryFile(_fileName, content, encoding) {
    const isBase64 = typeof content === 'string' && encoding === 'base64';
    const part = isBase64 ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
    return storeBlob(new Blob([part as BlobPart]));
  },
  deleteFile: async (uri) => revokeObjectUrl(uri),
  clearTemporaryFiles: async () => objectUrls.forEach(revokeObjectUrl),
};
