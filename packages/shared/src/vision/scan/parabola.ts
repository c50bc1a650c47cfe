// Least-squares fit of a parabola.

export interface Point {
  x: number;
  y: number;
}

/** y = curvature * x² + slope * x + offset */
export interface Parabola {
  curvature: number;
  slope: number;
  offset: number;
}

export function evaluateParabola(
  { curvature, slope, offset }: Parabola,
  x: number
): number {
  return curvature * x * x + slope * x + offset;
}

type Vector = [number, number, number];

function getDeterminant(
  [a, b, c]: Vector,
  [d, e, f]: Vector,
  [g, h, i]: Vector
): number {
  return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
}

/** Solves the normal equations by Cramer's rule. Requires three distinct x. */
export function fitParabola(points: readonly Point[]): Parabola {
  const sumMoments = (getValue: (point: Point) => number): Vector => {
    const moments: Vector = [0, 0, 0];
    for (const point of points) {
      const value = getValue(point);
      moments[0] += value;
      moments[1] += value * point.x;
      moments[2] += value * point.x * point.x;
    }
    return moments;
  };
  const constant = sumMoments(() => 1);
  const linear = sumMoments(({ x }) => x);
  const quadratic = sumMoments(({ x }) => x * x);
  const target = sumMoments(({ y }) => y);
  const determinant = getDeterminant(constant, linear, quadratic);
  return {
    offset: getDeterminant(target, linear, quadratic) / determinant,
    slope: getDeterminant(constant, target, quadratic) / determinant,
    curvature: getDeterminant(constant, linear, target) / determinant,
  };
}
