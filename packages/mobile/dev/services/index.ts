// The browser's version of every device service.
import { storage } from '../../src/services/storage';
import type { Services } from '../../src/services/types';
import { appState } from './appState';
import { beep } from './beep';
import Camera from './Camera';
import { clock } from './clock';
import { keepAwake } from './keepAwake';
import { loadDetector } from './loadDetector';
import { location } from './location';
import { permissions } from './permissions';
import { vibration } from './vibration';

export const services: Services = {
  Camera,
  loadDetector,
  location,
  beep,
  vibration,
  permissions,
  // AsyncStorage has a web build of its own, on IndexedDB.
  storage,
  keepAwake,
  appState,
  clock,
};
