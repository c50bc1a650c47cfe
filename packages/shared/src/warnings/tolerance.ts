// Threshold comparisons that hold at their boundaries. In floating point,
// 0.35 * 0.6 is not 0.21, and 0.45 - 0.4 is not 0.05.

const EPSILON = 1e-9;

export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold - EPSILON;
}

export function isAtMost(value: number, threshold: number): boolean {
  return value <= threshold + EPSILON;
}
