// A labelled horizontal bar.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { SPACE } from '../theme/metrics';
import AppText from './AppText';
import Hint from './Hint';
import Row from './Row';

interface ProgressBarProps {
  label: string;
  valueText: string;
  /** Values over 1 fill the bar. */
  fraction: number;
}

export default function ProgressBar({
  label,
  valueText,
  fraction,
}: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.min(1, fraction) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueText}
      style={styles.container}
    >
      <Row wrap gap="xs" style={styles.labels}>
        <AppText variant="detail">{label}</AppText>
        <Hint>{valueText}</Hint>
      </Row>
      <View style={[styles.bar, { backgroundColor: palette.tile }]}>
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: palette.accent },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  labels: { justifyContent: 'space-between' },
  bar: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
