// Paints one picture of the practice street, from the back to the front.
import {
  drawFarToNear,
  translateObject,
  type SceneObject,
} from './rendering/sceneObject';
import { fillPolygons } from './rendering/shapes';
import { createView } from './rendering/view';
import { drawBackdrop, drawBonnet, drawGroundHaze } from './scenery/backdrop';
import { HOUSE_OBJECTS } from './scenery/houses';
import { ROAD_SHAPES } from './scenery/road';
import { createSignalObjects, LAMP_OBJECTS } from './scenery/streetFurniture';
import { TREE_OBJECTS } from './scenery/trees';
import { WINDOW_DISPLAY_OBJECTS } from './scenery/windowDisplays';
import { BLOCK_LENGTH_M, type StreetState } from './script';
import { createLeadCarObject } from './traffic/leadCar';
import { createOncomingCarObject } from './traffic/oncomingCar';
import { createPedestrianObject } from './traffic/pedestrian';

/** Every copy of the block that is in view at some time in the loop. */
const BLOCK_OFFSETS_Z = [2, 1, 0, -1].map(index => index * BLOCK_LENGTH_M);

function repeatInEachBlock(objects: SceneObject[]): SceneObject[] {
  return BLOCK_OFFSETS_Z.flatMap(offsetZ =>
    objects.map(object => translateObject(object, offsetZ))
  );
}

export function drawStreet(
  context: CanvasRenderingContext2D,
  state: StreetState
): void {
  const view = createView(context, state.cameraZ);

  drawBackdrop(view);
  for (const offsetZ of BLOCK_OFFSETS_Z) {
    const blockView = createView(context, state.cameraZ - offsetZ);
    for (const { polygons, color } of ROAD_SHAPES)
      fillPolygons(blockView, polygons, color);
  }
  drawGroundHaze(view);
  drawFarToNear(view, [
    ...repeatInEachBlock([
      ...HOUSE_OBJECTS,
      ...WINDOW_DISPLAY_OBJECTS,
      ...TREE_OBJECTS,
      ...LAMP_OBJECTS,
      ...createSignalObjects(state.signalColor),
    ]),
    ...state.oncomingCars.map(createOncomingCarObject),
    ...state.pedestrians.map(createPedestrianObject),
    createLeadCarObject(state.leadCar),
  ]);
  drawBonnet(view);
}
