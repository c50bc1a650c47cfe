// The counts of green, yellow and red events, and where the reds came from.
import { formatInteger } from '@gapwise/shared/session/format';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import Hint from '../Hint';
import LevelMarker from '../LevelMarker';
import Row from '../Row';
import Section from '../Section';
import StatTile from '../StatTile';

interface WarningCountsProps {
  session: Session;
}

export default function WarningCounts({ session }: WarningCountsProps) {
  const { greenCount, yellowCount, redCount, redBreakdown, events } = session;
  return (
    <Section
      title={
        session.warningStyle === 'speed-aware'
          ? 'Speed-aware warnings'
          : 'Warnings'
      }
    >
      <Row gap="sm" wrap>
        <StatTile
          label="Green"
          value={formatInteger(greenCount)}
          marker={<LevelMarker level="green" />}
        />
        <StatTile
          label="Yellow"
          value={formatInteger(yellowCount)}
          marker={<LevelMarker level="yellow" />}
        />
        <StatTile
          label="Red"
          value={formatInteger(redCount)}
          marker={<LevelMarker level="red" />}
        />
      </Row>
      {redCount > 0 && redBreakdown && (
        <Hint>
          Reds: {redBreakdown.inPath} in your path while moving,{' '}
          {redBreakdown.roadside} from the roadside and {redBreakdown.stopped}{' '}
          while stopped.
        </Hint>
      )}
      {events.length < yellowCount + redCount && (
        <Hint>
          The timeline holds the first {formatInteger(events.length)} warnings.
        </Hint>
      )}
    </Section>
  );
}
