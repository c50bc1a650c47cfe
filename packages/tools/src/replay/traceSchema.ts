// The shape of one line of a trace. Keys that it does not name are ignored.
import { ROAD_USER_CLASSES, type RawDetection } from '@gapwise/shared/types';
import * as v from 'valibot';

const MAX_T_MS = 48 * 3_600_000;
const MAX_DETECTIONS_PER_LINE = 1000;
/** A box may overhang the frame, but one this large must be in pixels. */
const MAX_BOX_SIDE = 10;

/** Valibot reports both a missing key and a wrong type through this message. */
const describeObjectIssue = ({ input, received }: v.ObjectIssue) =>
  input === undefined ? 'is missing' : `must be an object, not ${received}`;

const createNumberSchema = (
  expectation = 'a number',
  isValid: (value: number) => boolean = () => true
) =>
  v.custom<number>(
    value => typeof value === 'number' && isValid(value),
    ({ received }) => `must be ${expectation}, not ${received}`
  );

const boxSideSchema = createNumberSchema(
  'a share of the frame (0 to 1)',
  side => side <= MAX_BOX_SIDE
);

export const boxSchema = v.object(
  {
    x: createNumberSchema(),
    y: createNumberSchema(),
    w: boxSideSchema,
    h: boxSideSchema,
  },
  describeObjectIssue
);

const detectionSchema = v.object(
  {
    cls: v.pipe(v.string('must be a string'), v.trim(), v.toLowerCase()),
    score: createNumberSchema(
      'a number from 0 to 1',
      score => score >= 0 && score <= 1
    ),
    box: boxSchema,
  },
  describeObjectIssue
);

export function isRoadUser(
  detection: v.InferOutput<typeof detectionSchema>
): detection is RawDetection {
  return ROAD_USER_CLASSES.some(cls => cls === detection.cls);
}

const detectionsSchema = v.pipe(
  v.array(detectionSchema, 'must be an array'),
  v.maxLength(
    MAX_DETECTIONS_PER_LINE,
    `must hold at most ${MAX_DETECTIONS_PER_LINE} items`
  )
);

export const DEFAULT_CAMERA = { aspect: 1.7778, fovDeg: 67.3 };

const cameraSchema = v.object(
  {
    aspect: v.optional(
      createNumberSchema(
        'a number from 0.1 to 10',
        aspect => aspect >= 0.1 && aspect <= 10
      ),
      DEFAULT_CAMERA.aspect
    ),
    fovDeg: v.optional(
      createNumberSchema(
        'a number of degrees from 5 to 170',
        fovDeg => fovDeg >= 5 && fovDeg <= 170
      ),
      DEFAULT_CAMERA.fovDeg
    ),
  },
  describeObjectIssue
);

const fixSchema = v.object(
  {
    latitude: createNumberSchema(),
    longitude: createNumberSchema(),
    accuracy: createNumberSchema(),
    speed: v.nullish(createNumberSchema('a number or null'), null),
  },
  describeObjectIssue
);

export const traceLineSchema = v.pipe(
  v.object(
    {
      t: v.optional(
        createNumberSchema(
          'a number of milliseconds from the start, at most 48 hours',
          t => t >= 0 && t <= MAX_T_MS
        )
      ),
      camera: v.nullish(cameraSchema),
      fix: v.nullish(fixSchema),
      detections: v.nullish(detectionsSchema),
      /** Ground truth, which only the drive benchmark reads. */
      truth: v.optional(v.unknown()),
    },
    describeObjectIssue
  ),
  v.check(
    line => Boolean(line.camera ?? line.fix ?? line.detections),
    'must have "camera", "fix" or "detections"'
  ),
  v.check(
    line => line.t !== undefined || !(line.fix ?? line.detections),
    'must have "t"'
  )
);
