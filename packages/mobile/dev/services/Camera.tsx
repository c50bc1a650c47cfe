// Camera stand-in: shows the source that the panel selects.
import { useStore } from 'zustand';
import type { CameraProps } from '../../src/services/types';
import StreetCamera from '../camera/StreetCamera';
import VideoCamera from '../camera/VideoCamera';
import { simulatorStore } from '../simulatorStore';

export default function Camera(props: CameraProps) {
  const source = useStore(simulatorStore, state => state.cameraSource);
  const videoFile = useStore(simulatorStore, state => state.videoFile);

  if (source === 'street') return <StreetCamera {...props} />;
  return (
    <VideoCamera {...props} source={source === 'webcam' ? source : videoFile} />
  );
}
