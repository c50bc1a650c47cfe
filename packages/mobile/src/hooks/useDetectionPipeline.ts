// Loads the model for as long as the component is mounted.
import { useEffect, useState } from 'react';
import type { Orientation } from '@gapwise/shared/types';
import { useServices } from '../context/AppContext';
import {
  openDetectionPipeline,
  type DetectionPipeline,
} from '../helpers/detectionPipeline';

export function useDetectionPipeline(orientation: Orientation) {
  const services = useServices();
  const [pipeline, setPipeline] = useState<DetectionPipeline | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const opening = openDetectionPipeline(services, orientation).catch(
      (error: unknown) => {
        console.warn(`The ${orientation} model failed to load.`, error);
        setHasFailed(true);
        return null;
      }
    );
    void opening.then(setPipeline);
    return () => void opening.then(opened => opened?.close());
  }, [services, orientation]);

  return { pipeline, hasFailed };
}
