// A beep player that only records the volume of each call.
import type { BeepPlayer } from '../../src/services/types';

export function createRecordingBeepPlayer(playedVolumes: number[]): BeepPlayer {
  return { preload() {}, play: volume => void playedVolumes.push(volume) };
}
