import { type Kurus, toKurus } from '../../payroll/money';

const MAX_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 2.5, 5];
const MIN_STEP_MAGNITUDE = toKurus(10);

/** Returns round, evenly spaced ticks in ascending order, which include zero and enclose all `values`. */
export function createTicks(values: Kurus[]): Kurus[] {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  for (let magnitude = MIN_STEP_MAGNITUDE; ; magnitude *= 10) {
    for (const step of STEP_FACTORS.map((factor) => factor * magnitude)) {
      const firstIndex = Math.floor(minValue / step);
      const intervalCount = Math.max(1, Math.ceil(maxValue / step) - firstIndex);
      if (intervalCount <= MAX_INTERVAL_COUNT) {
        return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
      }
    }
  }
}

/** Each point has a column of equal width. Horizontal positions are relative, so drawing needs no measured width. */
export interface ChartScale {
  /** Returns the centre of the column at `index`, as a fraction of the plot's width. */
  getPosition(index: number): number;
  /** Returns the index of the column nearest to `position`. */
  getIndex(position: number): number;
  getY(value: Kurus): number;
}

export function createChartScale(
  plot: { top: number; height: number },
  ticks: Kurus[],
  pointCount: number,
): ChartScale {
  const minTick = Math.min(...ticks);
  const maxTick = Math.max(...ticks);
  return {
    getPosition: (index) => (index + 0.5) / pointCount,
    getIndex: (position) => Math.max(0, Math.min(pointCount - 1, Math.floor(position * pointCount))),
    getY: (value) => plot.top + (plot.height * (maxTick - value)) / (maxTick - minTick),
  };
}

export function toPercentage(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}
