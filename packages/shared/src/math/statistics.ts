// Small statistics over lists. Each returns 0 for an empty list.

/** `quantile` is at least 0 and below 1. */
export function getQuantile(
  values: ArrayLike<number>,
  quantile: number
): number {
  return (
    new Float32Array(values).sort()[Math.floor(values.length * quantile)] ?? 0
  );
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

export function getMean(values: readonly number[]): number {
  return (
    values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length)
  );
}

/** Returns the share of `items` that satisfy `predicate`. */
export function getShare<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean
): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}
