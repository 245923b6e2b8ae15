const { readFileSync } = require('node:fs');

const DATA_FILE_PATTERN = /^pdfjs-dist\/(standard_fonts|wasm)\//;

/**
 * A Babel plugin that turns the default import of a pdfjs font or WebAssembly file into a base64 string. A DOM
 * component is loaded from a `file:` URL, from which `fetch` cannot read assets.
 */
module.exports = function inlinePdfjsData({ template, types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        if (DATA_FILE_PATTERN.test(source.value)) {
          const base64 = types.stringLiteral(readFileSync(require.resolve(source.value), 'base64'));
          path.replaceWith(template.statement.ast`const ${specifiers[0].local} = ${base64};`);
        }
      },
    },
  };
};
