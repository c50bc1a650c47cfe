// A saved session: its debrief, its editable details and its deletion.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import { useHistory } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackGuard } from '../../hooks/useBackGuard';
import type { Navigation } from '../../navigation/routes';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import Debrief from './Debrief';
import DeleteSessionButton from './DeleteSessionButton';
import LogForm from './LogForm';

interface SessionEditorProps {
  initialSession: Session;
}

export default function SessionEditor({ initialSession }: SessionEditorProps) {
  const navigation = useNavigation<Navigation>();
  const updateSession = useHistory(state => state.updateSession);
  const [savedSession, setSavedSession] = useState(initialSession);
  const [session, setSession] = useState(initialSession);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const hasChanges = session !== savedSession;

  const saving = useAsyncAction(async () => {
    Keyboard.dismiss();
    await updateSession(session);
    setSavedSession(session);
  });
  useBackGuard(hasChanges, () => setIsConfirmingLeave(true));

  return (
    <Screen
      title="Session detail"
      onBack={navigation.goBack}
      notice={
        saving.hasFailed && (
          <Notice
            isError
            message="Your changes could not be saved. Check that the phone has free space."
            onAction={saving.run}
          />
        )
      }
      actions={
        hasChanges && (
          <Button
            label="Save changes"
            disabled={saving.isPending}
            onPress={saving.run}
          />
        )
      }
    >
      <ScrollContent>
        <Debrief session={initialSession} />
        <LogForm session={session} onChange={setSession} />
        <DeleteSessionButton sessionId={session.id} />
      </ScrollContent>
      {isConfirmingLeave && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The session stays as it was last saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.popTo('Statistics')}
          onClose={() => setIsConfirmingLeave(false)}
        />
      )}
    </Screen>
  );
}
