// Forwards the camera's frames and errors to the app while the camera is
// active, and asks for a new session when frames stop for any reason.
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Frame } from '@gapwise/shared/types';
import type { CameraProps } from '../types';

// Must exceed the time that a slow phone takes to open its camera.
const FRAME_TIMEOUT_MS = 4000;
const CHECK_INTERVAL_MS = 500;

interface CameraWatchdog extends Pick<CameraProps, 'onFrame' | 'onError'> {
  /** Changes when the session must be replaced. */
  sessionKey: number;
}

/** The returned `onFrame` and `onError` are stable across renders. */
export function useCameraWatchdog(props: CameraProps): CameraWatchdog {
  const [sessionKey, setSessionKey] = useState(0);
  const activePropsRef = useRef<CameraProps | null>(null);
  const isFramePendingRef = useRef(false);
  const idleMsRef = useRef(0);

  // A frame can still be in transit after a pause or an unmount.
  useEffect(() => {
    activePropsRef.current = props.isActive ? props : null;
    return () => {
      activePropsRef.current = null;
    };
  }, [props]);

  const onFrame = useCallback(async (frame: Frame) => {
    idleMsRef.current = 0;
    isFramePendingRef.current = true;
    try {
      await activePropsRef.current?.onFrame(frame);
    } finally {
      isFramePendingRef.current = false;
    }
  }, []);

  const onError = useCallback(
    (error: Error) => activePropsRef.current?.onError(error),
    []
  );

  useEffect(() => {
    if (!props.isActive) return;
    idleMsRef.current = 0;
    const timer = setInterval(() => {
      if (isFramePendingRef.current) return;
      idleMsRef.current += CHECK_INTERVAL_MS;
      if (idleMsRef.current < FRAME_TIMEOUT_MS) return;
      idleMsRef.current = 0;
      onError(new Error(`No camera frame for ${FRAME_TIMEOUT_MS} ms`));
      setSessionKey(key => key + 1);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [props.isActive, onError]);

  return { sessionKey, onFrame, onError };
}
