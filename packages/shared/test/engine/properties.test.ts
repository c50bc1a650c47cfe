// Invariants of the engine under any order of frames, fixes and pauses.
import fc from 'fast-check';
import * as v from 'valibot';
import { sessionSchema } from '../../src/session/sessionSchema';
import {
  ROAD_USER_CLASSES,
  SENSITIVITIES,
  WARNING_STYLES,
} from '../../src/types';
import {
  BONNET_MASK,
  CLEAR_VIEW,
  createRoadUser,
  DARK_VIEW,
  LANDSCAPE_CAMERA,
  PORTRAIT_CAMERA,
  startTestDrive,
} from './testDrive';

const createDouble = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map(value => value / 1000);
const wildNumber = fc.oneof(
  createDouble(-1, 2),
  fc.constantFrom(NaN, Infinity, -Infinity, 0, 1e308, 5e-324)
);
const cls = fc.constantFrom(...ROAD_USER_CLASSES);

const detection = fc.oneof(
  fc
    .tuple(cls, createDouble(0, 0.6), createDouble(0, 1))
    .map(values => createRoadUser(...values)),
  fc.record({
    cls,
    score: fc.oneof(fc.constant(0.9), wildNumber),
    box: fc.record({
      x: wildNumber,
      y: wildNumber,
      w: wildNumber,
      h: wildNumber,
    }),
  })
);
const framesStep = fc.record({
  kind: fc.constant('frames'),
  count: fc.integer({ min: 1, max: 15 }),
  intervalMs: fc.constantFrom(0, 33.3, 100, 100, 100, 500),
  detections: fc.array(detection, { maxLength: 5 }),
  camera: fc.constantFrom(LANDSCAPE_CAMERA, LANDSCAPE_CAMERA, PORTRAIT_CAMERA),
  view: fc.constantFrom(undefined, CLEAR_VIEW, DARK_VIEW),
});
const fixStep = fc.record({
  kind: fc.constant('fix'),
  latitude: fc.oneof(createDouble(50, 50.002), wildNumber),
  longitude: fc.constantFrom(0, 0, 0, NaN),
  accuracy: fc.constantFrom(5, 5, 5, 100, -1, NaN),
  speed: fc.oneof(createDouble(0, 40), fc.option(wildNumber)),
});
const step = fc.oneof(
  { weight: 6, arbitrary: framesStep },
  { weight: 3, arbitrary: fixStep },
  fc.record({
    kind: fc.constant('jump'),
    durationMs: fc.integer({ min: -3000, max: 6000 }),
  }),
  fc.record({ kind: fc.constant('pause') }),
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('resume') }) }
);
const script = fc.record({
  sensitivity: fc.constantFrom(...SENSITIVITIES),
  warningStyle: fc.constantFrom(...WARNING_STYLES),
  mask: fc.constantFrom(null, BONNET_MASK),
  steps: fc.array(step, { maxLength: 40, size: 'max' }),
});
type Script = typeof script extends fc.Arbitrary<infer Value> ? Value : never;

function runScript({ steps, ...options }: Script) {
  const { engine } = startTestDrive(options);
  const frames = [];
  let t = 0;
  let endT = 0;
  for (const step of steps) {
    if (step.kind === 'jump') t = Math.max(0, t + step.durationMs);
    else if (step.kind === 'pause') engine.pause(t);
    else if (step.kind === 'resume') engine.resume(t);
    else if (step.kind === 'fix') engine.processFix(t, step);
    else {
      for (let index = 0; index < step.count; index++) {
        t += step.intervalMs;
        const result = engine.processInference({ ...step, t });
        const { banner } = engine.getStatus(t, {
          isInferencePending: false,
          hasCameraError: false,
        });
        frames.push({ ...result, t, banner });
      }
    }
    endT = Math.max(endT, t);
  }
  const alerts = frames.filter(({ shouldAlert }) => shouldAlert);
  return { frames, alerts, session: engine.buildSession(endT) };
}

function assertForAllDrives(
  predicate: (drive: ReturnType<typeof runScript>) => boolean | void
): void {
  fc.assert(
    fc.property(script, value => predicate(runScript(value))),
    { seed: 20, numRuns: 200 }
  );
}

it('generates drives that contain alerts and following gaps', () => {
  const drives = fc.sample(script, { seed: 20, numRuns: 200 }).map(runScript);
  expect(
    drives.filter(({ alerts }) => alerts.length > 1).length
  ).toBeGreaterThan(20);
  expect(drives.some(({ session }) => session.followingSec > 0)).toBe(true);
});

it('never gives two alerts within 1.5 s', () => {
  assertForAllDrives(({ alerts }) =>
    alerts.slice(1).every(({ t }, index) => t - alerts[index].t >= 1500)
  );
});

it('never alerts without a red box and a red banner', () => {
  assertForAllDrives(({ alerts }) =>
    alerts.every(
      ({ banner, detections }) =>
        banner.id === 'red' && detections.some(({ level }) => level === 'red')
    )
  );
});

it('logs a red event for every alert', () => {
  assertForAllDrives(({ alerts, session }) =>
    alerts.every(alert =>
      session.events.some(
        ({ t, level }) => level === 'red' && t === Math.round(alert.t)
      )
    )
  );
});

it('keeps counts that agree with the events', () => {
  assertForAllDrives(({ session }) => {
    const reds = session.events.filter(({ level }) => level === 'red');
    const { inPath, roadside, stopped, person } = session.redBreakdown!;
    expect(session.redCount).toBe(reds.length);
    expect(session.yellowCount).toBe(session.events.length - reds.length);
    expect(inPath + roadside + stopped).toBe(reds.length);
    expect(person).toBe(reds.filter(({ cls }) => cls === 'person').length);
  });
});

it('draws only boxes inside the frame', () => {
  assertForAllDrives(({ frames }) =>
    frames
      .flatMap(({ detections }) => detections)
      .every(
        ({ box: { x, y, w, h } }) =>
          Math.min(x, y, w, h) >= 0 && Math.max(x + w, y + h) <= 1 + 1e-9
      )
  );
});

it('shows only finite gaps', () => {
  assertForAllDrives(({ frames }) =>
    frames.every(({ gapSec }) => gapSec === null || Number.isFinite(gapSec))
  );
});

it('builds a session that storage accepts unchanged', () => {
  assertForAllDrives(({ session }) => {
    const stored: unknown = JSON.parse(JSON.stringify(session));
    expect(v.parse(sessionSchema, stored)).toEqual(session);
  });
});

it('accounts for the whole drive as watched or unwatched', () => {
  assertForAllDrives(({ session }) => {
    const durationMs =
      Date.parse(session.endedAt) - Date.parse(session.startedAt);
    const unwatchedMs = session.unwatchedSpans.reduce(
      (sum, { startMs, endMs }) => sum + endMs - startMs,
      0
    );
    const remainderSec =
      (durationMs - unwatchedMs) / 1000 - session.watchedSec!;
    // `watchedSec` is rounded down, and spans to the nearest millisecond.
    return remainderSec > -0.01 && remainderSec < 1.01;
  });
});
