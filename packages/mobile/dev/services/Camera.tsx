// Camera stand-in: shows the source that the panel selects.
import type { CameraProps } from '../../src/services/types';
import StreetCamera from '../camera/StreetCamera';
import VideoCamera from '../camera/VideoCamera';
import { useSimulator } from '../simulatorStore';

export default function Camera(props: CameraProps) {
  const source = useSimulator(state => state.cameraSource);
  const videoFile = useSimulator(state => state.videoFile);

  if (source === 'street') return <StreetCamera {...props} />;
  return (
    <VideoCamera {...props} source={source === 'webcam' ? source : videoFile} />
  );
}
