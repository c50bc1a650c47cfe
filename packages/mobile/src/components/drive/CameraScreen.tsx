// The frame of a screen that needs the camera. It is always dark, and mounts
// its view only while the permission is granted.
import { useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/AppContext';
import { PaletteContext } from '../../context/PaletteContext';
import { useHasCameraPermission } from '../../hooks/useAppState';
import { DARK_PALETTE } from '../../theme/palettes';
import BlockedView from './BlockedView';

interface CameraScreenProps {
  /** `restartView` mounts the view afresh. */
  children(restartView: () => void): ReactNode;
}

export default function CameraScreen({ children }: CameraScreenProps) {
  const { permissions } = useServices();
  const hasPermission = useHasCameraPermission();
  const [restartCount, setRestartCount] = useState(0);

  return (
    <PaletteContext value={DARK_PALETTE}>
      <StatusBar barStyle="light-content" />
      <View key={restartCount} style={styles.screen}>
        {hasPermission ? (
          children(() => setRestartCount(restartCount + 1))
        ) : (
          <BlockedView
            icon="camera"
            title="Gapwise needs the camera"
            message="It finds road users in the camera’s picture, which is never stored and never leaves the phone. Allow camera access in the phone’s settings, then come back."
            actionLabel="Open settings"
            onAction={permissions.openSystemSettings}
          />
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_PALETTE.cameraBackground },
});
