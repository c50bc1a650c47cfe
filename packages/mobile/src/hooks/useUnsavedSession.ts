// An ended drive that awaits Save or Discard. Edits go into its draft, so they
// survive a crash too.
import { useEffect, useRef, useState } from 'react';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import { useAppContext } from '../context/AppContext';
import { useIsForeground } from './useAppState';
import { useAsyncAction } from './useAsyncAction';

const DRAFT_DEBOUNCE_MS = 400;

export function useUnsavedSession(
  initialSession: Session,
  onClose: () => void
) {
  const { addSession, deleteSession, writeDraft } =
    useAppContext().historyStore.getState();
  const isForeground = useIsForeground();
  const [session, setSession] = useState(initialSession);
  const draftTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    // A storage failure is reported when the user saves.
    const saveDraft = () => void writeDraft(session).catch(() => undefined);
    if (isForeground) {
      draftTimeoutRef.current = setTimeout(saveDraft, DRAFT_DEBOUNCE_MS);
    } else {
      saveDraft();
    }
    return () => clearTimeout(draftTimeoutRef.current);
  }, [isForeground, session, writeDraft]);

  async function closeSession(storeOutcome: () => Promise<void>) {
    // A late draft would bring a discarded drive back.
    clearTimeout(draftTimeoutRef.current);
    await storeOutcome();
    onClose();
  }

  return {
    session,
    setSession,
    saving: useAsyncAction(() => closeSession(() => addSession(session))),
    discarding: useAsyncAction(() =>
      closeSession(() => deleteSession(session.id))
    ),
  };
}
