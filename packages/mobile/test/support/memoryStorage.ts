// An in-memory store with Android's read limit, and faults that a test sets.
import type { KeyValueStore } from '../../src/services/types';

const MAX_READABLE_BYTES = 2_000_000;

export function createMemoryStorage(
  initialValues: Iterable<[string, string]> = []
) {
  const values = new Map(initialValues);
  const readKeys: string[] = [];
  const faults: {
    isReadFailing?(key: string): boolean;
    isWriteFailing?(writeIndex: number): boolean;
  } = {};
  let writeCount = 0;

  function beginWrite(key: string) {
    const writeIndex = writeCount++;
    if (faults.isWriteFailing?.(writeIndex)) {
      throw new Error(`Write ${writeIndex} to key "${key}" failed.`);
    }
  }

  const store: KeyValueStore = {
    async getItem(key) {
      readKeys.push(key);
      const value = values.get(key) ?? null;
      if (
        faults.isReadFailing?.(key) ||
        Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES
      ) {
        throw new Error(`Read of key "${key}" failed.`);
      }
      return value;
    },
    async setItem(key, value) {
      beginWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      beginWrite(key);
      values.delete(key);
    },
    // Not atomic, which is the worst that a store could do.
    async removeMany(keys) {
      for (const key of keys) {
        await store.removeItem(key);
      }
    },
    getAllKeys: async () => [...values.keys()],
  };

  return {
    ...store,
    values,
    readKeys,
    faults,
    getWriteCount: () => writeCount,
  };
}
