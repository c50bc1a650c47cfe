// Asks for the camera and opens the environment scan.
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/AppContext';
import type { Navigation, RouteParams } from '../navigation/routes';
import { useAsyncAction } from './useAsyncAction';

export function useOpenScan(params: RouteParams['Scan']) {
  const navigation = useNavigation<Navigation>();
  const { permissions } = useServices();

  return useAsyncAction(async () => {
    await permissions.requestCameraPermission();
    navigation.navigate('Scan', params);
  }).run;
}
