// The practice log's goals, and deleting the whole log.
import { formatCount } from '@gapwise/shared/session/format';
import { useHistory } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettings } from '../../hooks/useSettings';
import Columns from '../Columns';
import Notice from '../Notice';
import Section from '../Section';
import DestructiveRow from './DestructiveRow';
import GoalField from './GoalField';

export default function LogSettings() {
  const { settings, updateSettings } = useSettings();
  const isLogEmpty = useHistory(
    state =>
      state.status === 'ready' &&
      state.entries.length + state.unreadableCount === 0
  );
  const sessionCount = useHistory(state => state.entries.length);
  const deletion = useAsyncAction(useHistory(state => state.deleteAllSessions));

  return (
    <Section title="Practice log">
      <Columns
        first={
          <GoalField
            label="Goal for total hours"
            goalHours={settings.totalGoalHours}
            onChange={totalGoalHours => updateSettings({ totalGoalHours })}
          />
        }
        second={
          <GoalField
            label="Goal for night hours"
            goalHours={settings.nightGoalHours}
            onChange={nightGoalHours => updateSettings({ nightGoalHours })}
          />
        }
      />
      <DestructiveRow
        title="Delete all sessions"
        detail={formatCount(sessionCount, 'saved session')}
        message="Every session, with its notes and logged hours, will be removed from this phone. This cannot be undone."
        disabled={isLogEmpty || deletion.isPending}
        onConfirm={deletion.run}
      />
      {deletion.hasFailed && (
        <Notice
          isError
          message="The sessions could not be deleted."
          onAction={deletion.run}
        />
      )}
    </Section>
  );
}
