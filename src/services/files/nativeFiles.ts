import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Files } from './files';

const APP_DIRECTORY_NAME = 'Temporary';

/** Subdirectories of the cache. The rest of the cache holds fonts and assets that the running app needs. */
const TEMPORARY_DIRECTORY_NAMES = [APP_DIRECTORY_NAME, 'Camera', 'ImageManipulator', 'ImagePicker', 'Print'];

/** A `content:` URI from the Android document picker is the user's original, which `File.delete` would remove. */
function isAppCopy(uri: string): boolean {
  return uri.startsWith('file:');
}

function createUniqueDirectory(): Directory {
  const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

export const nativeFiles: Files = {
  async pickDocument(type) {
    // With copyToCacheDirectory, Android copies a file of any size on the main thread, and iOS leaves a second
    // copy in its inbox directory, whose location is known only from the picked URI.
    const { assets } = await getDocumentAsync({
      type: type === 'pdf' ? 'application/pdf' : '*/*',
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    if (isAppCopy(asset.uri)) {
      await file.move(createUniqueDirectory());
    }
    return {
      uri: isAppCopy(asset.uri) ? file.uri : asset.uri,
      name: asset.name,
      size: asset.size ?? file.size,
    };
  },

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { uri: asset.uri, name: asset.fileName ?? file.name, size: file.size };
  },

  readBytes: async (uri) => new File(uri).bytes(),

  readBase64: async (uri) => new File(uri).base64(),

  async writeTemporaryFile(fileName, content, encoding = 'utf8') {
    const file = new File(createUniqueDirectory(), fileName);
    file.create();
    file.write(content, { encoding });
    return file.uri;
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (isAppCopy(uri) && file.exists) {
      file.delete();
    }
  },

  async clearTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
