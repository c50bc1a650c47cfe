// Gives a red alert by sound and vibration, each following its own setting.
import {
  MAX_VOLUME,
  type Settings,
} from '@gapwise/shared/session/settingsSchema';
import type { Services } from '../services/types';

export function isSoundAudible({ soundOn, volume }: Settings): boolean {
  return soundOn && volume > 0;
}

export function playWarning(
  { beep, vibration }: Services,
  settings: Settings
): void {
  if (isSoundAudible(settings)) {
    beep.play(settings.volume / MAX_VOLUME);
  }
  if (settings.vibrationOn) {
    vibration.vibrate();
  }
}
