// The list of saved sessions, and the actions that change it.
import { createStore } from 'zustand';
import {
  listLearners,
  resolveLearnerName,
} from '@gapwise/shared/session/learners';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import type { KeyValueStore } from '../services/types';
import {
  createSessionRepository,
  type SessionListing,
} from './persistence/sessionRepository';

/** Actions that write reject when storage fails, and can be called again. */
export interface HistoryState extends SessionListing {
  status: 'loading' | 'ready' | 'failed';
  /** Never rejects: a failure sets `status`. */
  loadHistory(): Promise<void>;
  readSession(id: string): Promise<Session | null>;
  addSession(session: Session): Promise<void>;
  updateSession(session: Session): Promise<void>;
  deleteSession(id: string): Promise<void>;
  deleteAllSessions(): Promise<void>;
  findDraft(): Promise<Session | null>;
  writeDraft(session: Session): Promise<void>;
}

export function createHistoryStore(storage: KeyValueStore) {
  const repository = createSessionRepository(storage);

  return createStore<HistoryState>((set, get) => {
    async function loadHistory() {
      try {
        set({ ...(await repository.listSessions()), status: 'ready' });
      } catch {
        set({ status: 'failed' });
      }
    }

    function resolveLearner(session: Session): Session {
      const knownNames = listLearners(get().entries);
      return {
        ...session,
        learnerName: resolveLearnerName(session.learnerName, knownNames),
      };
    }

    return {
      status: 'loading',
      entries: [],
      unreadableCount: 0,
      loadHistory,
      readSession: repository.readSession,
      findDraft: repository.findDraft,
      writeDraft: repository.writeDraft,
      // A failed write may have been applied in part, so the list reloads either way.
      addSession: session =>
        repository.addSession(resolveLearner(session)).finally(loadHistory),
      updateSession: session =>
        repository.updateSession(resolveLearner(session)).finally(loadHistory),
      deleteSession: id => repository.deleteSession(id).finally(loadHistory),
      deleteAllSessions: () =>
        repository.deleteAllSessions().finally(loadHistory),
    };
  });
}
