import { mergeRiders } from '../../src/warnings/riders';
import { createDetection, startTestDrive } from '../engine/testDrive';

const SCORE_THRESHOLD = 0.5;
const BICYCLE = createDetection(
  'bicycle',
  { x: 0.375, y: 0.625, w: 0.125, h: 0.125 },
  0.6
);
const RIDER = createDetection(
  'person',
  { x: 0.4, y: 0.5, w: 0.07, h: 0.22 },
  0.7
);

it.each(['bicycle', 'motorcycle'] as const)(
  'makes a rider and their %s one road user',
  cls => {
    expect(mergeRiders([RIDER, { ...BICYCLE, cls }], SCORE_THRESHOLD)).toEqual([
      { cls, score: 0.7, box: { x: 0.375, y: 0.5, w: 0.125, h: 0.25 } },
    ]);
  }
);

it('does not let a weak bicycle rename a strong person', () => {
  const detections = [RIDER, { ...BICYCLE, score: 0.4 }];
  expect(mergeRiders(detections, SCORE_THRESHOLD)).toEqual(detections);
});

it('absorbs a weak second box of the rider without growing', () => {
  const tallBox = {
    ...RIDER,
    score: 0.3,
    box: { ...RIDER.box, y: 0.4, h: 0.32 },
  };
  expect(mergeRiders([tallBox, RIDER, BICYCLE], SCORE_THRESHOLD)).toEqual(
    mergeRiders([RIDER, BICYCLE], SCORE_THRESHOLD)
  );
});

it('includes a passenger', () => {
  const passenger = { ...RIDER, box: { ...RIDER.box, x: 0.42 } };
  expect(
    mergeRiders([RIDER, passenger, BICYCLE], SCORE_THRESHOLD)
  ).toHaveLength(1);
});

it.each([
  ['beside it', { x: 0.5 }],
  ['much nearer than it', { y: 0.45, h: 0.4 }],
  ['much further than it', { y: 0.58, h: 0.05 }],
])('keeps a pedestrian who is %s apart from a bicycle', (_, box) => {
  const pedestrian = { ...RIDER, box: { ...RIDER.box, ...box } };
  expect(mergeRiders([pedestrian, BICYCLE], SCORE_THRESHOLD)).toEqual([
    pedestrian,
    BICYCLE,
  ]);
});

it('keeps a cyclist one bicycle while the model finds only the rider', () => {
  const drive = startTestDrive();
  drive.repeatInference(5, [RIDER, BICYCLE]);
  expect(drive.repeatInference(5, [RIDER]).detections).toMatchObject([
    { trackId: 1, cls: 'bicycle' },
  ]);
});
