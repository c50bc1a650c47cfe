// Whole scenarios in metres and km/h are in the tools package's tests.
import {
  createDetection,
  createRoadUser,
  RED_CAR,
  startTestDrive,
} from '../engine/testDrive';

const PERSON_AHEAD = createRoadUser('person', 0.35);
const PERSON_BESIDE = createRoadUser('person', 0.35, 0.85);

it.each([
  ['a person close ahead', 5, 'red', PERSON_AHEAD],
  ['a person close ahead', 4.9, 'yellow', PERSON_AHEAD],
  ['a person beside the path', 30, 'yellow', PERSON_BESIDE],
  ['a car 3 m ahead', 50, 'red', RED_CAR],
  ['a car 3 m ahead', 6, 'yellow', RED_CAR],
  ['a car 3 m ahead', 0, 'yellow', RED_CAR],
])('%s at %d km/h is %s', (_, speedKmh, level, detection) => {
  const drive = startTestDrive({ warningStyle: 'speed-aware' });
  drive.reportSpeed(speedKmh);
  drive.advanceTime(1000);
  drive.reportSpeed(speedKmh);
  expect(drive.repeatInference(15, [detection]).level).toBe(level);
});

it.each([
  ['strong', 0.9, 'red'],
  ['weak', 0.4, 'green'],
])('a car that grows on %s detections (score %d) is %s', (_, score, level) => {
  const drive = startTestDrive({ warningStyle: 'speed-aware' });
  drive.reportSpeed(36);
  drive.repeatInference(3, [createRoadUser('car', 2 / 26)]);
  for (let depthM = 25; depthM > 16; depthM--) {
    drive.runInference([{ ...createRoadUser('car', 2 / depthM), score }]);
  }
  expect(drive.getStatus().banner.id).toBe(level);
});

it('does not turn red for a box that grows only in height', () => {
  const drive = startTestDrive({ warningStyle: 'speed-aware' });
  drive.reportSpeed(30);
  for (let depthM = 28; depthM > 20; depthM -= 0.8) {
    drive.runInference([
      createDetection('car', { x: 0.475, y: 0.49, w: 0.05, h: 2 / depthM }),
    ]);
  }
  expect(drive.alertTimes).toEqual([]);
});

it('follows the standard rule when the speed is unknown', () => {
  const drive = startTestDrive({ warningStyle: 'speed-aware' });
  drive.repeatInference(3, [PERSON_BESIDE]);
  expect(drive.alertTimes).toEqual([300]);
});
