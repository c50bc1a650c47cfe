// Beep stand-in: plays the app's sound file and counts the beeps.
import beepUrl from '../../src/assets/sounds/beep.wav';
import type { BeepPlayer } from '../../src/services/types';
import { addToCounter } from '../simulatorStore';

const audio = new Audio(beepUrl);

export const beep: BeepPlayer = {
  preload() {
    // The Audio constructor has already started loading the file.
  },
  play(volume) {
    addToCounter('beepCount');
    audio.volume = volume;
    audio.currentTime = 0;
    audio.play().catch(reportError);
  },
};
