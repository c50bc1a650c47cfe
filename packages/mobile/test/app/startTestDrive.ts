// Starts the drive controller on a scripted device, without any screen.
import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { createAppContextValue } from '../../src/context/AppContext';
import { openDetectionPipeline } from '../../src/helpers/detectionPipeline';
import { startDrive } from '../../src/helpers/driveController';
import { createMemoryStorage } from '../support/memoryStorage';
import { createTestDevice } from '../support/testDevice';

export async function startTestDrive(script = {}) {
  const storage = createMemoryStorage();
  const device = createTestDevice(storage, script);
  const context = createAppContextValue(device.services);
  const onEnd = jest.fn();
  const pipeline = await openDetectionPipeline(device.services, 'portrait');
  const controller = startDrive(context, {
    pipeline,
    locationPermission: 'granted',
    onEnd,
  });
  render(
    createElement(device.services.Camera, {
      isActive: true,
      onFrame: controller.handleFrame,
      onError: controller.handleCameraError,
    })
  );

  return {
    ...device,
    storage,
    controller,
    onEnd,
    getState: context.driveStore.getState,
    findDraft: context.historyStore.getState().findDraft,
  };
}
