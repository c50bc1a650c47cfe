// The practice street's script, in metres and seconds.
import { ORIENTATIONS } from '@gapwise/shared/types';
import { SCAN_DURATION_MS } from '@gapwise/shared/vision/scan/environmentScan';
import { STAGING } from '../../dev/street/layout';
import {
  BLOCK_LENGTH_M,
  getStreetState,
  LOOP_DURATION_SEC,
} from '../../dev/street/script';

describe.each(ORIENTATIONS)('the practice street in %s', orientation => {
  const getState = (timeSec: number) =>
    getStreetState(timeSec, STAGING[orientation]);
  const states = Array.from({ length: LOOP_DURATION_SEC * 10 }, (_, index) =>
    getState(index / 10)
  );

  test('stands still for 2 s longer than the scan takes', () => {
    const laterState = getState(SCAN_DURATION_MS / 1000 + 2);

    expect(laterState.cameraZ).toBe(getState(0).cameraZ);
  });

  test('ends its loop as it began, one block further on', () => {
    const start = getState(0);
    const end = getState(LOOP_DURATION_SEC - 1e-6);

    expect(end.cameraZ - BLOCK_LENGTH_M).toBeCloseTo(start.cameraZ);
    expect(end.gapM).toBeCloseTo(start.gapM);
    expect(end.pedestrians[0].x).toBeCloseTo(start.pedestrians[0].x);
    expect(end.signalColor).toBe(start.signalColor);
  });

  test('stays more than a metre behind the car ahead', () => {
    expect(Math.min(...states.map(state => state.gapM))).toBeGreaterThan(1);
  });
});
