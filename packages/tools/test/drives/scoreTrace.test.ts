import { scoreTrace } from '../../src/bench/drives/scoreTrace';
import { projectBody } from '../../src/bench/drives/scenarioCamera';
import { BODIES } from '../../src/bench/drives/scenarios';
import { DEFAULT_CAMERA } from '../../src/replay/traceSchema';
import { FIX_LINE, writeTrace } from '../replay/writeTrace';

const VIEW = {
  camera: DEFAULT_CAMERA,
  mountYawDeg: 0,
  bonnetY: 1,
  bendRadiusM: Infinity,
};

/** Three seconds of closing on a stopped car at 10 m/s, from 35 m. */
function writeApproach(score: number): string {
  const lines = Array.from({ length: 30 }, (_, index) => {
    const box = projectBody(BODIES.car, 35 - index, 0, VIEW);
    const object = {
      id: 1,
      cls: 'car',
      box,
      rangeM: 36.7 - index,
      lateralM: 0,
      widthM: 1.8,
    };
    return JSON.stringify({
      t: index * 100,
      detections: [{ cls: 'car', score, box }],
      truth: { speedMps: 10, objects: [object] },
    });
  });
  return writeTrace([FIX_LINE, ...lines].join('\n'));
}

it('credits a hazard that turned red', async () => {
  expect(await scoreTrace(writeApproach(0.9))).toMatchObject({
    hazards: [{ staysInPath: true, turnedRed: true }],
    speedAwareAlertCount: 1,
  });
});

it('counts an undetected car against both the warning and the gap', async () => {
  expect(await scoreTrace(writeApproach(0.1))).toMatchObject({
    hazards: [{ staysInPath: true, turnedRed: false }],
    followingFrameCount: 30,
    gapErrors: [],
  });
});
