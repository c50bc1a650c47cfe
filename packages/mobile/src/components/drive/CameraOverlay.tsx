// Holds controls over the camera picture, at the top and bottom of the safe area.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/metrics';

interface CameraOverlayProps {
  children: ReactNode;
}

export default function CameraOverlay({ children }: CameraOverlayProps) {
  const insets = useSafeAreaInsets();
  const edges = {
    top: Math.max(insets.top, SPACE.md),
    right: Math.max(insets.right, SPACE.md),
    bottom: Math.max(insets.bottom, SPACE.md),
    left: Math.max(insets.left, SPACE.md),
  };
  return <View style={[styles.overlay, edges]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
