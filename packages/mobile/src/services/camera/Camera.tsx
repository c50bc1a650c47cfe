// The phone's camera: a preview, and frames with the same crop.
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { CameraProps } from '../types';
import CameraSession from './CameraSession';
import { useCameraWatchdog } from './useCameraWatchdog';
import { useSampledFrameOutput } from './useSampledFrameOutput';

export default function Camera(props: CameraProps) {
  const [viewAspect, setViewAspect] = useState<number | null>(null);
  const { sessionKey, onFrame, onError } = useCameraWatchdog(props);
  // The output owns a thread and a runtime, so it outlives session restarts.
  const frameOutput = useSampledFrameOutput(viewAspect, onFrame, onError);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    setViewAspect(width > 0 && height > 0 ? width / height : null);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <CameraSession
        key={sessionKey}
        isActive={props.isActive}
        frameOutput={frameOutput}
        onError={onError}
      />
    </View>
  );
}
