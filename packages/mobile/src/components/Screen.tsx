// The frame of an ordinary screen: safe area, header, actions and keyboard
// avoidance. Actions sit at the bottom, or in the header in landscape.
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../context/PaletteContext';
import { CONTENT_COLUMN, SPACE } from '../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

interface ScreenProps {
  title?: string;
  onBack?(): void;
  actions?: ReactNode;
  /** A Notice that stays in view, next to the actions. */
  notice?: ReactNode;
  children?: ReactNode;
}

const MIN_HEADER_ACTIONS_WIDTH = 560;

export default function Screen({
  title,
  onBack,
  actions,
  notice,
  children,
}: ScreenProps) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const hasHeaderActions =
    title !== undefined && width >= MIN_HEADER_ACTIONS_WIDTH;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView role="main" style={styles.fill}>
        {title !== undefined && (
          <View style={styles.bar}>
            <Row style={styles.header}>
              {onBack && (
                <IconButton icon="back" label="Back" onPress={onBack} />
              )}
              <AppText role="heading" variant="title" style={styles.fill}>
                {title}
              </AppText>
              {hasHeaderActions && <Row gap="sm">{actions}</Row>}
            </Row>
            {hasHeaderActions && notice}
          </View>
        )}
        <View style={styles.fill}>{children}</View>
        {!hasHeaderActions && (actions || notice) ? (
          <View style={[styles.footer, { borderColor: palette.border }]}>
            <View style={styles.bar}>
              {notice}
              <Row gap="sm" wrap>
                {actions}
              </Row>
            </View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { ...CONTENT_COLUMN, gap: SPACE.sm, paddingVertical: SPACE.sm },
  header: { minHeight: 48 },
  footer: {
    paddingVertical: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
