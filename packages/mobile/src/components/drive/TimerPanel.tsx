// The elapsed time and the End button.
import { StyleSheet } from 'react-native';
import { formatTimer } from '@gapwise/shared/session/format';
import { useDriveState } from '../../context/AppContext';
import { SPACE } from '../../theme/metrics';
import AppText from '../AppText';
import Button from '../Button';
import OverlayPanel from './OverlayPanel';

interface TimerPanelProps {
  onEnd(): void;
}

export default function TimerPanel({ onEnd }: TimerPanelProps) {
  const elapsedSec = useDriveState(state => state.elapsedSec);
  return (
    <OverlayPanel style={styles.panel}>
      <AppText role="timer" variant="figure">
        {formatTimer(elapsedSec)}
      </AppText>
      <Button label="End" onPress={onEnd} />
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'column',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingTop: 6,
  },
});
