import { createTextBox, isTextLayerUsable } from './textLayer';

const AMOUNTS = 'Brüt 64.000,00 SGK 8.960,00 Net 50.216,27';

test('centres a box on its run of text', () => {
  const box = createTextBox('Net', 30, [10, 0, 0, -10, 100, 200]);

  expect(box).toEqual({ text: 'Net', x: 115, y: 196.5, width: 30, height: 10, angle: 0 });
});

test('gives text on a rotated page its angle', () => {
  const box = createTextBox('Net', 30, [0, 10, 10, 0, 100, 200]);

  expect(box).toMatchObject({ x: expect.closeTo(103.5), y: 215, angle: Math.PI / 2 });
});

test.each([
  ['amounts over a logo', { text: AMOUNTS, hasImage: true }],
  ['one amount on a continuation page', { text: 'Net Ödenen 50.216,27' }],
])('uses a text layer with %s', (_description, summary) => {
  expect(isTextLayerUsable({ hasImage: false, isInvisible: false, ...summary })).toBe(true);
});

test.each([
  ['only a dated footer', { text: 'Tarandı 15.03.2026' }],
  ['one amount over a scan', { text: 'Sürüm 2.10', hasImage: true }],
  ["a scanner's invisible text", { text: AMOUNTS, hasImage: true, isInvisible: true }],
  ['letters without a Unicode map', { text: AMOUNTS.replace(/\p{L}/gu, '\ue001') }],
])('rejects a text layer with %s', (_description, summary) => {
  expect(isTextLayerUsable({ hasImage: false, isInvisible: false, ...summary })).toBe(false);
});
