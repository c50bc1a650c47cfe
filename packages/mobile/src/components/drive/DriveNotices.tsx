// Small labels for what is not working in this drive: sound, speed or storage.
import { StyleSheet } from 'react-native';
import { useDriveState } from '../../context/AppContext';
import { isSoundAudible } from '../../helpers/warningOutput';
import { useSettings } from '../../hooks/useSettings';
import type { LocationProblem } from '../../services/types';
import { SPACE } from '../../theme/metrics';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import Row from '../Row';
import OverlayPanel from './OverlayPanel';

const LOCATION_MESSAGES: Record<LocationProblem, string> = {
  denied: 'No speed: location is not allowed',
  approximate: 'No speed: allow precise location',
  unavailable: 'No speed: location is unavailable',
};

export default function DriveNotices() {
  const { settings } = useSettings();
  const locationProblem = useDriveState(state =>
    state.speedKmh === null ? state.locationProblem : null
  );
  const hasCheckpointFailed = useDriveState(state => state.hasCheckpointFailed);

  const notices: { icon: IconName; message: string }[] = [];
  if (!isSoundAudible(settings)) {
    notices.push({
      icon: 'mute',
      message: settings.soundOn ? 'Volume at 0' : 'Sound off',
    });
  }
  if (locationProblem) {
    notices.push({ icon: 'pin', message: LOCATION_MESSAGES[locationProblem] });
  }
  if (hasCheckpointFailed) {
    notices.push({
      icon: 'info',
      message: 'Cannot save progress: storage may be full',
    });
  }

  return (
    <Row gap="sm" wrap style={styles.list}>
      {notices.map(({ icon, message }) => (
        <OverlayPanel key={icon} style={styles.notice}>
          <Icon name={icon} size={16} />
          <AppText variant="detail" style={styles.message}>
            {message}
          </AppText>
        </OverlayPanel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch', justifyContent: 'center' },
  notice: {
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  message: { flexShrink: 1 },
});
