import { ImageManipulator } from 'expo-image-manipulator';

import { nativeImageNormalizer } from './nativeImageNormalizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  let scale = 1;
  ImageManipulator.manipulate.mockReturnValue({
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => {
      const size = { width: width * scale, height: height * scale };
      return {
        ...size,
        release: jest.fn(),
        saveAsync: async ({ format }) => ({ ...size, uri: `copy.${format}` }),
      };
    },
    release: jest.fn(),
  });
}

test.each([
  ['reduces a large portrait image', [6000, 8000], [2250, 3000]],
  ['reduces a large landscape image', [8000, 6000], [3000, 2250]],
  ['does not enlarge a small image', [1200, 1600], [1200, 1600]],
])('%s', async (_title, sourceSize, [width, height]) => {
  mockSourceImage(...sourceSize);

  expect(await nativeImageNormalizer.normalizeImage('photo.heic')).toEqual({
    uri: 'copy.jpeg',
    width,
    height,
  });
});
