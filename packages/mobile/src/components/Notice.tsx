// An inline message, informative or an error, with an optional action.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SPACE } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

interface NoticeProps {
  title?: string;
  message: string;
  isError?: boolean;
  actionLabel?: string;
  onAction?(): void;
}

export default function Notice({
  title,
  message,
  isError,
  actionLabel = 'Retry',
  onAction,
}: NoticeProps) {
  const palette = usePalette();
  const color = isError ? 'dangerText' : 'accentText';
  return (
    <Row
      role={isError ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: isError ? palette.dangerTint : palette.accentTint },
      ]}
    >
      <Icon name={isError ? 'triangle' : 'info'} color={color} size={20} />
      <View aria-live="polite" style={styles.text}>
        {title !== undefined && <AppText variant="strong">{title}</AppText>}
        <AppText variant="detail">{message}</AppText>
      </View>
      {onAction && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <AppText variant="strong" color={color}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.md },
  text: { flex: 1, paddingVertical: SPACE.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.xs },
});
