// Depth sorting of everything that stands on the street.
import { FAR_DEPTH_M, NEAR_DEPTH_M, type View } from './view';

/** Objects fade in over this distance instead of appearing at once. */
const FADE_DISTANCE_M = 45;

export interface SceneObject {
  /** Position of the far end, which sets the drawing order. */
  z: number;
  draw(view: View): void;
}

export function translateObject(
  object: SceneObject,
  offsetZ: number
): SceneObject {
  return {
    z: object.z + offsetZ,
    draw: view => object.draw({ ...view, cameraZ: view.cameraZ - offsetZ }),
  };
}

export function drawFarToNear(view: View, objects: SceneObject[]): void {
  for (const object of objects.toSorted((a, b) => b.z - a.z)) {
    const depthM = object.z - view.cameraZ;
    if (depthM < NEAR_DEPTH_M || depthM > FAR_DEPTH_M) continue;
    view.context.globalAlpha = Math.min(
      1,
      (FAR_DEPTH_M - depthM) / FADE_DISTANCE_M
    );
    object.draw(view);
  }
  view.context.globalAlpha = 1;
}
