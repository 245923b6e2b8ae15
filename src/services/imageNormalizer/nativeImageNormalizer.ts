import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageNormalizer } from './imageNormalizer';

/** About 250 dpi for an A4 page, which keeps small print above the 16 pixels per character that ML Kit needs. */
const MAX_EDGE_PIXELS = 3000;
const JPEG_QUALITY = 0.92;

export const nativeImageNormalizer: ImageNormalizer = {
  async normalizeImage(sourceUri) {
    // Loading applies the EXIF orientation, so the rendered size is the upright size.
    const context = ImageManipulator.manipulate(sourceUri);
    let image = await context.renderAsync();
    try {
      if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
        const fullSizeImage = image;
        context.resize(image.width > image.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
        image = await context.renderAsync();
        fullSizeImage.release();
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, width, height };
    } finally {
      image.release();
      context.release();
    }
  },
};
