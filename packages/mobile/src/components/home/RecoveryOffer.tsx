// Offers the summary of a drive that was cut off before it was saved.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { formatDuration } from '@gapwise/shared/session/format';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import { useHistory } from '../../context/AppContext';
import { formatDateAndTime } from '../../helpers/dates';
import type { Navigation } from '../../navigation/routes';
import Notice from '../Notice';

export default function RecoveryOffer() {
  const navigation = useNavigation<Navigation>();
  const findDraft = useHistory(state => state.findDraft);
  const [draft, setDraft] = useState<Session | null>(null);

  useFocusEffect(
    useCallback(() => {
      // After a failed read the draft stays stored for the next visit.
      findDraft().then(setDraft, () => setDraft(null));
      return () => setDraft(null);
    }, [findDraft])
  );

  if (draft === null) {
    return null;
  }
  return (
    <Notice
      title="A drive was not saved"
      message={`${formatDuration(draft.durationSec)} on ${formatDateAndTime(draft.startedAt)}`}
      actionLabel="Review"
      onAction={() =>
        navigation.navigate('Summary', { session: draft, origin: 'recovery' })
      }
    />
  );
}
