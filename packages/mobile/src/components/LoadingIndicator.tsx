// A spinner in the middle of the free space.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';

export default function LoadingIndicator() {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={palette.control}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
