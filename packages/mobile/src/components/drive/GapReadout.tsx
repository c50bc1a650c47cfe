// The following gap in seconds. It is absent while the estimate is unreliable.
import { StyleSheet } from 'react-native';
import { useDriveState } from '../../context/AppContext';
import AppText from '../AppText';
import OverlayPanel from './OverlayPanel';

export default function GapReadout() {
  const gap = useDriveState(state => state.gapSec?.toFixed(1));
  if (gap === undefined) {
    return null;
  }
  return (
    <OverlayPanel accessible testID="following-gap" style={styles.panel}>
      <AppText variant="largeFigure">{`≈ ${gap} s`}</AppText>
      <AppText variant="detail">gap ahead</AppText>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'column', justifyContent: 'center', gap: 0 },
});
