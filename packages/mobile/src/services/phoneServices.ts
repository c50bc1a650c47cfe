// The phone's implementation of every service. Only index.js imports this file.
import { appState } from './appState';
import { createBeepPlayer } from './beep';
import Camera from './camera/Camera';
import { clock } from './clock';
import { loadDetector } from './detector';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { permissions } from './permissions';
import { storage } from './storage';
import type { Services } from './types';
import { vibration } from './vibration';

export const phoneServices: Services = {
  Camera,
  loadDetector,
  location,
  beep: createBeepPlayer(),
  vibration,
  permissions,
  storage,
  keepAwake,
  appState,
  clock,
};
