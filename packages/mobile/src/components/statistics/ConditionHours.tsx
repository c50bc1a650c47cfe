// The time driven in each condition, including those not practised yet.
import { formatHours } from '@gapwise/shared/session/format';
import type { LogEntry } from '@gapwise/shared/session/logEntry';
import { computeTagTotals } from '@gapwise/shared/session/practiceLog';
import { CONDITION_LABELS } from '../../config/conditionLabels';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import Section from '../Section';

interface ConditionHoursProps {
  /** At least one of them has a tag. */
  entries: LogEntry[];
}

export default function ConditionHours({ entries }: ConditionHoursProps) {
  const totals = computeTagTotals(entries);
  return (
    <Section title="Hours by condition">
      <Card>
        {totals.map(({ tag, durationSec }) => (
          <ProgressBar
            key={tag}
            label={CONDITION_LABELS[tag]}
            valueText={durationSec > 0 ? formatHours(durationSec) : 'Not yet'}
            fraction={durationSec / totals[0].durationSec}
          />
        ))}
      </Card>
    </Section>
  );
}
