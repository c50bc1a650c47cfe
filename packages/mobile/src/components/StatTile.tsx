// A figure and its label on a rounded tile. Tiles sit in a wrapping Row.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SPACE } from '../theme/metrics';
import AppText from './AppText';
import Hint from './Hint';
import Row from './Row';

interface StatTileProps {
  label: string;
  value: string;
  marker?: ReactNode;
}

/** The width, at normal text size, below which the row wraps. */
const MIN_WIDTH = 88;
/** A long value widens its tile by this much for each character. */
const CHARACTER_WIDTH = 13;

export default function StatTile({ label, value, marker }: StatTileProps) {
  const palette = usePalette();
  const textScale = Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[
        styles.tile,
        {
          flexBasis: MIN_WIDTH * textScale,
          minWidth: value.length * CHARACTER_WIDTH * textScale,
          backgroundColor: palette.tile,
        },
      ]}
    >
      <Row gap="sm">
        {marker}
        <AppText variant="figure">{value}</AppText>
      </Row>
      <Hint style={styles.label}>{label}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  label: { textAlign: 'center' },
});
