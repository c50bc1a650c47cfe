// Session Summary: the debrief of a drive that has just ended or been recovered.
import { useState } from 'react';
import { MIN_SAVED_DURATION_SEC } from '@gapwise/shared/session/sessionSchema';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Debrief from '../../components/debrief/Debrief';
import LogForm from '../../components/debrief/LogForm';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useUnsavedSession } from '../../hooks/useUnsavedSession';
import type { RouteProps, SummaryOrigin } from '../../navigation/routes';

const ORIGIN_MESSAGES: Record<SummaryOrigin, string | null> = {
  user: null,
  backgroundTimeout:
    'This drive ended by itself after 10 minutes in the background.',
  recovery:
    'Gapwise closed before this drive was saved. Here is all that it had recorded.',
};

export default function SummaryScreen({
  navigation,
  route: { params },
}: RouteProps<'Summary'>) {
  const { session, setSession, saving, discarding } = useUnsavedSession(
    params.session,
    navigation.popToTop
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const confirmDiscard = () => setIsConfirmingDiscard(true);
  const isTooShort = session.durationSec < MIN_SAVED_DURATION_SEC;
  const isBusy = saving.isPending || discarding.isPending;
  const originMessage = ORIGIN_MESSAGES[params.origin];

  useBackGuard(true, confirmDiscard);

  function renderNotice() {
    if (discarding.hasFailed) {
      return (
        <Notice
          isError
          message="The drive could not be discarded."
          onAction={discarding.run}
        />
      );
    }
    if (saving.hasFailed) {
      return (
        <Notice
          isError
          message="The drive could not be saved. It is still here. Check that the phone has free space."
          onAction={saving.run}
        />
      );
    }
    return (
      isTooShort && (
        <Notice
          message={`Drives shorter than ${MIN_SAVED_DURATION_SEC} seconds can’t be saved.`}
        />
      )
    );
  }

  return (
    <Screen
      title="Session summary"
      notice={renderNotice()}
      actions={
        <>
          <Button
            label="Discard"
            variant="secondaryDestructive"
            disabled={isBusy}
            onPress={confirmDiscard}
          />
          <Button
            label="Save"
            disabled={isTooShort || isBusy}
            onPress={saving.run}
          />
        </>
      }
    >
      <ScrollContent>
        {originMessage !== null && <Notice message={originMessage} />}
        <Debrief session={params.session} />
        {!isTooShort && <LogForm session={session} onChange={setSession} />}
      </ScrollContent>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this drive?"
          message="It will not count in your practice log, and cannot be brought back."
          confirmLabel="Discard drive"
          onConfirm={discarding.run}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
