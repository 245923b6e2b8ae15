/** The URL path under which the preview serves the OCR assets. */
export const OCR_ASSET_PATH = '/ocr';

/** Each served file name, and the package file that it comes from. By default tesseract.js loads these from a CDN. */
export const OCR_ASSET_MODULES = {
  'worker.js': 'tesseract.js/dist/worker.min.js',
  'core.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tur.traineddata.gz': '@tesseract.js-data/tur/4.0.0_best_int/tur.traineddata.gz',
};
