// VisionCamera's native session and outputs.
import { EventEmitter } from 'node:events';
import type {
  CameraOrientation,
  FrameOutputOptions,
} from 'react-native-vision-camera';
import type { CameraFrameDouble } from './cameraFrame';

export class FrameOutputDouble {
  thread = { id: 'com.margelo.camera.frame' };
  outputOrientation: CameraOrientation = 'up';
  onFrame?: (frame: CameraFrameDouble) => void;
  onFrameDropped?: (reason: string) => void;

  constructor(readonly options: FrameOutputOptions) {}

  setOnFrameCallback(callback: this['onFrame']) {
    this.onFrame = callback;
  }

  setOnFrameDroppedCallback(callback: this['onFrameDropped']) {
    this.onFrameDropped = callback;
  }
}

interface Connection {
  outputs: { output: unknown }[];
  constraints: { resolutionBias?: unknown }[];
}

export function createSessionDouble() {
  const events = new EventEmitter();
  const createSubscriber = (event: string) => (listener: () => void) => {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  };

  const session = {
    isRunning: false,
    connection: undefined as Connection | undefined,
    controller: {
      device: { supportsFocusMetering: true },
      focusTo: jest.fn(async () => {}),
    },
    async configure(connections: Connection[]) {
      session.connection = connections[0];
      return connections.map(() => session.controller);
    },
    async start() {
      session.isRunning = true;
    },
    async stop() {
      session.isRunning = false;
    },
    addOnErrorListener: createSubscriber('failure'),
    addOnInterruptionStartedListener: createSubscriber('interruption'),

    /** The library never restarts a session that has failed. */
    emitError(error: Error) {
      session.isRunning = false;
      events.emit('failure', error);
    },
    emitInterruption(reason: string) {
      session.isRunning = false;
      events.emit('interruption', reason);
    },
  };
  return session;
}

export type SessionDouble = ReturnType<typeof createSessionDouble>;
