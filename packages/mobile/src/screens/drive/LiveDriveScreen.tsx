// Live Drive: the camera picture with its warnings.
import CameraScreen from '../../components/drive/CameraScreen';
import DriveView from '../../components/drive/DriveView';
import type { RouteProps } from '../../navigation/routes';

export default function LiveDriveScreen({ route }: RouteProps<'LiveDrive'>) {
  return (
    <CameraScreen>
      {restartView => <DriveView params={route.params} onRetry={restartView} />}
    </CameraScreen>
  );
}
