// The camera and location permissions, and the way to the system settings.
import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { requestLocationPermission } from './locationPermission';
import type { PermissionService } from './types';

const hasCameraPermission = () =>
  VisionCamera.cameraPermissionStatus === 'authorized';

export const permissions: PermissionService = {
  hasCameraPermission,
  // On Android even a redundant request pauses the activity.
  requestCameraPermission: async () =>
    hasCameraPermission() || VisionCamera.requestCameraPermission(),
  requestLocationPermission,
  openSystemSettings: () => Linking.openSettings(),
};
