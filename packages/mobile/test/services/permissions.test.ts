import { installNativeGeolocation } from './doubles/nativeGeolocation';
import { PLATFORMS, respondLater, type PlatformName } from './doubles/platform';

function createFixture(platform: PlatformName) {
  const phone = installNativeGeolocation(platform);
  const camera = {
    cameraPermissionStatus: 'not-determined',
    dialogAnswer: true,
    requestCameraPermission: jest.fn(async (): Promise<boolean> => {
      // After a first refusal Android still reports 'not-determined'.
      const refusedStatus = platform === 'ios' ? 'denied' : 'not-determined';
      camera.cameraPermissionStatus = camera.dialogAnswer
        ? 'authorized'
        : refusedStatus;
      return camera.dialogAnswer;
    }),
  };
  jest.doMock('react-native-vision-camera', () => ({ VisionCamera: camera }));
  const { permissions } = jest.requireActual<
    typeof import('../../src/services/permissions')
  >('../../src/services/permissions');
  return { phone, camera, permissions };
}

describe.each(PLATFORMS)('permissions on %s', platform => {
  it.each([true, false])('reports a camera answer of %s', async answer => {
    const { camera, permissions } = createFixture(platform);
    camera.dialogAnswer = answer;
    expect(await permissions.requestCameraPermission()).toBe(answer);
    expect(permissions.hasCameraPermission()).toBe(answer);
  });

  it('does not request a camera permission that it has', async () => {
    const { camera, permissions } = createFixture(platform);
    camera.cameraPermissionStatus = 'authorized';
    expect(await permissions.requestCameraPermission()).toBe(true);
    expect(camera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it.each(['granted', 'denied'] as const)(
    'answers every location request with %s',
    async answer => {
      const { phone, permissions } = createFixture(platform);
      phone.dialogAnswer = answer;
      for (let driveIndex = 0; driveIndex < 3; driveIndex++) {
        expect(await permissions.requestLocationPermission()).toBe(answer);
      }
    }
  );

  it('shows no location dialog until it is asked to', () => {
    expect(createFixture(platform).phone.dialogCount).toBe(0);
  });

  it('notices a location permission granted in Settings', async () => {
    const { phone, permissions } = createFixture(platform);
    phone.dialogAnswer = 'denied';
    await permissions.requestLocationPermission();
    phone.changePermission('granted');
    await new Promise<void>(respondLater);
    expect(await permissions.requestLocationPermission()).toBe('granted');
  });

  it('opens the system settings', async () => {
    await createFixture(platform).permissions.openSystemSettings();
    const { Linking } = jest.requireActual('react-native');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

it('reports an approximate grant on android', async () => {
  const { phone, permissions } = createFixture('android');
  phone.dialogAnswer = 'approximate';
  expect(await permissions.requestLocationPermission()).toBe('approximate');
});
