// Asks for the camera, then for location, and opens Live Drive on top of Home.
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/AppContext';
import type { Navigation } from '../navigation/routes';
import { useAsyncAction } from './useAsyncAction';
import { useMountOrientation } from './useMountOrientation';

export function useOpenDrive(method: 'navigate' | 'replace') {
  const navigation = useNavigation<Navigation>();
  const { permissions } = useServices();
  const orientation = useMountOrientation();

  return useAsyncAction(async () => {
    const hasCamera = await permissions.requestCameraPermission();
    const locationPermission = hasCamera
      ? await permissions.requestLocationPermission()
      : null;
    const params = { orientation, locationPermission };
    if (method === 'replace') {
      navigation.replace('LiveDrive', params);
    } else {
      navigation.navigate('LiveDrive', params);
    }
  }).run;
}
