// The street lamps and traffic signals of one block.
import { CROSSING_Z, KERB_X, MEDIAN_X, SECOND_SIGNAL_Z } from '../layout';
import type { SceneObject } from '../rendering/sceneObject';
import { createCircle, fillPolygons } from '../rendering/shapes';
import { drawSprite, loadSprite } from '../rendering/sprite';
import type { View } from '../rendering/view';
import type { SignalColor } from '../script';
import streetLampUrl from '../sprites/streetLamp.svg';
import trafficSignalUrl from '../sprites/trafficSignal.svg';

const LAMP_SPRITE = await loadSprite(streetLampUrl, 3.2);
const SIGNAL_SPRITE = await loadSprite(trafficSignalUrl, 3);

const MEDIAN_CENTER_X = (MEDIAN_X[0] + MEDIAN_X[1]) / 2;
const LAMP_POSITIONS_Z = [14, 34, 54, 74, 94];
const SIGNAL_POSITIONS_Z = [CROSSING_Z[1] + 11, SECOND_SIGNAL_Z + 4];
const SIGNAL_CENTER_X = KERB_X.right - 1;
const SIGNAL_LIGHT_X = SIGNAL_CENTER_X - 1.2;
const SIGNAL_LIGHTS = {
  red: { heightM: 5.66, color: '#ff5546' },
  amber: { heightM: 5.35, color: '#ffbe3d' },
  green: { heightM: 5.04, color: '#43f0a8' },
};

function drawSignal(view: View, z: number, signalColor: SignalColor) {
  const { heightM, color } = SIGNAL_LIGHTS[signalColor];
  const createLight = (radiusM: number) => [
    createCircle(radiusM, (u, v) => [SIGNAL_LIGHT_X + u, heightM + v, z]),
  ];
  drawSprite(view, SIGNAL_SPRITE, [SIGNAL_CENTER_X, 0, z]);
  fillPolygons(view, createLight(0.2), `${color}44`);
  fillPolygons(view, createLight(0.115), color);
}

export const LAMP_OBJECTS = LAMP_POSITIONS_Z.map((z): SceneObject => ({
  z,
  draw: view => drawSprite(view, LAMP_SPRITE, [MEDIAN_CENTER_X, 0, z]),
}));

export function createSignalObjects(signalColor: SignalColor): SceneObject[] {
  return SIGNAL_POSITIONS_Z.map(z => ({
    z,
    draw: view => drawSignal(view, z, signalColor),
  }));
}
