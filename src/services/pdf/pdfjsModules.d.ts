// plugins/inlinePdfjsData.js turns the data file imports into base64 strings.
declare module 'pdfjs-dist/standard_fonts/*' {
  const base64: string;
  export default base64;
}

declare module 'pdfjs-dist/wasm/*' {
  const base64: string;
  export default base64;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
