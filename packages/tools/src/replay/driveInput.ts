// One step of a recorded drive, whether from a trace or from a video.
import type { Inference } from '@gapwise/shared/engine/driveEngine';
import type { LocationFix } from '@gapwise/shared/types';

export interface DriveInput {
  t: number;
  fix?: LocationFix | null;
  inference?: Omit<Inference, 't'> | null;
  /** The classes of detections that were left out of `inference`. */
  ignoredClasses?: string[];
  truth?: unknown;
}
