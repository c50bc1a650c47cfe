// Vibration stand-in: counts the vibrations, and the page shakes the phone.
import type { VibrationService } from '../../src/services/types';
import { addToCounter } from '../simulatorStore';

export const vibration: VibrationService = {
  vibrate: () => addToCounter('vibrationCount'),
};
