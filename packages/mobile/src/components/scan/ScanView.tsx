// One run of the environment scan, followed by the review of its result.
import { useNavigation } from '@react-navigation/native';
import type { Orientation } from '@gapwise/shared/types';
import { useServices } from '../../context/AppContext';
import { useIsForeground } from '../../hooks/useAppState';
import { useEnvironmentScan } from '../../hooks/useEnvironmentScan';
import DetectionUnavailable from '../drive/DetectionUnavailable';
import ScanProgress from './ScanProgress';
import ScanReview from './ScanReview';

interface ScanViewProps {
  orientation: Orientation;
  onRedo(): void;
  onSave(cells: boolean[]): void;
}

export default function ScanView({
  orientation,
  onRedo,
  onSave,
}: ScanViewProps) {
  const navigation = useNavigation();
  const { Camera } = useServices();
  const isForeground = useIsForeground();
  const { state, ...scan } = useEnvironmentScan(orientation);

  if (scan.isDetectionUnavailable) {
    return <DetectionUnavailable onRetry={onRedo} />;
  }
  return (
    <>
      <Camera
        isActive={isForeground}
        onFrame={scan.handleFrame}
        onError={scan.handleCameraError}
      />
      {state.status === 'done' ? (
        <ScanReview
          proposedCells={state.cells}
          orientation={orientation}
          onCancel={navigation.goBack}
          onRedo={onRedo}
          onSave={onSave}
        />
      ) : (
        <ScanProgress
          status={scan.hasCameraError ? 'cameraError' : state.status}
          progress={state.progress}
          orientation={orientation}
          onCancel={navigation.goBack}
        />
      )}
    </>
  );
}
