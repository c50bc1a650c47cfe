// A warning level as a shape as well as a colour.
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { WarningLevel } from '@gapwise/shared/types';
import { usePalette } from '../context/PaletteContext';

const LEVEL_SHAPES: Record<WarningLevel, string> = {
  green: 'M7 1.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 0 0 0-11z',
  yellow: 'M7 .5L14 13H0z',
  red: 'M4.1 0h5.8L14 4.1v5.8L9.9 14H4.1L0 9.9V4.1z',
};

interface LevelMarkerProps {
  level: WarningLevel;
}

export default function LevelMarker({ level }: LevelMarkerProps) {
  const palette = usePalette();
  return (
    <Svg width={14} height={14} style={styles.marker} aria-hidden>
      <Path d={LEVEL_SHAPES[level]} fill={palette[level]} />
    </Svg>
  );
}

const styles = StyleSheet.create({ marker: { flexShrink: 0 } });
