// One saved session in the list. It opens Session Detail.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import {
  formatCount,
  formatDistance,
  formatDuration,
} from '@gapwise/shared/session/format';
import type { LogEntry } from '@gapwise/shared/session/logEntry';
import { CONDITION_LABELS } from '../../config/conditionLabels';
import { useSpeedUnit } from '../../context/AppContext';
import { formatDate, formatTimeOfDay } from '../../helpers/dates';
import type { Navigation } from '../../navigation/routes';
import AppText from '../AppText';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Row from '../Row';

interface SessionRowProps {
  entry: LogEntry;
}

function SessionRow({ entry }: SessionRowProps) {
  const navigation = useNavigation<Navigation>();
  const unit = useSpeedUnit();
  const details = [
    entry.learnerName,
    formatTimeOfDay(entry.startedAt),
    formatDuration(entry.durationSec),
    entry.distanceKm > 0 && formatDistance(entry.distanceKm, unit),
    entry.nightSec && 'Night',
    ...entry.tags.map(tag => CONDITION_LABELS[tag]),
  ];
  return (
    <ListRow
      testID="session-row"
      title={formatDate(entry.startedAt)}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: entry.id })
      }
      trailing={
        <Row gap="xs">
          <AppText
            variant="detail"
            color={entry.redCount > 0 ? 'dangerText' : 'secondaryText'}
          >
            {formatCount(entry.redCount, 'red')}
          </AppText>
          <Icon name="forward" color="secondaryText" size={18} />
        </Row>
      }
    />
  );
}

export default memo(SessionRow);
