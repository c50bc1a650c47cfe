// The share of following time at two seconds or more, and the hard stops.
import {
  formatDuration,
  formatInteger,
  formatPercent,
  MISSING_VALUE,
} from '@gapwise/shared/session/format';
import { getGoodGapFraction } from '@gapwise/shared/session/sessionMetrics';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import Hint from '../Hint';
import Row from '../Row';
import Section from '../Section';
import StatTile from '../StatTile';

interface SpacingFiguresProps {
  session: Session;
}

export default function SpacingFigures({ session }: SpacingFiguresProps) {
  const goodGapFraction = getGoodGapFraction(session);
  return (
    <Section title="Spacing and braking">
      <Row gap="sm" wrap>
        <StatTile
          label="Gap of 2 s or more"
          value={
            goodGapFraction === null
              ? MISSING_VALUE
              : formatPercent(goodGapFraction)
          }
        />
        <StatTile
          label="Hard stops"
          value={
            session.speedTrace
              ? formatInteger(session.hardStopCount)
              : MISSING_VALUE
          }
        />
      </Row>
      <Hint>
        {goodGapFraction === null
          ? 'No gap was measured. That takes a vehicle ahead, at more than a crawl.'
          : `Estimated over ${formatDuration(session.followingSec)} spent following a vehicle.`}
      </Hint>
    </Section>
  );
}
