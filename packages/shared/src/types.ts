// Types that the detector, the drive engine and the screens have in common.

export const ROAD_USER_CLASSES = [
  'person',
  'bicycle',
  'motorcycle',
  'car',
  'bus',
  'truck',
] as const;
export type RoadUserClass = (typeof ROAD_USER_CLASSES)[number];

export const SENSITIVITIES = ['low', 'normal', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export const WARNING_STYLES = ['standard', 'speed-aware'] as const;
export type WarningStyle = (typeof WARNING_STYLES)[number];

export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const SPEED_UNITS = ['kmh', 'mph'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export type WarningLevel = 'green' | 'yellow' | 'red';

/** A rectangle in fractions (0 to 1) of the frame, from its top left corner. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** One road user in one inference, before tracking. */
export interface RawDetection {
  cls: RoadUserClass;
  score: number;
  box: Box;
}

/** A tracked road user, or a group of pedestrians, as the screen draws it. */
export interface Detection extends RawDetection {
  trackId: number;
  level: WarningLevel;
  /** Number of persons in a group; 1 for a single road user. */
  groupSize: number;
}

export interface CameraGeometry {
  /** Width divided by height of the picture on screen. */
  aspect: number;
  /** Field of view across the width of the picture on screen. */
  fovDeg: number;
}

/**
 * The picture on screen, resampled to the model's input size. Its pixels need
 * not be square: `camera.aspect` gives the picture's true shape.
 */
export interface Frame {
  /** RGBA, row by row, with no padding. The alpha byte has no meaning. */
  pixels: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
  camera: CameraGeometry;
}

export interface Detector {
  /**
   * Finds road users, including weak ones below the sensitivity thresholds,
   * which only keep existing tracks alive. Calls must not overlap.
   */
  detect(frame: Frame): Promise<RawDetection[]>;
  /** Frees the model, after any inference in progress. */
  dispose(): void;
}

export interface LocationFix {
  latitude: number;
  longitude: number;
  /** Metres. Zero or negative means unknown. */
  accuracy: number;
  /** Metres per second. Unknown is null, negative (iOS) or zero (Android). */
  speed: number | null;
}
