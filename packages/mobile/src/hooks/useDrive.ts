// Runs a drive from the moment the model is ready until the component unmounts.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { Frame } from '@gapwise/shared/types';
import { useAppContext } from '../context/AppContext';
import { startDrive, type DriveController } from '../helpers/driveController';
import type { Navigation, RouteParams } from '../navigation/routes';
import { useDetectionPipeline } from './useDetectionPipeline';

export function useDrive(params: RouteParams['LiveDrive']) {
  const context = useAppContext();
  const navigation = useNavigation<Navigation>();
  const { pipeline, hasFailed } = useDetectionPipeline(params.orientation);
  const [locationPermission, setLocationPermission] = useState(
    params.locationPermission
  );
  const controllerRef = useRef<DriveController | null>(null);

  useEffect(() => {
    if (locationPermission === null) {
      void context.services.permissions
        .requestLocationPermission()
        .then(setLocationPermission);
    }
  }, [context, locationPermission]);

  useEffect(() => {
    if (pipeline === null || locationPermission === null) {
      return;
    }
    const controller = startDrive(context, {
      pipeline,
      locationPermission,
      onEnd: (session, origin) =>
        navigation.replace('Summary', { session, origin }),
    });
    controllerRef.current = controller;
    return controller.dispose;
  }, [context, navigation, pipeline, locationPermission]);

  const actions = useMemo(
    () => ({
      handleFrame: async (frame: Frame) =>
        controllerRef.current?.handleFrame(frame),
      handleCameraError: () => controllerRef.current?.handleCameraError(),
      endDrive: () => controllerRef.current?.endDrive(),
    }),
    []
  );

  return {
    ...actions,
    isRunning: pipeline !== null && locationPermission !== null,
    isDetectionUnavailable: hasFailed,
  };
}
