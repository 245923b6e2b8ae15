interface NormalizedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageNormalizer {
  /**
   * Writes an upright JPEG copy of the image, reduced to a size that suits text recognition. The caller
   * deletes both files. Rejects when the image cannot be decoded.
   */
  normalizeImage(uri: string): Promise<NormalizedImage>;
}
