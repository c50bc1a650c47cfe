import {
  createRoadUser,
  GREEN_CAR,
  RED_CAR,
  startTestDrive,
  YELLOW_CAR,
} from './testDrive';

const RED_CHILD = createRoadUser('person', 0.25, 0.68);

it('alerts once, on the third inference of a red-sized car', () => {
  const drive = startTestDrive();
  drive.repeatInference(50, [RED_CAR]);
  expect(drive.alertTimes).toEqual([300]);
});

it('does not alert for yellow', () => {
  const drive = startTestDrive();
  expect(drive.repeatInference(50, [YELLOW_CAR]).level).toBe('yellow');
  expect(drive.alertTimes).toEqual([]);
});

it('alerts for a second road user exactly 1.5 s after the first', () => {
  const drive = startTestDrive();
  drive.repeatInference(15, [RED_CAR]);
  drive.repeatInference(3, [RED_CAR, RED_CHILD]);
  expect(drive.alertTimes).toEqual([300, 1800]);
});

it('logs an entry during the cooldown, and drops its alert', () => {
  const drive = startTestDrive();
  drive.repeatInference(14, [RED_CAR]);
  drive.repeatInference(30, [RED_CAR, RED_CHILD]);
  expect(drive.alertTimes).toEqual([300]);
  expect(drive.buildSession().redCount).toBe(2);
});

it('alerts again when a road user returns to red', () => {
  const drive = startTestDrive();
  drive.repeatInference(10, [RED_CAR]);
  drive.repeatInference(10, [GREEN_CAR]);
  drive.repeatInference(10, [RED_CAR]);
  expect(drive.alertTimes).toEqual([300, 2300]);
});
