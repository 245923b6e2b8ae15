import { readPdfPages } from './readPdfPages';

const SOURCE = { base64: 'AAAA' };

test('reads the pages in order', async () => {
  const methods = {
    openDocument: async () => ({ pageCount: 2 }),
    readPage: async (pageIndex: number) => ({ kind: 'image', jpegBase64: `page${pageIndex}` }),
  };

  expect(await readPdfPages(methods, SOURCE, {})).toMatchObject([
    { jpegBase64: 'page0' },
    { jpegBase64: 'page1' },
  ]);
});

test('turns a failure from the DOM into an error with its code', async () => {
  const methods = {
    openDocument: async () => ({ errorCode: 'passwordRequired', message: 'No password given' }),
  };

  await expect(readPdfPages(methods, SOURCE, {})).rejects.toMatchObject({ code: 'passwordRequired' });
});
