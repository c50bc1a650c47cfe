// Speed-aware warnings in simulated scenarios, with 2% noise on box size.
import {
  BODIES,
  closeOnStoppedCar,
  createActor,
  followVehicle,
  HAZARD_SCENARIOS,
  SILENT_SCENARIOS,
} from '../../src/bench/drives/scenarios';
import {
  measureWarningTimes,
  simulateScenario,
} from '../../src/bench/drives/simulateScenario';

it.each([
  ['stopped car first seen at 45 m, 30 km/h', 2.1],
  ['stopped car first seen at 45 m, 50 km/h', 2.1],
  ['stopped car, phone 4° askew, 50 km/h', 2.1],
  ['stopped car on a 150 m bend, 50 km/h', 1.4],
  ['lead brakes at 6 m/s² from a 2 s gap, 54 km/h', 1.2],
  ['child steps out 17 m ahead, 30 km/h', 1.3],
  ['child runs out 25 m ahead and stops, 30 km/h', 1.8],
  ['car crosses from a side road, 40 km/h', 1.5],
] as const)('%s: the beep leaves at least %d s', async (name, minSec) => {
  for (const timeSec of await measureWarningTimes(HAZARD_SCENARIOS[name], 20)) {
    expect(timeSec).toBeGreaterThanOrEqual(minSec);
  }
});

it.each(Object.entries(SILENT_SCENARIOS))(
  '%s: yellow at most',
  async (_, scenario) => {
    const { session } = await simulateScenario(scenario);
    expect(session.yellowCount).toBeGreaterThan(0);
    expect(session.redCount).toBe(0);
  }
);

it('beeps once, about 2.7 s before contact, on exact boxes', async () => {
  const scenario = { ...closeOnStoppedCar(36, 60), boxNoise: 0 };
  const { alerts } = await simulateScenario(scenario);
  expect(alerts).toHaveLength(1);
  expect(Math.abs(scenario.durationSec - alerts[0] / 1000 - 2.7)).toBeLessThan(
    0.15
  );
});

it('warns as early in portrait', async () => {
  const scenario = {
    ...closeOnStoppedCar(50),
    camera: { aspect: 0.46, fovDeg: 34 },
  };
  const [timeSec] = await measureWarningTimes(scenario, 1);
  expect(timeSec).toBeGreaterThanOrEqual(2.1);
});

it('warns of a car whose wheels the bonnet hides, at 7 km/h', async () => {
  const [timeSec] = await measureWarningTimes(
    { ...closeOnStoppedCar(7, 15), bonnetY: 0.7 },
    1
  );
  expect(timeSec).toBeGreaterThanOrEqual(2.1);
});

it('measures the range of a child once parked cars have shown the horizon', async () => {
  const child = createActor(BODIES.child, 30, 0, 30);
  const { session } = await simulateScenario({
    speedKmh: 30,
    durationSec: 3,
    actors: [
      child,
      ...[15, 22, 29].map(rangeM => createActor(BODIES.car, rangeM, 3, 30)),
    ],
  });
  const { t, rangeM } = session.events.find(({ level }) => level === 'red')!;
  expect(Math.abs(rangeM! / child.getRangeM(t / 1000) - 1)).toBeLessThan(0.15);
});

it('turns yellow once the gap has been under 1.5 s for 3 s', async () => {
  const { session } = await simulateScenario(
    followVehicle(BODIES.car, 80, 1.3)
  );
  expect(session.events).toMatchObject([{ level: 'yellow' }]);
  expect(session.events[0].t).toBeGreaterThan(3000);
  expect(session.events[0].t).toBeLessThan(4000);
});

it('stays green at a gap of 1.7 s', async () => {
  const { session } = await simulateScenario(
    followVehicle(BODIES.car, 80, 1.7)
  );
  expect(session.events).toEqual([]);
});

it('gives the same frames as Standard when there are no fixes', async () => {
  const scenario = { ...closeOnStoppedCar(20), hasFixes: false };
  const standard = await simulateScenario(scenario, 'standard');
  const speedAware = await simulateScenario(scenario, 'speed-aware');
  expect(standard.alerts).toHaveLength(1);
  expect(speedAware.frames).toEqual(standard.frames);
});
