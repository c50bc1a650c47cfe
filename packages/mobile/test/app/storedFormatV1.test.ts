// storedFormatV1.json is a store as format version 1 wrote it. Never edit it:
// every later version must open it whole.
import { createSessionRepository } from '../../src/store/persistence/sessionRepository';
import { createPreferenceStore } from '../../src/store/preferenceStore';
import { createMemoryStorage } from '../support/memoryStorage';
import sample from './storedFormatV1.json';

const createStorage = () => createMemoryStorage(Object.entries(sample));
const getStoredData = key => JSON.parse(sample[key]).data;

test('the settings and the mask open whole', async () => {
  const store = createPreferenceStore(createStorage());
  await store.getState().syncPreferences();
  expect(store.getState()).toMatchObject({
    settings: getStoredData('settings'),
    mask: getStoredData('mask'),
  });
});

test('the sessions are listed', async () => {
  expect(
    await createSessionRepository(createStorage()).listSessions()
  ).toMatchObject({
    entries: [
      {
        id: 'all-fields',
        nightSec: 600,
        tags: ['town', 'rain'],
        inPathRedCount: 1,
      },
      { id: 'required-fields', durationSec: 1200, redCount: 1 },
    ],
    unreadableCount: 0,
  });
});

test.each(['all-fields', 'required-fields'])(
  'the session %s opens whole',
  async id => {
    const session =
      await createSessionRepository(createStorage()).readSession(id);
    expect(session).toMatchObject(getStoredData(`session:${id}`));
  }
);

test('the draft is offered whole', async () => {
  expect(
    await createSessionRepository(createStorage()).findDraft()
  ).toMatchObject(getStoredData('draft:unsaved'));
});
