// The rules behind the benchmark's recall and precision.
import type { RawDetection } from '@gapwise/shared/types';
import type { Label } from '../../src/bench/detector/labels';
import { scoreDetections } from '../../src/bench/detector/matching';

const NEAR_BOX = { x: 0, y: 0.4, w: 0.2, h: 0.2 };
const FAR_BOX = { x: 0.5, y: 0.4, w: 0.1, h: 0.1 };
const CAR: RawDetection = { cls: 'car', score: 0.8, box: NEAR_BOX };
const TRUCK_LABEL: Label = { cls: 'truck', kind: 'visible', box: NEAR_BOX };

it('treats cars and trucks as one class', () => {
  expect(scoreDetections([CAR], [TRUCK_LABEL])).toEqual(['truePositive']);
});

it('counts a second box on one label as false', () => {
  expect(scoreDetections([CAR, CAR], [TRUCK_LABEL])).toEqual([
    'truePositive',
    'falsePositive',
  ]);
});

it('does not match a person to a vehicle', () => {
  expect(scoreDetections([{ ...CAR, cls: 'person' }], [TRUCK_LABEL])).toEqual([
    'falsePositive',
    'falseNegative',
  ]);
});

it('ignores far labels and far detections', () => {
  expect(
    scoreDetections(
      [{ ...CAR, box: FAR_BOX }],
      [{ ...TRUCK_LABEL, box: { ...FAR_BOX, x: 0 } }]
    )
  ).toEqual([]);
});

it.each(['hidden', 'crowd'] as const)(
  'neither rewards nor requires a %s label',
  kind => {
    expect(
      [[CAR], []].flatMap(detections =>
        scoreDetections(detections, [{ ...TRUCK_LABEL, kind }])
      )
    ).toEqual([]);
  }
);
