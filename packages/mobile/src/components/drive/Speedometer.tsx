// The current speed, or a dash without a location fix.
import { StyleSheet } from 'react-native';
import {
  formatSpeedValue,
  SPEED_UNIT_LABELS,
} from '@gapwise/shared/session/format';
import { useDriveState, useSpeedUnit } from '../../context/AppContext';
import AppText from '../AppText';
import OverlayPanel from './OverlayPanel';

export default function Speedometer() {
  const unit = useSpeedUnit();
  const speed = useDriveState(state => formatSpeedValue(state.speedKmh, unit));
  return (
    <OverlayPanel accessible testID="speedometer" style={styles.panel}>
      <AppText variant="speed">{speed}</AppText>
      <AppText variant="detail">{SPEED_UNIT_LABELS[unit]}</AppText>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'column', gap: 0, minWidth: 104 },
});
