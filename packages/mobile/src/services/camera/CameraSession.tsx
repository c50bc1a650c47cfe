// One VisionCamera session and its preview. Unmounting releases the camera.
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraFrameOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraProps } from '../types';
import { focusOnRoad } from './focusOnRoad';

// A fixed rate also caps the exposure time, and so the motion blur at night.
const CAMERA_FPS = 30;

interface CameraSessionProps extends Pick<CameraProps, 'isActive' | 'onError'> {
  frameOutput: CameraFrameOutput;
}

function CameraSession({ isActive, frameOutput, onError }: CameraSessionProps) {
  const cameraRef = useRef<CameraRef>(null);
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[frameOutput]}
      // The first constraint weighs most. Without it, the preview would make
      // iOS deliver frames at least as large as the screen.
      constraints={[{ resolutionBias: frameOutput }, { fps: CAMERA_FPS }]}
      // On iOS this relies on the notification that SceneDelegate.swift posts.
      orientationSource="interface"
      resizeMode="cover"
      onPreviewStarted={() => void focusOnRoad(cameraRef.current?.controller)}
      onError={onError}
      onInterruptionStarted={reason =>
        onError(new Error(`Camera session interrupted: ${reason}`))
      }
    />
  );
}

// Each render of VisionCamera's component sets native properties.
export default memo(CameraSession);
