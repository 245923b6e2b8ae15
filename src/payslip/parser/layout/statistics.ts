/** Returns the value at half of the total weight, or 0 for no elements. */
export function findMedian<Element>(
  elements: Element[],
  getValue: (element: Element) => number,
  getWeight: (element: Element) => number = () => 1,
): number {
  const samples = elements
    .map((element) => ({ value: getValue(element), weight: getWeight(element) }))
    .sort((a, b) => a.value - b.value);
  let remainingWeight = samples.reduce((total, { weight }) => total + weight, 0) / 2;
  return samples.find(({ weight }) => (remainingWeight -= weight) <= 0)?.value ?? 0;
}

/** Returns the first element with the lowest cost. */
export function findMinimum<Element>(
  elements: Element[],
  getCost: (element: Element) => number,
): Element | undefined {
  let minimum: Element | undefined;
  let minCost = Infinity;
  for (const element of elements) {
    const cost = getCost(element);
    if (cost < minCost) {
      minimum = element;
      minCost = cost;
    }
  }
  return minimum;
}
