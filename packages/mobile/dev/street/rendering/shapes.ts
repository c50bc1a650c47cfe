// Flat-coloured polygons in street coordinates.
import { SHADOW_SLOPE, type Interval } from '../layout';
import { applyHaze } from './color';
import { projectX, projectY, type Point, type View } from './view';

export type Polygon = readonly Point[];

export interface Shape {
  color: string;
  polygons: Polygon[];
}

export const SHADOW_COLOR = '#1c254d52';
const MIN_VISIBLE_WIDTH_PX = 0.7;
const CIRCLE_VERTEX_COUNT = 16;

/** False when the polygon is beside the picture or too narrow to be seen. */
function isVisible(view: View, polygon: Polygon): boolean {
  let left = Infinity;
  let right = -Infinity;
  for (const point of polygon) {
    const x = projectX(view, point);
    left = Math.min(left, x);
    right = Math.max(right, x);
  }
  return Math.min(right, view.width) - Math.max(left, 0) > MIN_VISIBLE_WIDTH_PX;
}

export function fillPolygons(
  view: View,
  polygons: Polygon[],
  color: string
): void {
  const { context } = view;
  context.beginPath();
  for (const polygon of polygons) {
    if (!isVisible(view, polygon)) continue;
    context.moveTo(projectX(view, polygon[0]), projectY(view, polygon[0]));
    for (const point of polygon.slice(1)) {
      context.lineTo(projectX(view, point), projectY(view, point));
    }
  }
  context.fillStyle = color;
  context.fill();
}

/** Fills `shapes` in order, with the haze of the position `z`. */
export function fillShapes(view: View, shapes: Shape[], z: number): void {
  for (const { polygons, color } of shapes) {
    fillPolygons(view, polygons, applyHaze(color, z - view.cameraZ));
  }
}

export function createLevelRectangle(
  [left, right]: Interval,
  [near, far]: Interval,
  y = 0
): Polygon {
  return [
    [left, y, near],
    [right, y, near],
    [right, y, far],
    [left, y, far],
  ];
}

/** A rectangle that faces the camera. */
export function createFrontRectangle(
  [left, right]: Interval,
  [bottom, top]: Interval,
  z: number
): Polygon {
  return [
    [left, bottom, z],
    [right, bottom, z],
    [right, top, z],
    [left, top, z],
  ];
}

/** An upright rectangle that runs along the road. */
export function createSideRectangle(
  [near, far]: Interval,
  [bottom, top]: Interval,
  x: number
): Polygon {
  return [
    [x, bottom, near],
    [x, bottom, far],
    [x, top, far],
    [x, top, near],
  ];
}

/** `toPoint` positions the circle by mapping each vertex's planar offset. */
export function createCircle(
  radius: number,
  toPoint: (u: number, v: number) => Point
): Polygon {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return toPoint(radius * Math.cos(angle), radius * Math.sin(angle));
  });
}

export function castShadow([x, y, z]: Point): Point {
  return [x + y * SHADOW_SLOPE.x, 0, z + y * SHADOW_SLOPE.z];
}
