// Replaces react-native-worklets. As on a phone, a worklet runs in a separate
// JavaScript realm from the code and closure that the Babel plugin recorded,
// and a function without the 'worklet' directive throws when called there.
import { types } from 'node:util';
import { createContext, runInContext, type Context } from 'node:vm';

type AnyFunction = (...args: unknown[]) => unknown;

export interface Worklet extends AnyFunction {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

export function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Every worklet that was sent to a runtime, oldest first. */
export const scheduledWorklets: Worklet[] = [];
const remoteFunctions = new WeakMap<AnyFunction, AnyFunction>();

function mapValues(object: object, mapValue: (value: unknown) => unknown) {
  if (Array.isArray(object)) return Array.from(object, mapValue);
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value)])
  );
}

function copyToRuntime(value: unknown, runtime: Context): unknown {
  if (value === scheduleOnRN) return value;
  if (isWorklet(value)) {
    const __closure = copyToRuntime(value.__closure, runtime);
    return runInContext(`(${value.__initData.code})`, runtime).bind({
      __closure,
    });
  }
  if (typeof value === 'function') {
    const guard = () => {
      throw new Error(`Called non-worklet ${value.name} in a worklet runtime`);
    };
    remoteFunctions.set(guard, value as AnyFunction);
    return guard;
  }
  if (Array.isArray(value) || value?.constructor === Object) {
    return mapValues(value, item => copyToRuntime(item, runtime));
  }
  // Class instances represent native objects, which cross by reference.
  return value;
}

function copyFromRuntime(value: unknown): unknown {
  if (types.isUint8Array(value)) return new Uint8Array(value);
  if (types.isNativeError(value)) return new Error(value.message);
  if (typeof value !== 'object' || value === null) return value;
  return mapValues(value, copyFromRuntime);
}

export function createWorkletRuntime(): Context {
  return createContext({ console });
}

export function scheduleOnRuntime(runtime: Context, worklet: Worklet): void {
  scheduledWorklets.push(worklet);
  // Shares Jest's fake clock.
  runtime.Date = Date;
  (copyToRuntime(worklet, runtime) as AnyFunction)();
}

export function scheduleOnRN(guard: AnyFunction, ...args: unknown[]): void {
  const callback = remoteFunctions.get(guard);
  if (!callback)
    throw new Error('scheduleOnRN needs a function from the main runtime');
  const copiedArgs = args.map(copyFromRuntime);
  setTimeout(() => callback(...copiedArgs), 0);
}

class Synchronizable<Value> {
  constructor(private value: Value) {}

  getBlocking() {
    return this.value;
  }

  setBlocking(value: Value) {
    this.value = value;
  }
}

export function createSynchronizable<Value>(initialValue: Value) {
  return new Synchronizable(initialValue);
}
