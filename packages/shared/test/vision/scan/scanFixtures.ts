// Runs the environment scan on generated frames.
import type { Frame, RawDetection } from '../../../src/types';
import {
  createEnvironmentScan,
  SCAN_DURATION_MS,
  type ScanState,
} from '../../../src/vision/scan/environmentScan';

const FRAME_INTERVAL_MS = 250;

interface ScanOptions {
  getDetections?(t: number): RawDetection[];
  durationMs?: number;
}

/** Returns the state after each frame. */
export function runScan(
  getFrame: (t: number) => Frame,
  { getDetections = () => [], durationMs = SCAN_DURATION_MS }: ScanOptions = {}
): (ScanState & { t: number })[] {
  const scan = createEnvironmentScan();
  return Array.from(
    { length: durationMs / FRAME_INTERVAL_MS + 1 },
    (_, index) => {
      const t = index * FRAME_INTERVAL_MS;
      return { t, ...scan.addFrame(t, getFrame(t), getDetections(t)) };
    }
  );
}

export function getProposedCells(states: ScanState[]): boolean[] {
  const state = states[states.length - 1];
  if (state.status !== 'done')
    throw new Error(`Expected status "done", got "${state.status}"`);
  return state.cells;
}
