// Fills the preview's storage with sample sessions.
import type { KeyValueStore } from '../src/services/types';
import { createSessionRepository } from '../src/store/persistence/sessionRepository';
import { createSampleSession } from './sampleSession';

/** A longer history is shared by two learners, so that the filter shows. */
const MAX_SINGLE_LEARNER_SESSION_COUNT = 20;
const LEARNER_NAMES = ['Learner A', 'Learner B'];

/** Replaces earlier samples, and keeps the sessions that were really driven. */
export async function loadSampleHistory(
  storage: KeyValueStore,
  sessionCount: number
): Promise<void> {
  const repository = createSessionRepository(storage);
  const { entries } = await repository.listSessions();
  for (const { id } of entries.filter(entry =>
    entry.id.startsWith('sample-')
  )) {
    await repository.deleteSession(id);
  }
  // The ids are reused below, so their old rows must leave the index first.
  await repository.listSessions();

  for (let index = 0; index < sessionCount; index++) {
    const isNight = index % 5 === 2;
    const startedAt = new Date();
    startedAt.setDate(startedAt.getDate() - 2 * index - 1);
    startedAt.setHours(isNight ? 21 : 10 + (index % 6), (index * 25) % 60);
    await repository.addSession(
      createSampleSession({
        seed: index + 1,
        startedAtMs: startedAt.getTime(),
        skill: Math.max(0, 1 - index / 20),
        isNight,
        learnerName:
          sessionCount > MAX_SINGLE_LEARNER_SESSION_COUNT
            ? LEARNER_NAMES[index % 2]
            : '',
      })
    );
  }
  // A listing brings the index up to date, as it does after each real save.
  await repository.listSessions();
}
