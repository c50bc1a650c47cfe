import {
  createDetection,
  createRoadUser,
  GREEN_CAR,
  PORTRAIT_CAMERA,
  RED_CAR,
  startTestDrive,
} from '../engine/testDrive';

const WEAK_CAR = { ...RED_CAR, score: 0.35 };

describe('starting a track', () => {
  it.each([
    ['low', 0.6],
    ['normal', 0.5],
    ['high', 0.4],
  ] as const)('at %s sensitivity needs a score of %d', (sensitivity, score) => {
    const drive = startTestDrive({ sensitivity });
    expect(
      drive.runInference([{ ...RED_CAR, score: score - 0.001 }]).detections
    ).toHaveLength(0);
    expect(drive.runInference([{ ...RED_CAR, score }]).detections).toHaveLength(
      1
    );
  });

  describe('on top of a tracked person', () => {
    const person = createDetection('person', {
      x: 0.45,
      y: 0.3,
      w: 0.1,
      h: 0.5,
    });
    const lowerHalf = createDetection('person', {
      x: 0.46,
      y: 0.55,
      w: 0.08,
      h: 0.25,
    });

    it('ignores one strong detection followed by weak ones', () => {
      const drive = startTestDrive();
      drive.repeatInference(5, [person]);
      drive.runInference([person, lowerHalf]);
      const result = drive.repeatInference(4, [
        person,
        { ...lowerHalf, score: 0.35 },
      ]);
      expect(result.detections).toHaveLength(1);
    });

    it('ignores strong detections that are not consecutive', () => {
      const drive = startTestDrive();
      for (let index = 0; index < 5; index++) {
        drive.runInference([person]);
        expect(drive.runInference([person, lowerHalf]).detections).toHaveLength(
          1
        );
      }
    });

    it('does not delay the red of a second person', () => {
      const drive = startTestDrive();
      drive.repeatInference(5, [person]);
      const result = drive.repeatInference(3, [person, lowerHalf]);
      expect(result.detections).toMatchObject([
        { level: 'red' },
        { level: 'red' },
      ]);
    });
  });
});

describe('weak detections', () => {
  it('keep an established track alive', () => {
    const drive = startTestDrive();
    drive.repeatInference(10, [RED_CAR]);
    expect(drive.repeatInference(100, [WEAK_CAR]).detections).toMatchObject([
      { trackId: 1 },
    ]);
  });

  it('do not raise a level with a much taller box', () => {
    const drive = startTestDrive();
    drive.repeatInference(10, [createRoadUser('car', 0.28)]);
    expect(drive.repeatInference(5, [WEAK_CAR]).level).toBe('yellow');
  });

  it('do not raise the level of a track with one strong detection', () => {
    const drive = startTestDrive();
    drive.runInference([RED_CAR]);
    expect(drive.repeatInference(5, [WEAK_CAR]).detections).toMatchObject([
      { level: 'green' },
    ]);
  });

  it('raise the level of a confirmed track', () => {
    const drive = startTestDrive();
    drive.repeatInference(3, [createRoadUser('car', 0.34)]);
    expect(drive.repeatInference(3, [WEAK_CAR]).level).toBe('red');
  });

  it('do not take a track from a strong detection of the same road user', () => {
    const drive = startTestDrive();
    drive.repeatInference(5, [RED_CAR]);
    const result = drive.repeatInference(5, [
      WEAK_CAR,
      createRoadUser('car', 0.3),
    ]);
    expect(result.detections).toMatchObject([{ trackId: 1, score: 0.9 }]);
  });

  it('do not keep a single strong detection alive for long', () => {
    const drive = startTestDrive();
    drive.runInference([RED_CAR]);
    expect(drive.repeatInference(20, [WEAK_CAR]).detections).toEqual([]);
  });
});

describe('missed detections', () => {
  it.each([
    [10, 1],
    [11, 2],
  ])('%d in a row make one car %d red event(s)', (missCount, redCount) => {
    const drive = startTestDrive();
    drive.repeatInference(5, [RED_CAR]);
    drive.repeatInference(missCount, []);
    drive.repeatInference(5, [RED_CAR]);
    expect(drive.buildSession().redCount).toBe(redCount);
  });

  it('neither count towards a level nor reset the count', () => {
    const drive = startTestDrive();
    drive.repeatInference(2, [RED_CAR]);
    expect(drive.runInference([]).level).toBe('green');
    expect(drive.runInference([RED_CAR]).level).toBe('red');
  });

  it('leave the box of a walking person moving on', () => {
    const drive = startTestDrive();
    for (let step = 0; step <= 10; step++)
      drive.runInference([createRoadUser('person', 0.25, 0.3 + 0.02 * step)]);
    const [{ box }] = drive.repeatInference(4, []).detections;
    expect(box.x + box.w / 2).toBeCloseTo(0.58);
  });

  it('leave no box of a person who walked out of the frame', () => {
    const drive = startTestDrive();
    for (let step = 0; step <= 10; step++)
      drive.runInference([createRoadUser('person', 0.25, 0.76 + 0.02 * step)]);
    expect(drive.repeatInference(2, []).detections).toEqual([]);
  });

  it('leave no box of something that was detected once', () => {
    const drive = startTestDrive();
    drive.runInference([GREEN_CAR]);
    expect(drive.repeatInference(2, []).detections).toEqual([]);
  });
});

describe('identity', () => {
  it('survives a vehicle being called a truck for a moment', () => {
    const drive = startTestDrive();
    drive.repeatInference(5, [RED_CAR]);
    expect(
      drive.runInference([{ ...RED_CAR, cls: 'truck' }]).detections
    ).toMatchObject([{ trackId: 1, cls: 'car' }]);
  });

  it('is not shared by a person and the vehicle behind them', () => {
    const drive = startTestDrive();
    drive.repeatInference(5, [RED_CAR]);
    expect(
      drive.runInference([{ ...RED_CAR, cls: 'person' }]).detections
    ).toMatchObject([{ trackId: 1 }, { trackId: 2 }]);
  });

  it('survives a person crossing at 500 ms an inference', () => {
    const drive = startTestDrive();
    const trackIds = [0.2, 0.3, 0.4, 0.5, 0.6].flatMap(centerX =>
      drive
        .runInference([createRoadUser('person', 0.25, centerX)], {
          intervalMs: 500,
        })
        .detections.map(({ trackId }) => trackId)
    );
    expect(trackIds).toEqual([1, 1, 1, 1, 1]);
  });

  it('ends when the phone is turned', () => {
    const drive = startTestDrive();
    drive.repeatInference(5, [RED_CAR]);
    expect(
      drive.runInference([], { camera: PORTRAIT_CAMERA }).detections
    ).toEqual([]);
  });
});
