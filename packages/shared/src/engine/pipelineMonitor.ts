// Tells from the times of inferences whether detection is starting, running,
// slow, stalled or paused.
import type { PipelineState } from '../warnings/banner';

/** With the status polled every 250 ms, a stall shows within 2 s. */
export const STALL_TIMEOUT_MS = 1500;
/** Opening the camera and the first inference take longer than later ones. */
const STARTUP_TIMEOUT_MS = 5000;
/** The two limits differ so that the banner does not flicker between states. */
const SLOW_ENTRY_INTERVAL_MS = 300;
const SLOW_EXIT_INTERVAL_MS = 220;
const INTERVAL_SAMPLE_COUNT = 3;

export interface PipelineMonitor {
  recordInference(t: number): void;
  pause(): void;
  resume(t: number): void;
  getState(t: number): PipelineState;
}

export function createPipelineMonitor(): PipelineMonitor {
  let isPaused = false;
  let isSlow = false;
  let startT = 0;
  let lastInferenceT: number | null = null;
  // Consecutive intervals that contradict `isSlow`.
  let contradictionCount = 0;

  function recordInterval(intervalMs: number): void {
    const isContradiction = isSlow
      ? intervalMs < SLOW_EXIT_INTERVAL_MS
      : intervalMs > SLOW_ENTRY_INTERVAL_MS;
    contradictionCount = isContradiction ? contradictionCount + 1 : 0;
    if (contradictionCount >= INTERVAL_SAMPLE_COUNT) {
      isSlow = !isSlow;
      contradictionCount = 0;
    }
  }

  return {
    recordInference(t) {
      if (lastInferenceT !== null) recordInterval(t - lastInferenceT);
      lastInferenceT = t;
    },
    pause() {
      isPaused = true;
      lastInferenceT = null;
    },
    resume(t) {
      isPaused = false;
      startT = t;
    },
    getState(t) {
      if (isPaused) return 'paused';
      if (lastInferenceT === null) {
        return t - startT > STARTUP_TIMEOUT_MS ? 'stalled' : 'starting';
      }
      if (t - lastInferenceT > STALL_TIMEOUT_MS) return 'stalled';
      return isSlow ? 'slow' : 'running';
    },
  };
}
