// The displays of the two corner shops, which face us at the junction.
import type { SceneObject } from '../rendering/sceneObject';
import { drawSprite, loadSprite } from '../rendering/sprite';
import { SIDES } from '../layout';
import bakeryUrl from '../sprites/bakeryWindow.svg';
import bookshopUrl from '../sprites/bookshopWindow.svg';
import { getInsetX, TERRACE_Z } from './houses';

// The glass of the end wall's first display window.
const GLASS_WIDTH_M = 3.24;
const GLASS_CENTER_INSET_M = 2.1;
const GLASS_BOTTOM_M = 0.8;

const SPRITES = {
  left: await loadSprite(bookshopUrl, GLASS_WIDTH_M),
  right: await loadSprite(bakeryUrl, GLASS_WIDTH_M),
};

export const WINDOW_DISPLAY_OBJECTS = SIDES.map((side): SceneObject => {
  const [z] = TERRACE_Z;
  const x = getInsetX(side, GLASS_CENTER_INSET_M);
  return {
    z,
    draw: view => drawSprite(view, SPRITES[side], [x, GLASS_BOTTOM_M, z]),
  };
});
