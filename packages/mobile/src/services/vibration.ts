// The red warning's vibration.
import { Vibration } from 'react-native';
import type { VibrationService } from './types';

// iOS ignores the duration and always vibrates for about this long.
const DURATION_MS = 400;

export const vibration: VibrationService = {
  vibrate: () => Vibration.vibrate(DURATION_MS),
};
