// A title with an optional line of detail. It fills the free width of a row.
import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import AppText from './AppText';
import Hint from './Hint';

interface TitledTextProps {
  title: string;
  detail?: string | null;
  variant?: TextVariant;
  color?: ColorName;
}

export default function TitledText({
  title,
  detail,
  variant = 'strong',
  color,
}: TitledTextProps) {
  return (
    <View style={styles.column}>
      <AppText variant={variant} color={color}>
        {title}
      </AppText>
      {detail ? <Hint>{detail}</Hint> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
