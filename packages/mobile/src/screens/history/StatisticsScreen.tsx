// Statistics: the practice log, or the reason why there is none to show.
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingIndicator from '../../components/LoadingIndicator';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import PracticeLog from '../../components/statistics/PracticeLog';
import SessionCounter from '../../components/statistics/SessionCounter';
import { useHistory } from '../../context/AppContext';
import type { RouteProps } from '../../navigation/routes';

export default function StatisticsScreen({
  navigation,
}: RouteProps<'Statistics'>) {
  const { status, entries, loadHistory } = useHistory(state => state);

  function renderContent() {
    if (status === 'loading') {
      return <LoadingIndicator />;
    }
    if (status === 'failed') {
      return (
        <ScrollContent>
          <EmptyState
            icon="triangle"
            title="Your sessions could not be read"
            message="Nothing has been changed or deleted."
          >
            <Button label="Try again" onPress={loadHistory} />
          </EmptyState>
        </ScrollContent>
      );
    }
    if (entries.length === 0) {
      return (
        <ScrollContent>
          <SessionCounter count={0} />
          <EmptyState
            icon="chart"
            title="No sessions yet — start your first drive."
            message="Your hours, progress and debriefs will be here."
          >
            <Button label="Go to Home" onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      );
    }
    return <PracticeLog allEntries={entries} />;
  }

  return (
    <Screen title="Statistics" onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}
