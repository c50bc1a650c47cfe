// Two blocks of content: stacked in portrait, side by side in landscape.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowOrientation } from '../hooks/useWindowOrientation';
import { SPACE } from '../theme/metrics';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  gap?: keyof typeof SPACE;
}

export default function Columns({ first, second, gap = 'lg' }: ColumnsProps) {
  const isSideBySide = useWindowOrientation() === 'landscape';
  const spacing = { gap: SPACE[gap] };
  const columnStyle = [spacing, isSideBySide && styles.half];
  return (
    <View style={[spacing, isSideBySide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
