import fc from 'fast-check';

import { toKurus, toLira } from '../../payroll/money';
import { createChartScale, createTicks } from './scale';

test.each([
  ['positive values', [54_060, 56_102], [0, 20_000, 40_000, 60_000]],
  ['a value on a tick', [100_000], [0, 25_000, 50_000, 75_000, 100_000]],
  ['both signs', [-15_000, 54_000], [-20_000, 0, 20_000, 40_000, 60_000]],
  ['negative values', [-3_500], [-4_000, -3_000, -2_000, -1_000, 0]],
  ['zeros', [0, 0], [0, 10]],
])('creates round ticks for %s', (_, values, expectedTicks) => {
  expect(createTicks(values.map(toKurus)).map(toLira)).toEqual(expectedTicks);
});

test('encloses zero and any values in at most five ticks', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), (values) => {
      const ticks = createTicks(values);

      expect(ticks).toContain(0);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(values.filter((value) => value < ticks[0] || value > ticks.at(-1))).toEqual([]);
    }),
  );
});

describe('createChartScale', () => {
  const scale = createChartScale({ top: 10, height: 100 }, [-100, 0, 100], 12);

  test('maps the highest tick to the top and the lowest to the bottom', () => {
    expect([100, 0, -100].map(scale.getY)).toEqual([10, 60, 110]);
  });

  test('finds the column of its own centre', () => {
    expect(scale.getIndex(scale.getPosition(7))).toBe(7);
  });

  test('clamps a position outside the plot to the nearest column', () => {
    expect([-0.2, 1.5].map(scale.getIndex)).toEqual([0, 11]);
  });
});
