import fc from 'fast-check';
import { createLogEntry } from '@gapwise/shared/session/logEntry';
import { CONDITION_TAGS } from '@gapwise/shared/session/sessionSchema';
import {
  createEvent,
  createSession,
} from '../../../shared/test/session/createSession';
import { createSessionRepository } from '../../src/store/persistence/sessionRepository';
import { createMemoryStorage } from '../support/memoryStorage';

const createNumberedSession = (index, fields = {}) =>
  createSession({
    id: `mxo2k8w0-${String(index).padStart(6, '0')}`,
    startedAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    ...fields,
  });

const [OLDEST, MIDDLE, NEWEST, ADDED] = [0, 1, 2, 3].map(index =>
  createNumberedSession(index)
);
const STORED = [NEWEST, MIDDLE, OLDEST];
const EDITED = { ...MIDDLE, note: 'Hill starts', learnerName: 'Sam' };

async function createFixture(sessions = STORED) {
  const storage = createMemoryStorage();
  const repository = createSessionRepository(storage);
  for (const session of sessions) {
    await repository.addSession(session);
  }
  await repository.listSessions();
  return { storage, repository };
}

/** Relaunches on a copy of the store, and checks the list against the bodies. */
async function reopenSessions(storage) {
  const repository = createSessionRepository(
    createMemoryStorage(storage.values)
  );
  const { entries } = await repository.listSessions();
  const sessions = await Promise.all(
    entries.map(entry => repository.readSession(entry.id))
  );
  expect(entries).toEqual(sessions.map(createLogEntry));
  return sessions;
}

describe('with 5,000 full sessions', () => {
  const events = Array.from({ length: 2000 }, (_, index) =>
    createEvent({ t: index * 1000 })
  );
  const sessions = Array.from({ length: 5000 }, (_, index) => ({
    ...createNumberedSession(index, {
      note: '注'.repeat(500),
      learnerName: '名'.repeat(30),
      tags: [...CONDITION_TAGS],
    }),
    events: index < 200 ? events : [],
  }));
  let fixture;
  beforeAll(async () => {
    fixture = await createFixture(sessions);
  });

  test('every one opens from a store that cannot read a value over 2 MB', async () => {
    const reopened = await reopenSessions(fixture.storage);
    expect(
      reopened.filter(session => session.note.length === 500)
    ).toHaveLength(5000);
    expect(
      reopened.filter(session => session.events.length === 2000)
    ).toHaveLength(200);
  });

  test('a listing reads only the index', async () => {
    fixture.storage.readKeys.length = 0;
    await fixture.repository.listSessions();
    expect(fixture.storage.readKeys).toEqual(['sessions']);
  });
});

describe.each([
  {
    name: 'save',
    run: repository => repository.addSession(ADDED),
    outcomes: [[ADDED, ...STORED]],
  },
  {
    name: 'edit',
    run: repository => repository.updateSession(EDITED),
    outcomes: [[NEWEST, EDITED, OLDEST]],
  },
  {
    name: 'delete',
    run: repository => repository.deleteSession(MIDDLE.id),
    outcomes: [[NEWEST, OLDEST]],
  },
  {
    name: 'delete all',
    run: repository => repository.deleteAllSessions(),
    outcomes: [[MIDDLE, OLDEST], [OLDEST], []],
  },
])('$name', ({ run, outcomes }) => {
  /** Returns one fixture for each write of the operation, interrupted there. */
  async function interruptEachWrite(isFailing) {
    const fixtures = [];
    for (let offset = 0; ; offset++) {
      const { storage, repository } = await createFixture();
      const failingIndex = storage.getWriteCount() + offset;
      storage.faults.isWriteFailing = index => isFailing(index, failingIndex);
      await Promise.allSettled([run(repository), repository.listSessions()]);
      if (storage.getWriteCount() <= failingIndex) {
        expect(fixtures.length).toBeGreaterThan(1);
        return fixtures;
      }
      storage.faults.isWriteFailing = undefined;
      fixtures.push({ storage, repository });
    }
  }
  const failOneWrite = (index, failingIndex) => index === failingIndex;
  const stopAtWrite = (index, failingIndex) => index >= failingIndex;

  test.each([
    ['fails', failOneWrite],
    ['is the point of a crash', stopAtWrite],
  ])('keeps the other sessions when any write %s', async (_, isFailing) => {
    for (const { storage } of await interruptEachWrite(isFailing)) {
      expect([STORED, ...outcomes]).toContainEqual(
        await reopenSessions(storage)
      );
    }
  });

  test('completes when it is retried after any failed write', async () => {
    for (const { storage, repository } of await interruptEachWrite(
      failOneWrite
    )) {
      await run(repository);
      expect(await reopenSessions(storage)).toEqual(outcomes.at(-1));
    }
  });
});

test('a save after a failed read overwrites nothing', async () => {
  const { storage, repository } = await createFixture();
  const valuesBefore = Object.fromEntries(storage.values);
  storage.faults.isReadFailing = () => true;

  await repository.listSessions();
  await repository.addSession(ADDED);
  await repository.listSessions();

  expect(Object.fromEntries(storage.values)).toMatchObject(valuesBefore);
  expect(await reopenSessions(storage)).toEqual([ADDED, ...STORED]);
});

test.each([
  '',
  '{"version":1,"da',
  'null',
  '[]',
  '{"version":1,"data":{"columns":[],"rows":[[1]]}}',
])('the corrupt index %j is rebuilt', async text => {
  const { storage, repository } = await createFixture();
  const validIndex = storage.values.get('sessions');
  storage.values.set('sessions', text);

  await repository.listSessions();

  expect(storage.values.get('sessions')).toBe(validIndex);
});

test('a corrupt session costs only itself and is left in place', async () => {
  const { storage, repository } = await createFixture();
  storage.values.set(`session:${MIDDLE.id}`, '{"version":1');
  storage.values.delete('sessions');

  expect(await repository.listSessions()).toEqual({
    entries: [NEWEST, OLDEST].map(createLogEntry),
    unreadableCount: 1,
  });
  expect(storage.values.get(`session:${MIDDLE.id}`)).toBe('{"version":1');
});

test('delete all leaves no session, draft or index behind', async () => {
  const { storage, repository } = await createFixture();
  await repository.writeDraft(ADDED);
  storage.values.set('session:corrupt', '?').set('settings', '{}');

  await repository.deleteAllSessions();
  await repository.listSessions();

  expect([...storage.values.keys()]).toEqual(['settings']);
});

test.each([
  ['was saved', MIDDLE],
  ['is too short to save', { ...ADDED, durationSec: 29 }],
])('the draft of a drive that %s is not offered', async (_, draft) => {
  const { repository } = await createFixture();
  await repository.writeDraft(draft);
  expect(await repository.findDraft()).toBeNull();
});

test('a later drive does not replace an earlier draft', async () => {
  const { repository } = await createFixture([]);
  await repository.writeDraft(OLDEST);
  await repository.writeDraft(NEWEST);
  await repository.addSession(NEWEST);
  expect(await repository.findDraft()).toEqual(OLDEST);
});

test('after any operations and failed writes, the store holds what succeeded', async () => {
  const operation = fc.record({
    index: fc.nat(3),
    isDelete: fc.boolean(),
    redCount: fc.nat(9),
    note: fc.string({ unit: 'binary' }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(operation, { maxLength: 15 }),
      fc.array(fc.nat(40)),
      async (operations, failingIndexes) => {
        const { storage, repository } = await createFixture([]);
        storage.faults.isWriteFailing = index => failingIndexes.includes(index);
        const expected = [];
        for (const { index, isDelete, ...fields } of operations) {
          // The app never reuses the id of a deleted session.
          if (expected[index] === null) {
            continue;
          }
          const session = createNumberedSession(index, fields);
          const writeSession = expected[index]
            ? repository.updateSession
            : repository.addSession;
          const [result] = await Promise.allSettled([
            isDelete
              ? repository.deleteSession(session.id)
              : writeSession(session),
            repository.listSessions(),
          ]);
          if (result.status === 'fulfilled') {
            expected[index] = isDelete ? null : session;
          }
        }
        expect(await reopenSessions(storage)).toEqual(
          expected.filter(Boolean).reverse()
        );
      }
    ),
    { seed: 1 }
  );
});
