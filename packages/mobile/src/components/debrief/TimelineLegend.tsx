// The key to the timeline's colours.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import AppText from '../AppText';
import Row from '../Row';

interface TimelineLegendProps {
  hasUnwatchedTime: boolean;
}

const LEGEND_ITEMS = [
  { label: 'Red', color: 'red', width: 4, height: 14 },
  { label: 'Yellow', color: 'yellowMark', width: 4, height: 8 },
  { label: 'Watched', color: 'watched', width: 14, height: 12 },
] as const;
const UNWATCHED_ITEM = {
  label: 'Not watched',
  color: 'control',
  width: 14,
  height: 12,
} as const;

export default function TimelineLegend({
  hasUnwatchedTime,
}: TimelineLegendProps) {
  const palette = usePalette();
  const items = hasUnwatchedTime
    ? [...LEGEND_ITEMS, UNWATCHED_ITEM]
    : LEGEND_ITEMS;
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ label, color, width, height }) => (
        <Row key={label} gap="xs">
          <View
            style={[
              styles.swatch,
              { width, height, backgroundColor: palette[color] },
            ]}
          />
          <AppText variant="axis" color="secondaryText">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  swatch: { borderRadius: 2 },
});
