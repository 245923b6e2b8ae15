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

export interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Maps data to coordinates. Each point has a column of equal width. */
export interface ChartScale {
  columnWidth: number;
  /** Returns the centre of the column at `index`. */
  getX(index: number): number;
  getY(value: Kurus): number;
  /** Returns the index of the column nearest to `x`. */
  getIndex(x: number): number;
}

export function createChartScale(area: PlotArea, ticks: Kurus[], pointCount: number): ChartScale {
  const minTick = Math.min(...ticks);
  const maxTick = Math.max(...ticks);
  const columnWidth = area.width / pointCount;
  return {
    columnWidth,
    getX: (index) => area.left + (index + 0.5) * columnWidth,
    getY: (value) => area.top + (area.height * (maxTick - value)) / (maxTick - minTick),
    getIndex: (x) => Math.max(0, Math.min(pointCount - 1, Math.floor((x - area.left) / columnWidth))),
  };
}
