// The environment scan. Turning the phone starts it again.
import {
  MASK_GRID_HEIGHT,
  MASK_GRID_WIDTH,
} from '@gapwise/shared/session/maskSchema';
import CameraScreen from '../../components/drive/CameraScreen';
import ScanView from '../../components/scan/ScanView';
import { usePreferences, useServices } from '../../context/AppContext';
import { createId } from '../../helpers/createId';
import { useOpenDrive } from '../../hooks/useOpenDrive';
import { useWindowOrientation } from '../../hooks/useWindowOrientation';
import type { RouteProps } from '../../navigation/routes';

export default function ScanScreen({ navigation, route }: RouteProps<'Scan'>) {
  const { clock } = useServices();
  const orientation = useWindowOrientation();
  const setMask = usePreferences(state => state.setMask);
  const openDrive = useOpenDrive('replace');

  function saveMask(cells: boolean[]) {
    const nowMs = clock.getWallTimeMs();
    setMask({
      id: createId(nowMs),
      createdAt: new Date(nowMs).toISOString(),
      gridW: MASK_GRID_WIDTH,
      gridH: MASK_GRID_HEIGHT,
      cells,
      orientation,
    });
    if (route.params.startsDrive) {
      openDrive();
    } else {
      navigation.goBack();
    }
  }

  return (
    <CameraScreen>
      {restartView => (
        <ScanView
          key={orientation}
          orientation={orientation}
          onRedo={restartView}
          onSave={saveMask}
        />
      )}
    </CameraScreen>
  );
}
