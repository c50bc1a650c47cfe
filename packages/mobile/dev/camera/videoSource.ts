// Connects a video file or the webcam to a video element.
import type { Unsubscribe } from '../../src/services/types';

/** Null means that no video file has been chosen yet. */
export type VideoSource = File | 'webcam' | null;

type FailureListener = (message: string) => void;

function attachFile(
  video: HTMLVideoElement,
  file: File,
  onFailure: FailureListener
): Unsubscribe {
  const reportUnplayable = () =>
    onFailure(
      `This browser cannot play ${file.name}. Try an MP4 (H.264) or WebM video.`
    );
  const url = URL.createObjectURL(file);
  video.onerror = reportUnplayable;
  // A file whose only playable track is audio loads without an error event.
  video.onloadedmetadata = () => {
    if (video.videoWidth === 0) reportUnplayable();
  };
  video.src = url;

  return () => {
    video.onerror = null;
    video.onloadedmetadata = null;
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  };
}

function attachWebcam(
  video: HTMLVideoElement,
  onFailure: FailureListener
): Unsubscribe {
  let isAttached = true;
  const pendingTracks = navigator.mediaDevices
    .getUserMedia({ video: { width: 1280, facingMode: 'environment' } })
    .then(stream => {
      if (isAttached) video.srcObject = stream;
      return stream.getTracks();
    })
    .catch((error: Error) => {
      if (isAttached) {
        onFailure(
          `The webcam did not start (${error.message}). Check that one is connected and that this page may use it.`
        );
      }
      return [];
    });

  return () => {
    isAttached = false;
    video.srcObject = null;
    pendingTracks.then(tracks => tracks.forEach(track => track.stop()));
  };
}

export function attachVideoSource(
  video: HTMLVideoElement,
  source: VideoSource,
  onFailure: FailureListener
): Unsubscribe {
  if (source === null) {
    onFailure('Choose a video file to use as the camera.');
    return () => {};
  }
  return source === 'webcam'
    ? attachWebcam(video, onFailure)
    : attachFile(video, source, onFailure);
}
