// Stores sessions and the drafts of unsaved drives, each under its own key.
// The `sessions` index holds nothing that the bodies lack, and every listing
// reconciles it with them, so an interruption between two writes loses nothing.
import {
  createLogEntry,
  type LogEntry,
} from '@gapwise/shared/session/logEntry';
import {
  MIN_SAVED_DURATION_SEC,
  sessionSchema,
  type Session,
} from '@gapwise/shared/session/sessionSchema';
import {
  decodeIndex,
  decodeValue,
  encodeIndex,
  encodeValue,
} from '@gapwise/shared/session/storedFormat';
import { createTaskQueue } from '../../helpers/taskQueue';
import type { KeyValueStore } from '../../services/types';

export interface SessionListing {
  /** Newest first. */
  entries: LogEntry[];
  /** Stored sessions that could not be read. They are left untouched. */
  unreadableCount: number;
}

const INDEX_KEY = 'sessions';
const SESSION_PREFIX = 'session:';
const DRAFT_PREFIX = 'draft:';

/**
 * Android cannot read a value over 2 MB, and a row takes under 300 bytes.
 * Older sessions are listed from their bodies.
 */
const MAX_INDEX_ROW_COUNT = 6500;

function selectIds(keys: string[], prefix: string): string[] {
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

function compareNewestFirst(first: LogEntry, second: LogEntry): number {
  return Date.parse(second.startedAt) - Date.parse(first.startedAt);
}

export function createSessionRepository(storage: KeyValueStore) {
  const enqueueTask = createTaskQueue();

  async function readIndex(): Promise<LogEntry[]> {
    return decodeIndex(await storage.getItem(INDEX_KEY));
  }

  function writeIndex(entries: LogEntry[]): Promise<void> {
    return storage.setItem(
      INDEX_KEY,
      encodeIndex(entries.slice(0, MAX_INDEX_ROW_COUNT))
    );
  }

  /** Returns null when the read fails, or the value is absent or corrupt. */
  async function readBody(key: string): Promise<Session | null> {
    const text = await storage.getItem(key).catch(() => null);
    return decodeValue(sessionSchema, text);
  }

  async function listSessions(): Promise<SessionListing> {
    const ids = new Set(selectIds(await storage.getAllKeys(), SESSION_PREFIX));
    const index = await readIndex().catch(() => null);
    const entries = (index ?? []).filter(entry => ids.has(entry.id));
    const indexedIds = new Set(entries.map(entry => entry.id));

    for (const id of ids) {
      const session = indexedIds.has(id)
        ? null
        : await readBody(SESSION_PREFIX + id);
      if (session) {
        entries.push(createLogEntry(session));
      }
    }
    entries.sort(compareNewestFirst);

    const isIndexStale =
      index !== null &&
      (index.length !== indexedIds.size || entries.length !== indexedIds.size);
    if (isIndexStale) {
      // If this write fails, the next listing repeats the reconciliation.
      await writeIndex(entries).catch(() => undefined);
    }
    return { entries, unreadableCount: ids.size - entries.length };
  }

  async function addSession(session: Session): Promise<void> {
    await storage.setItem(SESSION_PREFIX + session.id, encodeValue(session));
    // The session is saved. If its draft remains, `findDraft` removes it.
    await storage.removeItem(DRAFT_PREFIX + session.id).catch(() => undefined);
  }

  async function updateSession(session: Session): Promise<void> {
    // The row goes first: a listing restores a missing row, but cannot detect
    // an outdated one.
    const index = await readIndex();
    await writeIndex(index.filter(entry => entry.id !== session.id));
    await storage.setItem(SESSION_PREFIX + session.id, encodeValue(session));
  }

  async function deleteAllSessions(): Promise<void> {
    const keys = await storage.getAllKeys();
    await storage.removeMany(
      keys.filter(
        key =>
          key === INDEX_KEY ||
          key.startsWith(SESSION_PREFIX) ||
          key.startsWith(DRAFT_PREFIX)
      )
    );
  }

  /** Finds an unsaved drive, and removes drafts that are saved or too short. */
  async function findDraft(): Promise<Session | null> {
    const keys = await storage.getAllKeys();
    for (const id of selectIds(keys, DRAFT_PREFIX)) {
      const draft = await readBody(DRAFT_PREFIX + id);
      if (draft === null) {
        continue;
      }
      const isSaved = keys.includes(SESSION_PREFIX + id);
      if (!isSaved && draft.durationSec >= MIN_SAVED_DURATION_SEC) {
        return draft;
      }
      await storage.removeItem(DRAFT_PREFIX + id);
    }
    return null;
  }

  return {
    listSessions: () => enqueueTask(listSessions),
    readSession: (id: string) =>
      enqueueTask(() => readBody(SESSION_PREFIX + id)),
    addSession: (session: Session) => enqueueTask(() => addSession(session)),
    updateSession: (session: Session) =>
      enqueueTask(() => updateSession(session)),
    /** Deletes the session and the draft with this id, whichever exist. */
    deleteSession: (id: string) =>
      enqueueTask(() =>
        storage.removeMany([DRAFT_PREFIX + id, SESSION_PREFIX + id])
      ),
    deleteAllSessions: () => enqueueTask(deleteAllSessions),
    findDraft: () => enqueueTask(findDraft),
    writeDraft: (session: Session) =>
      enqueueTask(() =>
        storage.setItem(DRAFT_PREFIX + session.id, encodeValue(session))
      ),
  };
}
