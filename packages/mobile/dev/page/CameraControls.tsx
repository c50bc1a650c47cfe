// Selects the camera's picture, and shows why a source failed.
import type { ChangeEvent } from 'react';
import { simulatorStore, useSimulator } from '../simulatorStore';
import SegmentedControl from './SegmentedControl';

function selectVideoFile({ target }: ChangeEvent<HTMLInputElement>) {
  simulatorStore.setState({ videoFile: target.files?.[0] ?? null });
}

export default function CameraControls() {
  const source = useSimulator(state => state.cameraSource);
  const error = useSimulator(state => state.cameraError);

  return (
    <section>
      <SegmentedControl
        name="cameraSource"
        label="Camera"
        options={{
          street: 'Practice street',
          video: 'Video file',
          webcam: 'Webcam',
        }}
      />
      <input
        type="file"
        accept="video/*"
        aria-label="Video to play"
        hidden={source !== 'video'}
        onChange={selectVideoFile}
      />
      {error && <p role="alert">{error}</p>}
    </section>
  );
}
