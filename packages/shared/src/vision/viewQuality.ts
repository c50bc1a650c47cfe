// Measures a frame's brightness and sharpness, and decides from a series of
// measurements whether the camera's view is unclear.
import type { Frame } from '../types';

export interface ViewQuality {
  /** Mean luma, from 0 to 255. */
  brightness: number;
  /**
   * Fine detail relative to the contrast of edges: 0.2 to 1 in focus, about
   * 0.04 when blurred, and 0 for a featureless frame.
   */
  sharpness: number;
}

/** An unlit road at night measures about 4. */
const MIN_BRIGHTNESS = 10;
const MIN_SHARPNESS = 0.1;

/** Sets the cost of a measurement, which runs on every frame without a JIT. */
const PROBE_COUNT = 1300;
const PROBE_RADIUS_PX = 4;
/** A probe whose ends differ by more than this lies on an edge. */
const MIN_EDGE_STEP = 12;
/** Detail energy of sensor noise with a standard deviation of 6. */
const MAX_NOISE_ENERGY = 216;
/** Added to each probe's step energy, so that a featureless frame scores 0. */
const STEP_ENERGY_FLOOR = 4;

/** Longer than a wiper's pass or the shadow of a bridge. */
const DARK_DURATION_MS = 1000;
const BLUR_DURATION_MS = 5000;
/** A poor view ends this long after its last frame. */
const RECOVERY_DURATION_MS = 400;

/**
 * Each probe reads five green values along a diagonal. Its "step" is the
 * difference between the ends, which survives blur. Its "detail" is the second
 * difference at the centre, which does not. Detail away from edges is taken as
 * sensor noise and subtracted.
 */
export function measureViewQuality(frame: Frame): ViewQuality {
  const { pixels, width, height } = frame;
  const spacing = Math.max(
    1,
    Math.round(Math.sqrt((width * height) / PROBE_COUNT))
  );
  const stride = spacing * 4;
  const nearOffset = (width + 1) * 4;
  const farOffset = nearOffset * PROBE_RADIUS_PX;
  const minEdgeEnergy = MIN_EDGE_STEP * MIN_EDGE_STEP;
  let lumaSum = 0;
  let edgeCount = 0;
  let edgeStepEnergy = 0;
  let edgeDetailEnergy = 0;
  let flatCount = 0;
  let flatDetailEnergy = 0;
  let rowIndex = 0;
  for (let y = PROBE_RADIUS_PX; y < height - PROBE_RADIUS_PX; y += spacing) {
    // Staggered rows keep a vertical edge from falling between the probes.
    const startX = PROBE_RADIUS_PX + (rowIndex++ % spacing);
    const start = (y * width + startX) * 4 + 1;
    const end = ((y + 1) * width - PROBE_RADIUS_PX) * 4;
    for (let index = start; index < end; index += stride) {
      const doubleGreen = 2 * pixels[index];
      const detail =
        doubleGreen - pixels[index - nearOffset] - pixels[index + nearOffset];
      const step = pixels[index + farOffset] - pixels[index - farOffset];
      if (step * step > minEdgeEnergy) {
        edgeCount++;
        edgeStepEnergy += step * step;
        edgeDetailEnergy += detail * detail;
      } else {
        flatCount++;
        flatDetailEnergy += detail * detail;
      }
      lumaSum += pixels[index - 1] + doubleGreen + pixels[index + 1];
    }
  }

  const probeCount = Math.max(1, edgeCount + flatCount);
  const noiseEnergy = Math.min(
    flatDetailEnergy / Math.max(1, flatCount),
    MAX_NOISE_ENERGY
  );
  const detailEnergy =
    edgeDetailEnergy + flatDetailEnergy - noiseEnergy * probeCount;
  const stepEnergy = edgeStepEnergy + STEP_ENERGY_FLOOR * probeCount;
  return {
    brightness: lumaSum / (4 * probeCount),
    sharpness: Math.sqrt(Math.max(0, detailEnergy) / stepEnergy),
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
