// A worklet that reaches an ordinary function fails only on a phone, and only
// on the branch that calls it. This walks everything that the worklet captures.
import {
  isWorklet,
  scheduledWorklets,
  scheduleOnRN,
  type Worklet,
} from '../services/doubles/worklets';
import { renderCamera } from '../services/renderCamera';

interface Capture {
  name: string;
  value: unknown;
  owner: Worklet;
}

function listCaptures(
  owner: Worklet,
  container: object = owner.__closure
): Capture[] {
  return Object.entries(container).flatMap(([name, value]) => {
    const capture = { name, value, owner };
    if (isWorklet(value)) return [capture, ...listCaptures(value)];
    const isPlainData = Array.isArray(value) || value?.constructor === Object;
    return isPlainData ? listCaptures(owner, value) : [capture];
  });
}

/** True if the owner uses the function only as scheduleOnRN's callback. */
function isOnlyScheduled({ name, owner }: Capture): boolean {
  const otherCode = owner.__initData.code
    .replace(/const\{[^}]*\}=this\.__closure/, '')
    .replaceAll(`scheduleOnRN(${name},`, '');
  return (
    name in owner.__closure && !new RegExp(`\\b${name}\\b`).test(otherCode)
  );
}

const getNames = (list: Capture[]) => list.map(({ name }) => name);
let captures: Capture[];

beforeEach(async () => {
  await renderCamera('android');
  captures = listCaptures(scheduledWorklets[scheduledWorklets.length - 1]);
});

it('reaches the sampler', () => {
  expect(getNames(captures)).toContain('sampleFrame');
});

it('calls only worklets', () => {
  const ordinaryFunctions = captures
    .filter(
      ({ value }) =>
        typeof value === 'function' &&
        !isWorklet(value) &&
        value !== scheduleOnRN
    )
    .filter(capture => !isOnlyScheduled(capture));
  expect(getNames(ordinaryFunctions)).toEqual([]);
});

it('captures nothing before its definition', () => {
  const undefinedCaptures = captures.filter(({ value }) => value === undefined);
  expect(getNames(undefinedCaptures)).toEqual([]);
});
