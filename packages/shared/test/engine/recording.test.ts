import { MAX_STORED_EVENTS } from '../../src/session/sessionSchema';
import { MAX_UNWATCHED_SPANS } from '../../src/session/watchLog';
import {
  createDetection,
  createRoadUser,
  DARK_VIEW,
  GREEN_CAR,
  RED_CAR,
  startTestDrive,
  YELLOW_CAR,
} from './testDrive';

it('records the start, the end and whole seconds of duration', () => {
  const drive = startTestDrive();
  drive.advanceTime(29_900);
  expect(drive.buildSession()).toMatchObject({
    startedAt: '2026-05-01T12:00:00.000Z',
    endedAt: '2026-05-01T12:00:29.900Z',
    durationSec: 29,
  });
});

it('records the warning style', () => {
  const drive = startTestDrive({ warningStyle: 'speed-aware' });
  expect(drive.buildSession().warningStyle).toBe('speed-aware');
});

it('leaves a snapshot unchanged as the drive goes on', () => {
  const drive = startTestDrive();
  const snapshot = drive.buildSession();
  const snapshotJson = JSON.stringify(snapshot);
  drive.advanceTime(5000);
  drive.repeatInference(5, [RED_CAR]);
  expect(JSON.stringify(snapshot)).toBe(snapshotJson);
});

describe('events', () => {
  it.each([
    [
      'an approach through each level',
      [GREEN_CAR, YELLOW_CAR, RED_CAR],
      [1, 1, 1],
    ],
    ['green straight to red', [GREEN_CAR, RED_CAR], [1, 0, 1]],
    [
      'a car first seen red that moves away',
      [RED_CAR, YELLOW_CAR, GREEN_CAR],
      [0, 0, 1],
    ],
  ])('are counted for %s', (_, cars, expectedCounts) => {
    const drive = startTestDrive();
    for (const car of cars) drive.repeatInference(6, [car]);
    const { greenCount, yellowCount, redCount } = drive.buildSession();
    expect([greenCount, yellowCount, redCount]).toEqual(expectedCounts);
  });

  it('hold the time, class, speed, position and range, rounded', () => {
    const drive = startTestDrive();
    drive.reportSpeed(32.123);
    drive.repeatInference(3, [createRoadUser('person', 0.25)], {
      intervalMs: 100.1,
    });
    expect(drive.buildSession().events).toEqual([
      {
        t: 300,
        level: 'red',
        cls: 'person',
        speedKmh: 32.1,
        position: 'ahead',
        rangeM: 7.4,
      },
    ]);
  });

  it('are counted but not stored past the cap', () => {
    const drive = startTestDrive();
    for (let index = 0; index <= MAX_STORED_EVENTS; index++) {
      drive.repeatInference(3, [RED_CAR]);
      drive.repeatInference(5, [YELLOW_CAR]);
    }
    const session = drive.buildSession();
    expect(session.events).toHaveLength(MAX_STORED_EVENTS);
    expect(session.redCount).toBe(MAX_STORED_EVENTS + 1);
    expect(session.redBreakdown?.inPath).toBe(MAX_STORED_EVENTS + 1);
  });

  it.each([
    ['inPath', 30, 0.5],
    ['roadside', 30, 0.1],
    ['stopped', 4, 0.5],
  ])('give a red the cause %s', (cause, speedKmh, centerX) => {
    const drive = startTestDrive();
    drive.reportSpeed(speedKmh);
    drive.repeatInference(3, [createRoadUser('person', 0.35, centerX)]);
    expect(drive.buildSession().redBreakdown).toEqual({
      inPath: 0,
      roadside: 0,
      stopped: 0,
      person: 1,
      [cause]: 1,
    });
  });
});

describe('watched time', () => {
  it('is all of an uninterrupted drive', () => {
    const drive = startTestDrive();
    drive.repeatInference(100, []);
    expect(drive.buildSession()).toMatchObject({
      watchedSec: 10,
      unwatchedSpans: [],
    });
  });

  it('is none of a drive without inferences', () => {
    const drive = startTestDrive();
    drive.advanceTime(1200);
    expect(drive.buildSession()).toMatchObject({
      watchedSec: 0,
      unwatchedSpans: [{ startMs: 0, endMs: 1200 }],
    });
  });

  it('excludes a pause', () => {
    const drive = startTestDrive();
    drive.repeatInference(50, []);
    drive.pause();
    drive.advanceTime(900);
    drive.resume();
    drive.repeatInference(51, []);
    expect(drive.buildSession()).toMatchObject({
      durationSec: 11,
      watchedSec: 10,
      unwatchedSpans: [{ startMs: 5000, endMs: 6000 }],
    });
  });

  it('excludes a stall that lasts to the end', () => {
    const drive = startTestDrive();
    drive.repeatInference(50, []);
    drive.advanceTime(3000);
    expect(drive.buildSession()).toMatchObject({
      watchedSec: 5,
      unwatchedSpans: [{ startMs: 5000, endMs: 8000 }],
    });
  });

  it('excludes an unclear view', () => {
    const drive = startTestDrive();
    drive.repeatInference(600, [], { view: DARK_VIEW });
    expect(drive.buildSession().watchedSec).toBeLessThanOrEqual(5);
  });

  it('stays exact when the unwatched spans reach their limit', () => {
    const drive = startTestDrive();
    const stallCount = 3 * MAX_UNWATCHED_SPANS;
    for (let index = 0; index < stallCount; index++) {
      drive.advanceTime(2000);
      drive.repeatInference(11, []);
    }
    const session = drive.buildSession();
    expect(session.unwatchedSpans).toHaveLength(MAX_UNWATCHED_SPANS);
    expect(session.watchedSec).toBe(stallCount);
  });
});

it('records no following time behind a box above the horizon', () => {
  const drive = startTestDrive();
  const nextLaneCars = [0.25, 0.7].map(x =>
    createDetection('car', { x, y: 0.49, w: 0.08, h: 0.08 })
  );
  const sign = createDetection('car', { x: 0.48, y: 0.35, w: 0.04, h: 0.035 });
  drive.reportSpeed(50);
  drive.repeatInference(30, [...nextLaneCars, sign]);
  expect(drive.buildSession().followingSec).toBe(0);
});

it('records no following time behind our own bonnet', () => {
  const drive = startTestDrive();
  drive.reportSpeed(50);
  drive.repeatInference(30, [
    createDetection('car', { x: 0.1, y: 0.84, w: 0.8, h: 0.16 }),
  ]);
  expect(drive.buildSession().followingSec).toBe(0);
});
