// A modal sheet at the bottom of the screen. It is open while it is mounted.
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../context/PaletteContext';
import { useWindowOrientation } from '../hooks/useWindowOrientation';
import { RADIUS, SPACE } from '../theme/metrics';
import AppText from './AppText';

interface SheetProps {
  title: string;
  message: string;
  onDismiss(): void;
  children: ReactNode;
}

export default function Sheet({
  title,
  message,
  onDismiss,
  children,
}: SheetProps) {
  const palette = usePalette();
  const orientation = useWindowOrientation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // On iOS a modal ignores the orientation lock of the screen under it.
      supportedOrientations={[orientation]}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.backdrop,
          {
            backgroundColor: palette.backdrop,
            paddingTop: insets.top + SPACE.md,
            paddingBottom: Math.max(insets.bottom, SPACE.md),
          },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: palette.page, borderColor: palette.border },
          ]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="secondaryText" style={styles.message}>
              {message}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACE.sm, padding: SPACE.page },
  message: { marginBottom: SPACE.sm },
});
