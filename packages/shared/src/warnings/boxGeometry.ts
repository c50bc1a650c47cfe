// Measures of boxes, in fractions of the frame.
import type { Box } from '../types';

export function getCenterX(box: Box): number {
  return box.x + box.w / 2;
}

export function getCenterY(box: Box): number {
  return box.y + box.h / 2;
}

export function getBottom(box: Box): number {
  return box.y + box.h;
}

export function getArea(box: Box): number {
  return box.w * box.h;
}

export function getIntersectionArea(a: Box, b: Box): number {
  const width = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  if (width <= 0) return 0;
  const height = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return height <= 0 ? 0 : width * height;
}

/** Intersection over union. */
export function getIou(a: Box, b: Box): number {
  const intersection = getIntersectionArea(a, b);
  if (intersection === 0) return 0;
  return intersection / (getArea(a) + getArea(b) - intersection);
}

/** Shortest distance between the edges of two boxes; 0 when they overlap. */
export function getEdgeGap(a: Box, b: Box): number {
  const gapX = Math.max(0, a.x - b.x - b.w, b.x - a.x - a.w);
  const gapY = Math.max(0, a.y - b.y - b.h, b.y - a.y - a.h);
  return Math.sqrt(gapX * gapX + gapY * gapY);
}

/** The smallest box around both `a` and `b`. */
export function getEnclosingBox(a: Box, b: Box): Box {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    w: Math.max(a.x + a.w, b.x + b.w) - x,
    h: Math.max(a.y + a.h, b.y + b.h) - y,
  };
}

/** The part of `box` inside the frame; null if none, or if `box` is not finite. */
export function clipToFrame(box: Box): Box | null {
  const right = box.x + box.w;
  const bottom = box.y + box.h;
  if (!Number.isFinite(right + bottom) || box.w <= 0 || box.h <= 0) return null;
  if (box.x >= 0 && box.y >= 0 && right <= 1 && bottom <= 1) return box;

  const x = Math.max(0, box.x);
  const y = Math.max(0, box.y);
  const w = Math.min(1, right) - x;
  const h = Math.min(1, bottom) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}
