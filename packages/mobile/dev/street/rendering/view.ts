// The pinhole camera that maps the street's metres to canvas pixels.

const SENSOR_FOV_DEG = 67;
const CAMERA_HEIGHT_M = 1.3;
/** The horizon's position, as a fraction of the picture's height. */
const HORIZON_FRACTION = 0.45;
/** Everything nearer than this is outside the picture or under the bonnet. */
export const NEAR_DEPTH_M = 1;
export const FAR_DEPTH_M = 160;

export type Point = readonly [x: number, y: number, z: number];

export interface View {
  context: CanvasRenderingContext2D;
  width: number;
  height: number;
  focalLengthPx: number;
  horizonY: number;
  cameraZ: number;
}

/**
 * A phone's screen is narrower than its 4:3 sensor, so a "cover" crop keeps
 * the whole field of view across the long side and trims the short side.
 */
export function createView(
  context: CanvasRenderingContext2D,
  cameraZ: number
): View {
  const { width, height } = context.canvas;
  const halfFovRad = (SENSOR_FOV_DEG * Math.PI) / 360;
  return {
    context,
    width,
    height,
    focalLengthPx: Math.max(width, height) / 2 / Math.tan(halfFovRad),
    horizonY: height * HORIZON_FRACTION,
    cameraZ,
  };
}

/** Clamping the depth clips edges that run along the road at the near plane. */
export function getPixelsPerMetre(view: View, z: number): number {
  return view.focalLengthPx / Math.max(z - view.cameraZ, NEAR_DEPTH_M);
}

export function projectX(view: View, point: Point): number {
  return view.width / 2 + point[0] * getPixelsPerMetre(view, point[2]);
}

export function projectY(view: View, point: Point): number {
  return (
    view.horizonY +
    (CAMERA_HEIGHT_M - point[1]) * getPixelsPerMetre(view, point[2])
  );
}

/**
 * Runs `draw` in the plane that faces the camera at `origin`, in metres from
 * that point. As usual on a canvas, y runs down.
 */
export function drawInPlane(
  view: View,
  origin: Point,
  draw: (context: CanvasRenderingContext2D) => void
): void {
  const { context } = view;
  const scale = getPixelsPerMetre(view, origin[2]);
  context.save();
  context.translate(projectX(view, origin), projectY(view, origin));
  context.scale(scale, scale);
  draw(context);
  context.restore();
}
