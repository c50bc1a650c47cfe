// The following gap in simulated scenarios, in the standard style.
import {
  BODIES,
  createActor,
  followVehicle,
  SILENT_SCENARIOS,
} from '../../src/bench/drives/scenarios';
import {
  simulateScenario,
  type Scenario,
} from '../../src/bench/drives/simulateScenario';

const TWO_SECONDS_BEHIND_CAR = followVehicle(BODIES.car, 50, 2);

async function getShownGaps(scenario: Scenario): Promise<number[]> {
  const { frames } = await simulateScenario(scenario, 'standard');
  return frames.flatMap(({ gapSec }) => gapSec ?? []);
}

it.each([
  ['a car', {}],
  ['a van', followVehicle(BODIES.van, 50, 2)],
  ['a lorry', followVehicle(BODIES.lorry, 50, 2)],
  ['a car at 110 km/h', followVehicle(BODIES.car, 110, 2)],
  ['a car on a 150 m bend', { bendRadiusM: 150 }],
  ['a car with the phone 4° askew', { mountYawDeg: 4 }],
  ['a car through a wide lens', { camera: { aspect: 2.1, fovDeg: 100 } }],
  ['a car that is missed in 30% of frames', { missProbability: 0.3 }],
])('shows a 2 s gap to %s within 0.3 s', async (_, conditions) => {
  const gaps = await getShownGaps({ ...TWO_SECONDS_BEHIND_CAR, ...conditions });
  expect(gaps.length).toBeGreaterThan(170);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1.7);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(2.3);
});

it('holds the shown gap steady under noise', async () => {
  const gaps = await getShownGaps(TWO_SECONDS_BEHIND_CAR);
  expect(new Set(gaps.slice(20))).toEqual(new Set([2]));
});

it('follows the nearer of two vehicles', async () => {
  const actors = [
    createActor(BODIES.lorry, 50, 0, 0),
    createActor(BODIES.car, 14, 0, 0),
  ];
  const gaps = await getShownGaps({ ...TWO_SECONDS_BEHIND_CAR, actors });
  expect(gaps.at(-1)).toBe(1);
});

it.each([
  ['at 20 km/h', { speedKmh: 20 }],
  ['without fixes', { hasFixes: false }],
  [
    'to a car in the next lane',
    { actors: [createActor(BODIES.car, 40, 3.5, 0)] },
  ],
  ['to a person', { actors: [createActor(BODIES.adult, 30, 0, 0)] }],
  [
    'to parked vans',
    SILENT_SCENARIOS['row of parked vans 0.6 m from our side, 30 km/h'],
  ],
  [
    'to oncoming cars on a bend',
    SILENT_SCENARIOS['oncoming and parked cars on a 150 m bend, 50 km/h'],
  ],
])('shows no gap %s', async (_, conditions) => {
  expect(
    await getShownGaps({ ...TWO_SECONDS_BEHIND_CAR, ...conditions })
  ).toEqual([]);
});

it.each([
  [2.5, 0, 0],
  [1.5, 19.2, 0],
  [0.8, 19.2, 19.2],
])(
  'records 20 s at a gap of %d s',
  async (gapSec, gapUnderTwoSec, gapUnderOneSec) => {
    const { session } = await simulateScenario(
      followVehicle(BODIES.car, 80, gapSec),
      'standard'
    );
    expect(session).toMatchObject({
      followingSec: 19.2,
      gapUnderTwoSec,
      gapUnderOneSec,
    });
  }
);

it('changes no colour in the standard style', async () => {
  const { session } = await simulateScenario(
    followVehicle(BODIES.car, 80, 0.8),
    'standard'
  );
  expect(session.events).toEqual([]);
});
