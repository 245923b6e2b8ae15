// ML Kit copes with shadows and table rules by itself; tesseract needs them removed first.

const BACKGROUND_BLUR_PIXELS = 25;
const INK_THRESHOLD = 200;
/** Connected ink that spans more than this share of the image's longer edge is a rule, not a character. */
const MIN_RULE_SHARE = 0.06;
const CHANNEL_COUNT = 4;

/** Divides the image by a blurred copy of itself, which turns unevenly lit paper white. */
function drawEvenlyLit(context: CanvasRenderingContext2D, image: ImageBitmap): void {
  context.filter = 'grayscale(1)';
  context.drawImage(image, 0, 0);
  context.filter = `grayscale(1) invert(1) blur(${BACKGROUND_BLUR_PIXELS}px)`;
  context.globalCompositeOperation = 'color-dodge';
  context.drawImage(image, 0, 0);
}

/** Returns the pixel indexes of the ink connected to `startIndex`, and clears them in `inkMask`. */
function takeComponent(inkMask: Uint8Array, width: number, startIndex: number): number[] {
  const component = [startIndex];
  inkMask[startIndex] = 0;
  for (const index of component) {
    for (const neighbour of [index - 1, index + 1, index - width, index + width]) {
      if (inkMask[neighbour] === 1) {
        inkMask[neighbour] = 0;
        component.push(neighbour);
      }
    }
  }
  return component;
}

function measureRange(values: number[]): number {
  return values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
}

function eraseRules({ data, width, height }: ImageData): void {
  const minRuleLength = Math.max(width, height) * MIN_RULE_SHARE;
  const inkMask = new Uint8Array(width * height).map((_, index) =>
    data[index * CHANNEL_COUNT]! < INK_THRESHOLD ? 1 : 0,
  );
  for (let index = inkMask.indexOf(1); index >= 0; index = inkMask.indexOf(1, index)) {
    const component = takeComponent(inkMask, width, index);
    const componentWidth = measureRange(component.map((pixel) => pixel % width));
    const componentHeight = measureRange(component) / width;
    if (Math.max(componentWidth, componentHeight) > minRuleLength) {
      component.forEach((pixel) => data.fill(255, pixel * CHANNEL_COUNT, (pixel + 1) * CHANNEL_COUNT));
    }
  }
}

export async function cleanImage(imageUri: string): Promise<HTMLCanvasElement> {
  const image = await createImageBitmap(await (await fetch(imageUri)).blob());
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  drawEvenlyLit(context, image);
  const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
  eraseRules(pixels);
  context.putImageData(pixels, 0, 0);
  return canvas;
}
