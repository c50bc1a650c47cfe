import {
  CLEAR_VIEW,
  DARK_VIEW,
  GREEN_CAR,
  LANDSCAPE_CAMERA,
  RED_CAR,
  startTestDrive,
  YELLOW_CAR,
} from './testDrive';

const SLOW = { intervalMs: 500 };

it.each([
  ['green', []],
  ['yellow', [YELLOW_CAR]],
  ['red', [RED_CAR]],
])('shows the %s banner for that level', (level, detections) => {
  const drive = startTestDrive();
  drive.repeatInference(3, detections);
  expect(drive.getStatus().banner).toMatchObject({ id: level, tone: level });
});

it('promises nothing about the road when green', () => {
  const drive = startTestDrive();
  drive.runInference([]);
  const { title, detail } = drive.getStatus().banner;
  expect(`${title} ${detail}`).not.toMatch(/safe|clear/i);
});

describe('before the first inference', () => {
  it('says that it is starting', () => {
    expect(startTestDrive().getStatus().banner).toMatchObject({
      id: 'starting',
      tone: 'neutral',
    });
  });

  it('reports missing frames after 5 s', () => {
    const drive = startTestDrive();
    drive.advanceTime(5001);
    expect(drive.getStatus().banner.id).toBe('framesStopped');
  });
});

describe('when inferences stop', () => {
  function startStalledDrive() {
    const drive = startTestDrive();
    drive.repeatInference(10, [RED_CAR]);
    drive.advanceTime(1750);
    return drive;
  }

  it('clears the boxes', () => {
    expect(startStalledDrive().getStatus().detections).toEqual([]);
  });

  it.each([
    ['framesStopped', {}],
    ['inferenceHung', { isInferencePending: true }],
    ['cameraError', { hasCameraError: true }],
  ])('gives the cause %s', (id, cameraState) => {
    expect(startStalledDrive().getStatus(cameraState).banner).toMatchObject({
      id,
      tone: 'neutral',
    });
  });

  it('recovers on the next inference, without the old tracks', () => {
    const drive = startStalledDrive();
    drive.runInference([RED_CAR]);
    expect(drive.getStatus()).toMatchObject({
      banner: { id: 'green' },
      detections: [{ trackId: 2 }],
    });
  });
});

describe('at 500 ms an inference', () => {
  it.each([
    ['slow', GREEN_CAR],
    ['yellowSlow', YELLOW_CAR],
    ['red', RED_CAR],
  ])('shows the %s banner', (id, car) => {
    const drive = startTestDrive();
    drive.repeatInference(4, [car], SLOW);
    expect(drive.getStatus().banner.id).toBe(id);
  });

  it('ignores a single slow inference', () => {
    const drive = startTestDrive();
    drive.repeatInference(5, []);
    drive.runInference([], SLOW);
    expect(drive.getStatus().banner.id).toBe('green');
  });

  it('recovers when the rate does', () => {
    const drive = startTestDrive();
    drive.repeatInference(10, [], SLOW);
    drive.repeatInference(3, []);
    expect(drive.getStatus().banner.id).toBe('green');
  });
});

describe('in a dark view', () => {
  it.each([
    ['Camera view unclear', YELLOW_CAR],
    ['Too close', RED_CAR],
  ])('says "%s"', (title, car) => {
    const drive = startTestDrive();
    drive.repeatInference(60, [car], { view: DARK_VIEW });
    expect(drive.getStatus().banner.title).toBe(title);
  });

  it('hides the following gap', () => {
    const drive = startTestDrive();
    drive.reportSpeed(50);
    expect(drive.repeatInference(10, [GREEN_CAR]).gapSec).not.toBeNull();
    drive.repeatInference(35, [GREEN_CAR], { view: DARK_VIEW });
    expect(drive.getStatus()).toMatchObject({ speedKmh: 50, gapSec: null });
  });

  it('recovers when the view clears', () => {
    const drive = startTestDrive();
    drive.repeatInference(60, [], { view: DARK_VIEW });
    drive.repeatInference(20, [], { view: CLEAR_VIEW });
    expect(drive.getStatus().banner.id).toBe('green');
  });
});

describe('a pause', () => {
  it('clears the boxes and says so', () => {
    const drive = startTestDrive();
    drive.repeatInference(5, [RED_CAR]);
    drive.pause();
    expect(drive.getStatus()).toMatchObject({
      banner: { id: 'paused' },
      detections: [],
    });
  });

  it('ignores inferences', () => {
    const drive = startTestDrive();
    drive.pause();
    expect(drive.repeatInference(5, [RED_CAR]).detections).toEqual([]);
  });

  it('makes an inference that began before it out of date', () => {
    const drive = startTestDrive();
    drive.pause();
    drive.advanceTime(60_000);
    drive.resume();
    drive.engine.processInference({
      t: 0,
      detections: [RED_CAR],
      camera: LANDSCAPE_CAMERA,
    });
    expect(drive.getStatus()).toMatchObject({
      banner: { id: 'starting' },
      detections: [],
    });
  });
});
