// Permission stand-in: answers every request with the panel's choice.
import type { PermissionService } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';

export const permissions: PermissionService = {
  hasCameraPermission: () =>
    simulatorStore.getState().cameraPermission === 'granted',
  requestCameraPermission: async () => permissions.hasCameraPermission(),
  requestLocationPermission: async () =>
    simulatorStore.getState().locationPermission,
  // As on a phone, opening the system settings sends the app to the background.
  openSystemSettings: async () =>
    simulatorStore.setState({ appState: 'background' }),
};
