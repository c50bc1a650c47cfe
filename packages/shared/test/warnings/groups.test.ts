import { createDetection, startTestDrive } from '../engine/testDrive';

const createPerson = (x: number, h = 0.1) =>
  createDetection('person', { x, y: 0.5, w: 0.05, h });

function getGroupSizes(leftEdges: number[]): number[] {
  const persons = leftEdges.map(x => createPerson(x));
  return startTestDrive()
    .runInference(persons)
    .detections.map(({ groupSize }) => groupSize);
}

it('chains persons whose gaps are exactly 0.05, in any order', () => {
  expect(getGroupSizes([0.35, 0.65, 0.45, 0.55])).toEqual([4]);
});

it('leaves out a person who is more than 0.05 away', () => {
  expect(getGroupSizes([0.35, 0.45, 0.55, 0.651])).toEqual([3, 1]);
});

it('does not group two persons', () => {
  expect(getGroupSizes([0.4, 0.46])).toEqual([1, 1]);
});

it('does not count a vehicle as a member', () => {
  const car = { ...createPerson(0.52), cls: 'car' as const };
  const result = startTestDrive().runInference([
    createPerson(0.4),
    createPerson(0.46),
    car,
  ]);
  expect(result.detections).toHaveLength(3);
});

describe('a group with two red members', () => {
  const persons = [
    createPerson(0.35),
    createPerson(0.42, 0.25),
    createPerson(0.5, 0.25),
  ];

  it('is one box around all members, at the highest level', () => {
    expect(
      startTestDrive().repeatInference(3, persons).detections
    ).toMatchObject([
      {
        level: 'red',
        box: { x: 0.35, y: 0.5, w: expect.closeTo(0.2), h: 0.25 },
      },
    ]);
  });

  it('logs an event for each of them', () => {
    const drive = startTestDrive();
    drive.repeatInference(3, persons);
    expect(drive.buildSession().redCount).toBe(2);
  });
});
