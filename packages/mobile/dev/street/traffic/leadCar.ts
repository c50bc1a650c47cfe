// The car ahead. It is centred in our lane, so only its rear is visible.
import type { SceneObject } from '../rendering/sceneObject';
import {
  createLevelRectangle,
  fillPolygons,
  SHADOW_COLOR,
} from '../rendering/shapes';
import { drawSprite, loadSprite } from '../rendering/sprite';
import type { StreetState } from '../script';
import brakeLightsUrl from '../sprites/brakeLights.svg';
import carRearUrl from '../sprites/carRear.svg';

const REAR_SPRITE = await loadSprite(carRearUrl, 2);
const BRAKE_LIGHTS_SPRITE = await loadSprite(brakeLightsUrl, 2);

export function createLeadCarObject({
  z,
  isBraking,
}: StreetState['leadCar']): SceneObject {
  return {
    z,
    draw(view) {
      fillPolygons(
        view,
        [
          [
            [-0.86, 0, z - 0.05],
            [0.88, 0, z - 0.05],
            [1.5, 0, z + 0.6],
            [1.8, 0, z + 3.4],
            [-0.86, 0, z + 4.2],
          ],
        ],
        SHADOW_COLOR
      );
      fillPolygons(
        view,
        [createLevelRectangle([-0.82, 0.82], [z + 0.04, z + 4])],
        '#0d1018b0'
      );
      drawSprite(view, REAR_SPRITE, [0, 0, z]);
      if (isBraking) drawSprite(view, BRAKE_LIGHTS_SPRITE, [0, 0, z]);
    },
  };
}
