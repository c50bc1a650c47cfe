// Lays its children out side by side, centred vertically.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACE;
  wrap?: boolean;
}

export default function Row({
  gap = 'md',
  wrap,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[styles.row, { gap: SPACE[gap] }, wrap && styles.wrapped, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap', alignItems: 'stretch' },
});
