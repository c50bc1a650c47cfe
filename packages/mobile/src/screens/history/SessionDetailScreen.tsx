// Session Detail: reads one saved session and opens it for review.
import { useCallback, useEffect, useState } from 'react';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import Button from '../../components/Button';
import DeleteSessionButton from '../../components/debrief/DeleteSessionButton';
import SessionEditor from '../../components/debrief/SessionEditor';
import EmptyState from '../../components/EmptyState';
import LoadingIndicator from '../../components/LoadingIndicator';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useHistory } from '../../context/AppContext';
import type { RouteProps } from '../../navigation/routes';

export default function SessionDetailScreen({
  navigation,
  route,
}: RouteProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const readSession = useHistory(state => state.readSession);
  const [session, setSession] = useState<Session | 'loading' | null>('loading');

  const loadSession = useCallback(() => {
    void readSession(sessionId).then(setSession);
  }, [readSession, sessionId]);
  useEffect(loadSession, [loadSession]);

  if (session !== null && session !== 'loading') {
    return <SessionEditor initialSession={session} />;
  }
  return (
    <Screen title="Session detail" onBack={navigation.goBack}>
      {session === 'loading' ? (
        <LoadingIndicator />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="triangle"
            title="This session cannot be opened"
            message="Its stored copy could not be read. Your other sessions are not affected."
          >
            <DeleteSessionButton sessionId={sessionId} />
            <Button label="Try again" onPress={loadSession} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
