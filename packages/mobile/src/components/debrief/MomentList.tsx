// The moments of a drive that are most worth talking about.
import {
  formatCount,
  formatRange,
  formatSpeed,
  formatTimer,
} from '@gapwise/shared/session/format';
import {
  describeRoadUser,
  selectMoments,
  type Moment,
} from '@gapwise/shared/session/moments';
import type { WarningEvent } from '@gapwise/shared/session/sessionSchema';
import type { SpeedUnit } from '@gapwise/shared/types';
import { useSpeedUnit } from '../../context/AppContext';
import AppText from '../AppText';
import Card from '../Card';
import LevelMarker from '../LevelMarker';
import Row from '../Row';
import Section from '../Section';
import TitledText from '../TitledText';

interface MomentListProps {
  events: WarningEvent[];
}

function describeMoment(
  { event, eventCount }: Moment,
  unit: SpeedUnit
): string {
  return [
    event.level === 'red' ? 'Red' : 'Yellow',
    event.speedKmh !== null && formatSpeed(event.speedKmh, unit),
    event.rangeM !== null && `about ${formatRange(event.rangeM, unit)} away`,
    eventCount > 1 && `${formatCount(eventCount, 'warning')} together`,
  ]
    .filter(Boolean)
    .join(', ');
}

export default function MomentList({ events }: MomentListProps) {
  const unit = useSpeedUnit();
  return (
    <Section title="Moments to talk about">
      <Card>
        {selectMoments(events).map(moment => (
          <Row key={moment.event.t} accessible testID="moment">
            <LevelMarker level={moment.event.level} />
            <TitledText
              title={describeRoadUser(moment.event)}
              detail={describeMoment(moment, unit)}
            />
            <AppText variant="strong" color="secondaryText">
              {formatTimer(moment.event.t / 1000)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
