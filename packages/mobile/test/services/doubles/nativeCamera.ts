// Replaces react-native-nitro-modules with VisionCamera's native objects, so
// that tests run the library's real components and hooks.
import type {
  CameraOrientation,
  FrameOutputOptions,
  OrientationSource,
} from 'react-native-vision-camera';
import { createCameraFrame, type CameraFrameDouble } from './cameraFrame';
import {
  createSessionDouble,
  FrameOutputDouble,
  type SessionDouble,
} from './cameraSession';
import type { PlatformName } from './platform';

export const LENS_FOV_DEG = 72;
const IOS_PREVIEW_RESOLUTION = { width: 1944, height: 2592 };
const RGB_FORMATS = { android: 'rgb-rgba-8-bit', ios: 'rgb-bgra-8-bit' };

function createState(platform: PlatformName) {
  return {
    platform,
    interfaceOrientation: 'up' as CameraOrientation,
    orientationListeners: new Set<(value: CameraOrientation) => void>(),
    sessions: [] as SessionDouble[],
    frameOutputs: [] as FrameOutputDouble[],
    frames: [] as CameraFrameDouble[],
  };
}

export const nativeCamera = createState('ios');

export function resetNativeCamera(platform: PlatformName): void {
  Object.assign(nativeCamera, createState(platform));
}

export function rotateInterface(orientation: CameraOrientation): void {
  nativeCamera.interfaceOrientation = orientation;
  nativeCamera.orientationListeners.forEach(listener => listener(orientation));
}

/** Sends one frame through the running session, if there is one. */
export function captureFrame(overrides: Partial<CameraFrameDouble> = {}): void {
  const { platform, sessions, interfaceOrientation } = nativeCamera;
  const connection = sessions.find(session => session.isRunning)?.connection;
  const output = connection?.outputs
    .map(entry => entry.output)
    .find(entry => entry instanceof FrameOutputDouble);
  if (!connection || !output) return;

  const { options, outputOrientation } = output;
  const firstBias = connection.constraints.find(item => item.resolutionBias);
  const { width: shortSide, height: longSide } =
    platform === 'ios' && firstBias?.resolutionBias !== output
      ? IOS_PREVIEW_RESOLUTION
      : options.targetResolution;
  // Without physical rotation the buffer keeps the sensor's landscape shape.
  const isRotated = options.enablePhysicalBufferRotation;
  const isPortrait = isRotated && outputOrientation === 'up';
  const focalLength = longSide / 2 / Math.tan((LENS_FOV_DEG * Math.PI) / 360);
  const hasMatrix = platform === 'ios' && options.enableCameraMatrixDelivery;

  const frame = createCameraFrame({
    platform,
    width: isPortrait ? shortSide : longSide,
    height: isPortrait ? longSide : shortSide,
    orientation: isRotated ? 'up' : 'left',
    isUpsideDown: outputOrientation !== interfaceOrientation,
    pixelFormat:
      options.pixelFormat === 'rgb' ? RGB_FORMATS[platform] : 'private',
    cameraIntrinsicMatrix: hasMatrix
      ? [focalLength, 0, 0, 0, focalLength, 0, longSide / 2, shortSide / 2, 1]
      : undefined,
    ...overrides,
  });
  nativeCamera.frames.push(frame);
  output.onFrame?.(frame);
}

function createOrientationManager(source: OrientationSource) {
  let listener: (orientation: CameraOrientation) => void;
  // The 'device' source follows the accelerometer, which these tests hold still.
  const isInterface = source === 'interface';
  return {
    get currentOrientation() {
      return isInterface ? nativeCamera.interfaceOrientation : 'up';
    },
    startOrientationUpdates(onChanged: typeof listener) {
      listener = onChanged;
      if (isInterface) nativeCamera.orientationListeners.add(listener);
    },
    stopOrientationUpdates() {
      nativeCamera.orientationListeners.delete(listener);
    },
  };
}

function appendTo<Item>(list: Item[], item: Item): Item {
  list.push(item);
  return item;
}

const HYBRID_OBJECTS: Record<string, object> = {
  CameraFactory: {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener() {},
    }),
    createCameraSession: async () =>
      appendTo(nativeCamera.sessions, createSessionDouble()),
    createFrameOutput: (options: FrameOutputOptions) =>
      appendTo(nativeCamera.frameOutputs, new FrameOutputDouble(options)),
    createPreviewOutput: () => ({}),
    createOrientationManager,
    createNormalizedMeteringPoint: (x: number, y: number) => ({ x, y }),
  },
  WorkletQueueFactory: { wrapThreadInQueue: () => ({}) },
};

export const NitroModules = {
  createHybridObject: (name: string) => HYBRID_OBJECTS[name],
};
export const getHostComponent = (name: string) => name;
export const callback = (f: unknown) => ({ f });
