// Measures a frame's brightness and sharpness, and decides from a series of
// measurements whether the camera's view is unclear.
import type { Frame } from '../types';

export interface ViewQuality {
  /** Mean luma, from 0 to 255. */
  brightness: number;
  /**
   * Fine detail relative to coarse detail, independent of exposure: about 0.5
   * in focus, 0.1 when blurred, and 0 for a featureless frame.
   */
  sharpness: number;
}

/** An unlit road at night measures about 4. */
const MIN_BRIGHTNESS = 10;
const MIN_SHARPNESS = 0.2;

/** Sets the cost of a measurement, which runs on every frame without a JIT. */
const PROBE_COUNT = 1200;
const COARSE_RADIUS_PX = 3;
/** A second difference up to this size may be sensor noise. */
const NOISE_LEVEL = 3;
/** Coarse energy per probe that is added, so that a flat frame scores 0. */
const COARSE_ENERGY_FLOOR = 1;

/** Longer than a wiper's pass or the shadow of a bridge. */
const DARK_DURATION_MS = 1000;
const BLUR_DURATION_MS = 5000;
/** A poor view ends this long after its last frame. */
const RECOVERY_DURATION_MS = 400;

export function measureViewQuality(frame: Frame): ViewQuality {
  const { pixels, width, height } = frame;
  const spacing = Math.max(
    1,
    Math.round(Math.sqrt((width * height) / PROBE_COUNT))
  );
  // Diagonal neighbours respond to both horizontal and vertical edges.
  const fineOffset = (width + 1) * 4;
  const coarseOffset = fineOffset * COARSE_RADIUS_PX;
  const noiseEnergy = NOISE_LEVEL * NOISE_LEVEL;
  const stride = spacing * 4;
  let probeCount = 0;
  let lumaSum = 0;
  let fineEnergy = 0;
  let coarseEnergy = 0;
  let row = 0;
  for (let y = COARSE_RADIUS_PX; y < height - COARSE_RADIUS_PX; y += spacing) {
    // Staggered rows keep a vertical edge from falling between the probes.
    const startX = COARSE_RADIUS_PX + (row++ % spacing);
    const rowEnd = ((y + 1) * width - COARSE_RADIUS_PX) * 4;
    for (
      let index = (y * width + startX) * 4 + 1;
      index < rowEnd;
      index += stride
    ) {
      const doubleGreen = 2 * pixels[index];
      const fine =
        doubleGreen - pixels[index - fineOffset] - pixels[index + fineOffset];
      const coarse =
        doubleGreen -
        pixels[index - coarseOffset] -
        pixels[index + coarseOffset];
      if (fine * fine > noiseEnergy) fineEnergy += fine * fine;
      coarseEnergy += coarse * coarse;
      lumaSum += pixels[index - 1] + doubleGreen + pixels[index + 1];
      probeCount++;
    }
  }
  if (probeCount === 0) return { brightness: 0, sharpness: 0 };
  return {
    brightness: lumaSum / (4 * probeCount),
    sharpness: Math.sqrt(
      fineEnergy / (coarseEnergy + COARSE_ENERGY_FLOOR * probeCount)
    ),
  };
}

function isDark(quality: ViewQuality): boolean {
  return quality.brightness < MIN_BRIGHTNESS;
}

/** True when this one frame is dark, blurred or featureless. */
export function isPoorView(quality: ViewQuality): boolean {
  return isDark(quality) || quality.sharpness < MIN_SHARPNESS;
}

export interface ViewMonitor {
  update(t: number, quality: ViewQuality): void;
  isUnclear(): boolean;
  reset(): void;
}

/** The times of the first and the latest frame for which a condition held. */
interface Span {
  startT: number;
  endT: number;
}

function updateSpan(
  span: Span | null,
  t: number,
  isActive: boolean
): Span | null {
  if (isActive) return { startT: span?.startT ?? t, endT: t };
  return span && t - span.endT < RECOVERY_DURATION_MS ? span : null;
}

function hasLasted(span: Span | null, durationMs: number): boolean {
  return span !== null && span.endT - span.startT >= durationMs;
}

export function createViewMonitor(): ViewMonitor {
  let darkSpan: Span | null = null;
  let poorSpan: Span | null = null;
  return {
    update(t, quality) {
      darkSpan = updateSpan(darkSpan, t, isDark(quality));
      poorSpan = updateSpan(poorSpan, t, isPoorView(quality));
    },
    isUnclear: () =>
      hasLasted(darkSpan, DARK_DURATION_MS) ||
      hasLasted(poorSpan, BLUR_DURATION_MS),
    reset() {
      darkSpan = null;
      poorSpan = null;
    },
  };
}
