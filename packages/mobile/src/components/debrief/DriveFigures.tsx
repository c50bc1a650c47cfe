// Tiles for a drive's duration, distance and speeds.
import {
  formatDistance,
  formatDuration,
  formatSpeed,
  MISSING_VALUE,
} from '@gapwise/shared/session/format';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import { useSpeedUnit } from '../../context/AppContext';
import Columns from '../Columns';
import Row from '../Row';
import StatTile from '../StatTile';

interface DriveFiguresProps {
  session: Session;
}

export default function DriveFigures({ session }: DriveFiguresProps) {
  const unit = useSpeedUnit();
  const isDistanceKnown =
    session.maxSpeedKmh !== null || session.distanceKm > 0;
  return (
    <Columns
      gap="sm"
      first={
        <Row gap="sm" wrap>
          <StatTile
            label="Duration"
            value={formatDuration(session.durationSec)}
          />
          <StatTile
            label="Distance"
            value={
              isDistanceKnown
                ? formatDistance(session.distanceKm, unit)
                : MISSING_VALUE
            }
          />
        </Row>
      }
      second={
        <Row gap="sm" wrap>
          <StatTile
            label="Maximum speed"
            value={formatSpeed(session.maxSpeedKmh, unit)}
          />
          <StatTile
            label="Average speed"
            value={formatSpeed(session.avgSpeedKmh, unit)}
          />
        </Row>
      }
    />
  );
}
