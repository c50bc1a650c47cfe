// A soft bordered surface.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SPACE } from '../theme/metrics';

export default function Card({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
});
