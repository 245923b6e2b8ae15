import type { TextBox, TextPage } from '../../types';
import { findMedian, findMinimum } from './statistics';

/** Text that deviates more from the page's direction is a watermark or a vertical heading. In radians. */
const MAX_ANGLE_DEVIATION = 0.35;
/** The search range of the row slope, with and without angles from the source. */
const REFINEMENT_RANGE = 0.012;
const FULL_RANGE = 0.2;
const SLOPE_STEP = 0.002;
/** Boxes further apart, in text heights, can line up with the neighbouring row at a wrong slope. */
const NEIGHBOUR_DISTANCE = 12;

/** The slope of the rows in the upper and the lower half of a page; perspective makes them differ. */
interface RowSlopes {
  upper: number;
  lower: number;
}

function wrapAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

function findMedianAngle(boxes: TextBox[]): number {
  const angledBoxes = boxes.filter((box) => box.angle !== undefined);
  return findMedian(
    angledBoxes,
    (box) => box.angle ?? 0,
    (box) => box.width,
  );
}

function rotateBoxes(boxes: TextBox[], angle: number): TextBox[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return boxes.map((box) => ({
    ...box,
    x: box.x * cos + box.y * sin,
    y: box.y * cos - box.x * sin,
    angle: box.angle === undefined ? undefined : wrapAngle(box.angle - angle),
  }));
}

/** Undoes the quarter turn first, because the median of angles is meaningless around ±π. */
function rotateUpright(boxes: TextBox[]): TextBox[] {
  const measureDeviation = (turn: number): number =>
    boxes.reduce(
      (total, box) => total - box.text.length * Math.cos((box.angle ?? turn + Math.PI / 2) - turn),
      0,
    );
  const quarterTurn = findMinimum([0, Math.PI / 2, Math.PI, -Math.PI / 2], (turn) =>
    Math.round(measureDeviation(turn)),
  );
  const turnedBoxes = rotateBoxes(boxes, quarterTurn ?? 0);
  return rotateBoxes(turnedBoxes, findMedianAngle(turnedBoxes));
}

/** Returns a cost that is lowest when neighbours in `boxes`, which is sorted by x, share a row at `slope`. */
function createNeighbourCost(boxes: TextBox[], textHeight: number): (slope: number) => number {
  const offsets = boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1, index + 60)
      .map((other) => ({ dx: other.x - box.x, dy: other.y - box.y }))
      .filter(({ dx, dy }) => dx < NEIGHBOUR_DISTANCE * textHeight && Math.abs(dy) < dx * FULL_RANGE),
  );
  return (slope) =>
    offsets.reduce((cost, { dx, dy }) => cost + Math.min(Math.abs(dy - dx * slope), textHeight / 2), 0);
}

/** Returns a cost that is lowest when many boxes share the same y. */
function measureRowScatter(boxes: TextBox[], textHeight: number): number {
  const sortedYs = Float64Array.from(boxes, (box) => box.y).sort();
  const tolerance = textHeight / 2;
  let cost = 0;
  for (let first = 0; first < sortedYs.length; first++) {
    const lastIndex = Math.min(first + 20, sortedYs.length - 1);
    for (
      let second = first + 1;
      second <= lastIndex && sortedYs[second]! - sortedYs[first]! < tolerance;
      second++
    ) {
      cost -= tolerance - (sortedYs[second]! - sortedYs[first]!);
    }
  }
  return cost;
}

/** Lists slopes in order of their distance from `centre`, so that a tie keeps the smaller correction. */
function listSlopes(centre: number, range: number): number[] {
  const stepCount = Math.round(range / SLOPE_STEP);
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => centre + Math.ceil(index / 2) * SLOPE_STEP * (index % 2 === 0 ? 1 : -1),
  );
}

function levelRows(boxes: TextBox[], textHeight: number): TextBox[] {
  const centreX = findMedian(boxes, (box) => box.x);
  const centreY = findMedian(boxes, (box) => box.y);
  const upperBoxes = boxes.filter((box) => box.y <= centreY);
  const lowerBoxes = boxes.filter((box) => box.y > centreY);
  const upperY = findMedian(upperBoxes, (box) => box.y);
  const halfDistance = Math.max(findMedian(lowerBoxes, (box) => box.y) - upperY, 4 * textHeight);
  const applySlopes = ({ upper, lower }: RowSlopes): TextBox[] =>
    boxes.map((box) => {
      const slope = upper + ((lower - upper) * (box.y - upperY)) / halfDistance;
      return { ...box, y: box.y - (box.x - centreX) * slope };
    });
  const selectBest = (candidates: RowSlopes[]): RowSlopes =>
    findMinimum(candidates, (slopes) => measureRowScatter(applySlopes(slopes), textHeight)) ?? candidates[0]!;

  const reported = { upper: findMedianAngle(upperBoxes), lower: findMedianAngle(lowerBoxes) };
  const offsets = listSlopes(0, REFINEMENT_RANGE);
  const shifted = selectBest(
    offsets.map((step) => ({ upper: reported.upper + step, lower: reported.lower + step })),
  );
  const converging = selectBest(
    offsets.map((step) => ({ upper: shifted.upper + step, lower: shifted.lower - step })),
  );
  return applySlopes(converging);
}

/** Returns the page's boxes with rotation, skew and perspective removed, so that a row has one y. */
export function straightenPage({ source, boxes }: TextPage): TextBox[] {
  const uprightBoxes = rotateUpright(boxes)
    .filter(({ angle = 0 }) => Math.abs(angle) < MAX_ANGLE_DEVIATION)
    .sort((a, b) => a.x - b.x);
  if (source === 'textLayer') {
    return uprightBoxes;
  }
  const textHeight = findMedian(uprightBoxes, (box) => box.height);
  if (uprightBoxes.some((box) => box.angle !== undefined)) {
    return levelRows(uprightBoxes, textHeight);
  }
  const slope = findMinimum(listSlopes(0, FULL_RANGE), createNeighbourCost(uprightBoxes, textHeight)) ?? 0;
  return levelRows(rotateBoxes(uprightBoxes, Math.atan(slope)), textHeight);
}
