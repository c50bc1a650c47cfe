// Draws street scenes as frames. A scene maps a point, in fractions of the
// frame, to its colour, so scenes can be layered, shifted and dimmed.
import type { Box, Frame } from '../../src/types';

export type Color = readonly [red: number, green: number, blue: number];
export type Scene = (x: number, y: number) => Color;
/** Opacity at a point; values outside 0 to 1 are clamped. */
export type Shape = (x: number, y: number) => number;

export const LANDSCAPE = { width: 256, height: 144 };
export const PORTRAIT = { width: 144, height: 256 };

export const createGrey = (level: number): Color => [level, level, level];
export const BLACK = createGrey(8);

// Jest's sandbox makes each access to a global slow.
const { floor, hypot, imul, max, min } = Math;

/** A repeatable pseudo-random value from 0 to 1 for a pair of integers. */
function hashPoint(x: number, y: number): number {
  const mixed = imul(x, 374761393) + imul(y, 668265263);
  return (imul(mixed ^ (mixed >>> 13), 1274126177) >>> 0) / 2 ** 32;
}

/** Sky, a row of buildings, and worn asphalt in the lower half. */
export const street: Scene = (x, y) => {
  if (y < 0.2) return [170, 200, 235];
  if (y < 0.5)
    return createGrey(70 + 130 * hashPoint(floor(x * 50), floor(y * 40)));
  return createGrey(95 + 30 * hashPoint(floor(x * 120), floor(y * 90)));
};

export function createRectangle(box: Box): Shape {
  return (x, y) =>
    x >= box.x && x < box.x + box.w && y >= box.y && y < box.y + box.h ? 1 : 0;
}

/** `softness` is the width of the outline, as a share of the radius. */
export function createEllipse(
  centerX: number,
  centerY: number,
  radius: number,
  softness = 0.01
): Shape {
  return (x, y) =>
    0.5 + (1 - hypot(x - centerX, y - centerY) / radius) / softness;
}

/** Everything below a line that is at `top` in the middle and `drop` lower at the sides. */
export function createBonnet(top: number, drop: number): Shape {
  return (x, y) => (y >= top + drop * (2 * x - 1) ** 2 ? 1 : 0);
}

export function paintShape(
  scene: Scene,
  shape: Shape,
  fill: Color | Scene
): Scene {
  return (x, y) => {
    const background = scene(x, y);
    const opacity = min(1, max(0, shape(x, y)));
    if (opacity === 0) return background;
    const color = typeof fill === 'function' ? fill(x, y) : fill;
    const mixChannel = (channel: number) =>
      background[channel] + opacity * (color[channel] - background[channel]);
    return [mixChannel(0), mixChannel(1), mixChannel(2)];
  };
}

export function scaleExposure(scene: Scene, gain: number): Scene {
  return (x, y) => {
    const [red, green, blue] = scene(x, y);
    return [red * gain, green * gain, blue * gain];
  };
}

/** Adds uniform noise of ±`amplitude`, in a different pattern for each `seed`. */
export function addNoise(frame: Frame, amplitude: number, seed = 0): Frame {
  const pixels = frame.pixels.map((value, index) =>
    min(255, max(0, value + amplitude * (2 * hashPoint(index, seed) - 1)))
  );
  return { ...frame, pixels };
}

export function renderFrame(
  scene: Scene,
  { width, height } = LANDSCAPE
): Frame {
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels.set(
        scene((x + 0.5) / width, (y + 0.5) / height),
        (y * width + x) * 4
      );
    }
  }
  return {
    pixels: new Uint8Array(pixels.buffer),
    width,
    height,
    camera: { aspect: width / height, fovDeg: 67 },
  };
}

/** Two passes of a 7 px box filter in each direction. */
export function blurFrame(frame: Frame): Frame {
  const rowStride = frame.width * 4;
  let { pixels } = frame;
  for (const stride of [4, rowStride, 4, rowStride]) {
    pixels = pixels.map((value, index, source) => {
      let sum = 0;
      for (let offset = -3; offset <= 3; offset++)
        sum += source[index + offset * stride] ?? value;
      return sum / 7 + 0.5;
    });
  }
  return { ...frame, pixels };
}
