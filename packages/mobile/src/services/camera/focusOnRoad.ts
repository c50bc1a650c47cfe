// Keeps autofocus on the road ahead, away from the bonnet and the dashboard.
import {
  VisionCamera,
  type CameraController,
} from 'react-native-vision-camera';

/**
 * Confines continuous autofocus to the centre of the picture. The library has
 * no infinity focus: Android cannot set a lens position, and iOS's furthest
 * position is not infinity. A lock could also freeze a focus on a raindrop.
 */
export async function focusOnRoad(controller: CameraController | undefined) {
  if (!controller?.device.supportsFocusMetering) return;
  try {
    await controller.focusTo(
      VisionCamera.createNormalizedMeteringPoint(0.5, 0.5),
      {
        modes: ['AF'],
        responsiveness: 'steady',
        adaptiveness: 'continuous',
        autoResetAfter: null,
      }
    );
  } catch {
    // Rejects when the session stops first or the scene is too dark to settle.
    // Autofocus stays continuous, so this is not a camera failure.
  }
}
