// Plays the red warning's beep with react-native-sound.
import { Image, Platform } from 'react-native';
import Sound from 'react-native-sound';
import beepAsset from '../assets/sounds/beep.wav';
import type { BeepPlayer } from './types';

// Longer than the beep plus Bluetooth latency.
const RELEASE_DELAY_MS = 1000;

function loadSound(): Promise<Sound> {
  // Ambient follows silent mode. Android takes the audio focus from other apps
  // unless mixWithOthers is set. On iOS Ambient mixes already, and the flag
  // would add a Bluetooth option that is valid only for recording.
  Sound.setCategory('Ambient', Platform.OS === 'android');
  const { uri } = Image.resolveAssetSource(beepAsset);
  return new Promise((resolve, reject) => {
    // The two-argument constructor would use the callback as the base path.
    const sound: Sound = new Sound(uri, '', error =>
      error ? reject(error) : resolve(sound)
    );
  });
}

export function createBeepPlayer(): BeepPlayer {
  let nextSound: Promise<Sound | null> | null = null;

  function prepareNextSound() {
    nextSound ??= loadSound().catch(error => {
      console.warn('Failed to load the beep', error);
      nextSound = null;
      return null;
    });
    return nextSound;
  }

  // Each player is used once, because iOS restarts the last one when a phone
  // call ends. A timer releases it: an interrupted player never reports its end.
  async function playOnce(volume: number) {
    const pendingSound = prepareNextSound();
    nextSound = null;
    const sound = await pendingSound;
    if (!sound) return;
    sound.setVolume(volume).play();
    setTimeout(() => sound.release(), RELEASE_DELAY_MS);
    await prepareNextSound();
  }

  return {
    preload: () => void prepareNextSound(),
    play: volume => void playOnce(volume),
  };
}
