// Total hours, night hours and distance, with progress towards the goals.
import { formatDistance, formatHours } from '@gapwise/shared/session/format';
import type { LogEntry } from '@gapwise/shared/session/logEntry';
import { computeTotals } from '@gapwise/shared/session/practiceLog';
import { useSettings } from '../../hooks/useSettings';
import Card from '../Card';
import Hint from '../Hint';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import Section from '../Section';
import StatTile from '../StatTile';

interface PracticeTotalsProps {
  entries: LogEntry[];
  /** False when the entries mix learners, whose hours count separately. */
  isOneLearner: boolean;
}

export default function PracticeTotals({
  entries,
  isOneLearner,
}: PracticeTotalsProps) {
  const { speedUnit, totalGoalHours, nightGoalHours } = useSettings().settings;
  const totals = computeTotals(entries);

  function renderGoal(
    label: string,
    drivenSec: number,
    goalHours: number | null
  ) {
    if (goalHours === null) {
      return null;
    }
    const fraction = drivenSec / (goalHours * 3600);
    const valueText =
      fraction >= 1
        ? `${goalHours} h reached`
        : `${formatHours(drivenSec)} of ${goalHours} h`;
    return (
      <ProgressBar label={label} valueText={valueText} fraction={fraction} />
    );
  }

  function renderGoals() {
    if (totalGoalHours === null && nightGoalHours === null) {
      return (
        <Hint>Working towards a number of hours? Set goals in Settings.</Hint>
      );
    }
    if (!isOneLearner) {
      return <Hint>Choose a learner to see progress towards the goals.</Hint>;
    }
    return (
      <Card>
        {renderGoal('Total goal', totals.durationSec, totalGoalHours)}
        {renderGoal('Night goal', totals.nightSec, nightGoalHours)}
      </Card>
    );
  }

  return (
    <Section title="Practice log">
      <Row gap="sm" wrap>
        <StatTile label="Total hours" value={formatHours(totals.durationSec)} />
        <StatTile label="Night hours" value={formatHours(totals.nightSec)} />
        <StatTile
          label="Distance"
          value={formatDistance(totals.distanceKm, speedUnit)}
        />
      </Row>
      {renderGoals()}
    </Section>
  );
}
