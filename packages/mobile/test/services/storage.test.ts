import {
  loadReactNative,
  PLATFORMS,
  type PlatformName,
} from './doubles/platform';

/** Doubles only the native calls of a named database, not the legacy store's. */
function loadStorage(platform: PlatformName) {
  const rows = new Map<string, string>();
  loadReactNative(platform).NativeModules.RNAsyncStorage = {
    getKeys: async () => [...rows.keys()],
    getValues: async (_database: string, keys: string[]) =>
      keys.map(key => ({ key, value: rows.get(key) ?? null })),
    setValues: async (
      _database: string,
      entries: { key: string; value: string }[]
    ) => entries.forEach(({ key, value }) => rows.set(key, value)),
    removeValues: async (_database: string, keys: string[]) =>
      keys.forEach(key => rows.delete(key)),
  };
  return jest.requireActual<typeof import('../../src/services/storage')>(
    '../../src/services/storage'
  ).storage;
}

describe.each(PLATFORMS)('storage on %s', platform => {
  it('reads what it wrote', async () => {
    const storage = loadStorage(platform);
    await storage.setItem('settings', '{}');
    expect(await storage.getItem('settings')).toBe('{}');
  });

  it('reads a missing key as null', async () => {
    expect(await loadStorage(platform).getItem('mask')).toBeNull();
  });

  it('removes only the given keys', async () => {
    const storage = loadStorage(platform);
    for (const key of ['a', 'b', 'c', 'd']) await storage.setItem(key, '1');
    await storage.removeItem('a');
    await storage.removeMany(['b', 'c']);
    expect(await storage.getAllKeys()).toEqual(['d']);
  });
});
