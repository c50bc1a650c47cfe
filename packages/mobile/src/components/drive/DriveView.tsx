// A running drive. Its children subscribe to the live state; it does not, so an
// inference never re-renders the camera.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/AppContext';
import { useIsForeground } from '../../hooks/useAppState';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useDrive } from '../../hooks/useDrive';
import type { RouteParams } from '../../navigation/routes';
import { SPACE } from '../../theme/metrics';
import ConfirmSheet from '../ConfirmSheet';
import CameraOverlay from './CameraOverlay';
import DetectionOverlay from './DetectionOverlay';
import DetectionUnavailable from './DetectionUnavailable';
import DriveNotices from './DriveNotices';
import GapReadout from './GapReadout';
import Speedometer from './Speedometer';
import TimerPanel from './TimerPanel';
import WarningBanner from './WarningBanner';

interface DriveViewProps {
  params: RouteParams['LiveDrive'];
  onRetry(): void;
}

export default function DriveView({ params, onRetry }: DriveViewProps) {
  const navigation = useNavigation();
  const { Camera } = useServices();
  const isForeground = useIsForeground();
  const drive = useDrive(params);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const confirmEnd = () => setIsConfirmingEnd(true);

  useBackGuard(drive.isRunning, confirmEnd);

  if (drive.isDetectionUnavailable) {
    return <DetectionUnavailable onRetry={onRetry} />;
  }
  return (
    <>
      <Camera
        isActive={isForeground}
        onFrame={drive.handleFrame}
        onError={drive.handleCameraError}
      />
      <DetectionOverlay />
      <CameraOverlay>
        <View style={styles.top}>
          <WarningBanner />
          <DriveNotices />
        </View>
        <View style={styles.bottom}>
          <View style={styles.readouts}>
            <Speedometer />
            <GapReadout />
          </View>
          <TimerPanel
            onEnd={drive.isRunning ? confirmEnd : navigation.goBack}
          />
        </View>
      </CameraOverlay>
      {isConfirmingEnd && (
        <ConfirmSheet
          title="End this drive?"
          message="Warnings stop, and the summary opens."
          confirmLabel="End drive"
          confirmVariant="primary"
          cancelLabel="Keep driving"
          onConfirm={drive.endDrive}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: SPACE.sm },
  bottom: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  // The gap moves above the speed where the two do not fit side by side.
  readouts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACE.sm,
  },
});
