import { readTrace } from '../../src/replay/readTrace';
import {
  createCarLine,
  FIX_LINE,
  RED_CAR_TRACE,
  writeTrace,
} from './writeTrace';

async function parseTrace(text: string) {
  const inputs = [];
  for await (const input of readTrace(writeTrace(text))) inputs.push(input);
  return inputs;
}

it.each([
  ['CRLF line endings', RED_CAR_TRACE.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${RED_CAR_TRACE}`],
  ['blank lines and spaces', RED_CAR_TRACE.replaceAll('\n', ' \n\n\t ')],
  ['a class in capitals', RED_CAR_TRACE.replaceAll('"car"', '" Car"')],
])('reads a trace with %s as the clean one', async (_, text) => {
  expect(await parseTrace(text)).toEqual(await parseTrace(RED_CAR_TRACE));
});

it('applies a camera line to the inferences after it', async () => {
  const inputs = await parseTrace(
    [
      createCarLine(0),
      '{"camera":{"aspect":0.5,"fovDeg":35}}',
      createCarLine(100),
    ].join('\n')
  );
  expect(inputs.map(({ inference }) => inference?.camera)).toEqual([
    { aspect: 1.7778, fovDeg: 67.3 },
    { aspect: 0.5, fovDeg: 35 },
  ]);
});

it('ignores a class that is not a road user', async () => {
  const [{ inference, ignoredClasses }] = await parseTrace(
    createCarLine(0).replace('car', 'dog')
  );
  expect(inference?.detections).toEqual([]);
  expect(ignoredClasses).toEqual(['dog']);
});

it('accepts a fix that is out of order', async () => {
  expect(await parseTrace(`${createCarLine(500)}\n${FIX_LINE}`)).toHaveLength(
    2
  );
});

it.each([
  ['not valid JSON', '{"t":100,'],
  ['the line must be an object, not 7', '7'],
  ['the line must have "camera", "fix" or "detections"', '{"t":100}'],
  ['the line must have "t"', '{"detections":[]}'],
  ['t must be a number of milliseconds from the start', createCarLine(1.7e12)],
  ['t is 0, before the previous inference at 100', createCarLine(0)],
  ['detections.0.box.h is missing', createCarLine(200).replace(',"h":0.4', '')],
  [
    'detections.0.box.w must be a share of the frame',
    createCarLine(200).replace('"w":0.3', '"w":320'),
  ],
  [
    'detections.0.score must be a number from 0 to 1, not 55',
    createCarLine(200).replace('0.55', '55'),
  ],
  ['fix.latitude must be a number, not "49"', FIX_LINE.replace('49', '"49"')],
])('names the file, the line and the cause: %s', async (cause, badLine) => {
  await expect(
    parseTrace(`${createCarLine(100)}\n\n${badLine}`)
  ).rejects.toThrow(`drive.jsonl, line 3: ${cause}`);
});

it('refuses an empty trace', async () => {
  await expect(parseTrace('\n')).rejects.toThrow(
    'drive.jsonl: has no fixes or detections'
  );
});
