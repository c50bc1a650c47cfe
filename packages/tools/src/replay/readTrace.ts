// Streams a JSON Lines trace, so that its length does not affect memory use.
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import * as v from 'valibot';
import { assertReadableFile } from '../cli/assertReadableFile';
import { InputError } from '../cli/inputError';
import type { DriveInput } from './driveInput';
import { DEFAULT_CAMERA, isRoadUser, traceLineSchema } from './traceSchema';

function parseJson(text: string, location: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputError(
      `${location}: not valid JSON (a trace is UTF-8 text with one JSON object on each line)`
    );
  }
}

function parseLine(text: string, location: string) {
  const result = v.safeParse(traceLineSchema, parseJson(text, location), {
    abortEarly: true,
  });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const subject = v.getDotPath(issue) ?? 'the line';
  throw new InputError(`${location}: ${subject} ${issue.message}`);
}

/** Yields the lines that are not blank. `trim` also removes a byte order mark. */
async function* readLines(path: string) {
  await assertReadableFile(path);
  const input = createReadStream(path);
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber++;
      const text = line.trim();
      if (text) yield { text, location: `${path}, line ${lineNumber}` };
    }
  } finally {
    input.destroy();
  }
}

/** Fixes may be out of order, as a receiver's are; inferences may not. */
export async function* readTrace(path: string): AsyncGenerator<DriveInput> {
  let camera = DEFAULT_CAMERA;
  let lastInferenceT = 0;
  let isEmpty = true;

  for await (const { text, location } of readLines(path)) {
    const { t, fix, detections, truth, ...line } = parseLine(text, location);
    camera = line.camera ?? camera;
    if (t === undefined) continue;
    if (detections) {
      if (t < lastInferenceT) {
        throw new InputError(
          `${location}: t is ${t}, before the previous inference at ${lastInferenceT}`
        );
      }
      lastInferenceT = t;
    }
    isEmpty = false;
    yield {
      t,
      fix,
      inference: detections && {
        detections: detections.filter(isRoadUser),
        camera,
      },
      ignoredClasses: detections
        ?.filter(detection => !isRoadUser(detection))
        .map(({ cls }) => cls),
      truth,
    };
  }
  if (isEmpty) throw new InputError(`${path}: has no fixes or detections`);
}

/** Reads the whole trace, throwing as `readTrace` does. Returns the ignored classes. */
export async function validateTrace(path: string): Promise<string[]> {
  const allIgnoredClasses = new Set<string>();
  for await (const { ignoredClasses } of readTrace(path)) {
    ignoredClasses?.forEach(cls => allIgnoredClasses.add(cls));
  }
  return [...allIgnoredClasses];
}
