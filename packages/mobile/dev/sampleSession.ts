// Generates a plausible session for the sample history.
import { selectTips } from '@gapwise/shared/session/coaching';
import {
  CONDITION_TAGS,
  type Session,
  type WarningEvent,
} from '@gapwise/shared/session/sessionSchema';
import {
  createRandomGenerator,
  type RandomGenerator,
} from '@gapwise/shared/math/random';

interface SampleOptions {
  seed: number;
  startedAtMs: number;
  /** From 0 for a first lesson to 1 for a learner ready for the test. */
  skill: number;
  isNight: boolean;
  learnerName: string;
}

const TRACE_POINT_COUNT = 120;

function createSpeeds(getRandom: RandomGenerator, topSpeedKmh: number) {
  let speedKmh = 0;
  let targetKmh = 30;
  return Array.from({ length: TRACE_POINT_COUNT }, () => {
    if (getRandom(0, 1) < 0.25) {
      targetKmh = getRandom(0, 1) < 0.2 ? 0 : getRandom(25, topSpeedKmh);
    }
    speedKmh = Math.floor(speedKmh + (targetKmh - speedKmh) * 0.6);
    return speedKmh;
  });
}

function createEvents(
  getRandom: RandomGenerator,
  speedsKmh: number[],
  intervalSec: number,
  skill: number
): WarningEvent[] {
  const pickItem = <Item>(items: readonly Item[]) =>
    items[Math.floor(getRandom(0, items.length))];
  return speedsKmh
    .map((speedKmh, index): WarningEvent => {
      const isRed = getRandom(0, 1) < 0.42 - 0.32 * skill;
      return {
        t: Math.round((index + getRandom(0, 1)) * intervalSec * 1000),
        level: isRed ? 'red' : 'yellow',
        cls: pickItem(['car', 'car', 'car', 'person', 'bicycle', 'truck']),
        speedKmh,
        position: pickItem(['ahead', 'ahead', 'left', 'right'] as const),
        rangeM: Math.round(isRed ? getRandom(4, 8) : getRandom(8, 15)),
      };
    })
    .filter(() => getRandom(0, 1) < 0.25);
}

export function createSampleSession({
  seed,
  startedAtMs,
  skill,
  isNight,
  learnerName,
}: SampleOptions): Session {
  const getRandom = createRandomGenerator(seed);
  const tags = CONDITION_TAGS.filter(
    (_, index) => getRandom(0, 1) < 0.6 / (index + 1)
  );
  const durationSec = Math.round(getRandom(25, 60) * 60);
  const intervalSec = durationSec / TRACE_POINT_COUNT;
  const speedsKmh = createSpeeds(
    getRandom,
    tags.includes('motorway') ? 110 : 55
  );
  const avgSpeedKmh =
    speedsKmh.reduce((sum, speedKmh) => sum + speedKmh) / TRACE_POINT_COUNT;
  const events = createEvents(getRandom, speedsKmh, intervalSec, skill);
  const reds = events.filter(event => event.level === 'red');
  const movingReds = reds.filter(event => event.speedKmh !== 0);
  const inPathCount = movingReds.filter(
    event => event.position === 'ahead'
  ).length;
  const followingSec = Math.round(durationSec * getRandom(0.2, 0.45));
  const gapUnderTwoSec = Math.round(
    followingSec * (getRandom(0.45, 0.6) - 0.35 * skill)
  );

  const session = {
    id: `sample-${seed}`,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + durationSec * 1000).toISOString(),
    durationSec,
    distanceKm: Math.round((avgSpeedKmh * durationSec) / 36) / 100,
    maxSpeedKmh: Math.max(...speedsKmh),
    avgSpeedKmh,
    greenCount: Math.round(getRandom(90, 260)),
    yellowCount: events.length - reds.length,
    redCount: reds.length,
    events,
    note: '',
    maskUsed: true,
    warningStyle: 'standard' as const,
    watchedSec: durationSec,
    unwatchedSpans: [],
    redBreakdown: {
      inPath: inPathCount,
      roadside: movingReds.length - inPathCount,
      stopped: reds.length - movingReds.length,
      person: reds.filter(event => event.cls === 'person').length,
    },
    followingSec,
    gapUnderTwoSec,
    gapUnderOneSec: Math.round(gapUnderTwoSec * getRandom(0, 0.1)),
    hardStopCount: Math.floor(getRandom(0, 4 - 2.5 * skill)),
    speedTrace: { intervalSec, speedsKmh },
    nightSec: isNight ? durationSec : 0,
    tags,
    learnerName,
  };
  return { ...session, tips: selectTips(session) };
}
