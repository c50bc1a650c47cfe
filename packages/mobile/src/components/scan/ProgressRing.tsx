// The scan's progress as a ring around the seconds left.
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { SCAN_DURATION_MS } from '@gapwise/shared/vision/scan/environmentScan';
import { usePalette } from '../../context/PaletteContext';
import AppText from '../AppText';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
}

const SIZE = 132;
const CENTER = SIZE / 2;
const RING_RADIUS = 52;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: 8,
  fill: 'none',
};

export default function ProgressRing({ progress }: ProgressRingProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Scan progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={palette.cameraPanel} />
        <Circle {...RING} stroke={palette.border} />
        <Circle
          {...RING}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - progress)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="speed">
        {Math.ceil(((1 - progress) * SCAN_DURATION_MS) / 1000)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
});
