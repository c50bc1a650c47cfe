import { DEFAULT_SETTINGS } from '@gapwise/shared/session/settingsSchema';
import { encodeValue } from '@gapwise/shared/session/storedFormat';
import { createPreferenceStore } from '../../src/store/preferenceStore';
import { flushPromises } from '../support/manualClock';
import { createMemoryStorage } from '../support/memoryStorage';

const STORED_SETTINGS = { ...DEFAULT_SETTINGS, volume: 30, speedUnit: 'mph' };

const createStorage = (settings = STORED_SETTINGS) =>
  createMemoryStorage([['settings', encodeValue(settings)]]);

async function launchStore(storage) {
  const store = createPreferenceStore(storage);
  await store.getState().syncPreferences();
  return store;
}

async function updateSettings(store, changes) {
  store.getState().updateSettings(changes);
  await flushPromises();
}

const readSettings = async storage =>
  (await launchStore(storage)).getState().settings;

test('one invalid setting resets only itself', async () => {
  const storage = createStorage({ ...STORED_SETTINGS, volume: 250 });
  expect(await readSettings(storage)).toEqual({
    ...STORED_SETTINGS,
    volume: DEFAULT_SETTINGS.volume,
  });
});

test('corrupt values fall back to the defaults', async () => {
  const store = await launchStore(
    createMemoryStorage([
      ['settings', '{"vers'],
      ['mask', encodeValue({ cells: [] })],
    ])
  );
  expect(store.getState()).toMatchObject({
    settings: DEFAULT_SETTINGS,
    mask: null,
  });
});

test('corrupt settings are backed up before they are replaced', async () => {
  const storage = createMemoryStorage([['settings', '{"vers']]);
  await updateSettings(await launchStore(storage), { volume: 10 });
  expect(storage.values.get('unreadable:settings')).toBe('{"vers');
});

test('a change after a failed read keeps the other stored settings', async () => {
  const storage = createStorage();
  storage.faults.isReadFailing = () => true;
  const store = await launchStore(storage);
  expect(store.getState().failedOperation).toBe('read');

  await updateSettings(store, { soundOn: false });
  storage.faults.isReadFailing = undefined;
  await store.getState().syncPreferences();

  expect(await readSettings(storage)).toEqual({
    ...STORED_SETTINGS,
    soundOn: false,
  });
});

test('a failed write is reported, and the change stays in memory', async () => {
  const storage = createStorage();
  const store = await launchStore(storage);
  storage.faults.isWriteFailing = () => true;

  await updateSettings(store, { volume: 10 });

  expect(store.getState()).toMatchObject({
    failedOperation: 'write',
    settings: { volume: 10 },
  });
});

test('rapid changes are all stored', async () => {
  const storage = createStorage();
  const store = await launchStore(storage);

  store.getState().updateSettings({ volume: 10 });
  await Promise.resolve();
  await updateSettings(store, { soundOn: false });

  expect(await readSettings(storage)).toEqual({
    ...STORED_SETTINGS,
    volume: 10,
    soundOn: false,
  });
});
