// A camera whose picture is a looping video file or the webcam.
import { useEffect, useEffectEvent, useRef } from 'react';
import type { CameraProps } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';
import { captureFrame } from './captureFrame';
import { DELIVERY_RATE_HZ, startPacedLoop } from './pacedLoop';
import { PREVIEW_STYLE } from './previewStyle';
import { attachVideoSource, type VideoSource } from './videoSource';

interface VideoCameraProps extends CameraProps {
  source: VideoSource;
}

export default function VideoCamera({
  source,
  isActive,
  onFrame,
  onError,
}: VideoCameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const emitFrame = useEffectEvent(onFrame);
  const emitError = useEffectEvent(onError);

  useEffect(() => {
    const detach = attachVideoSource(videoRef.current!, source, cameraError =>
      simulatorStore.setState({ cameraError })
    );
    return () => {
      detach();
      simulatorStore.setState({ cameraError: null });
    };
  }, [source]);

  useEffect(() => {
    if (!isActive) return;
    const video = videoRef.current!;
    const stopDelivery = startPacedLoop(DELIVERY_RATE_HZ, async () => {
      // As on a phone, a camera that cannot start keeps reporting the failure.
      const { cameraError } = simulatorStore.getState();
      if (cameraError !== null) return emitError(new Error(cameraError));

      const { readyState, videoWidth, videoHeight } = video;
      if (readyState < video.HAVE_CURRENT_DATA || videoWidth === 0) return;
      await (video.paused
        ? video.play()
        : emitFrame(captureFrame(video, videoWidth, videoHeight)));
    });
    return () => {
      stopDelivery();
      video.pause();
    };
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      style={PREVIEW_STYLE}
      aria-hidden
      loop
      muted
      playsInline
    />
  );
}
