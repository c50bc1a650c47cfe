// Keeps the screen on. The library holds one flag and does not count callers.
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwakeService } from './types';

export const keepAwake: KeepAwakeService = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
