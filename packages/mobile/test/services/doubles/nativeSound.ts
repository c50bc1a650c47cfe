// The native halves of react-native-sound: Sound.kt and RNSound.mm.
import { loadReactNative, respondLater, type PlatformName } from './platform';

const SOUND_DURATION_MS = 400;
// What Image.resolveAssetSource returns in a release build.
const ASSET_URIS = {
  android: 'src_assets_sounds_beep',
  ios: 'file:///Gapwise.app/assets/src/assets/sounds/beep.wav',
};

interface Player {
  volume: number;
  category: string;
}

interface Playback {
  volume: number;
  isComplete: boolean;
}

export function installNativeSound(platform: PlatformName) {
  const { Image, NativeModules } = loadReactNative(platform);
  const players = new Map<number, Player>();
  let category = platform === 'ios' ? 'SoloAmbient' : 'Playback';
  let isAndroidMixing = true;
  let lastPlayedKey = -1;

  const phone = {
    isSilentMode: false,
    isInCall: false,
    isOtherAudioPlaying: true,
    shouldFailToLoad: false,
    /** What the user heard. */
    playbacks: [] as Playback[],
    getPlayerCount: () => players.size,
    endCall() {
      phone.isInCall = false;
      if (platform === 'ios') startPlayer(lastPlayedKey);
    },
  };

  function startPlayer(key: number, onEnd?: (success: boolean) => void) {
    const player = players.get(key);
    // During a call an iOS player does not start, and never reports an end.
    if (!player || (platform === 'ios' && phone.isInCall)) return;
    const isMixing =
      platform === 'ios' ? category === 'Ambient' : isAndroidMixing;
    if (!isMixing) phone.isOtherAudioPlaying = false;

    // Android fixes a player's category when it is prepared.
    const activeCategory = platform === 'ios' ? category : player.category;
    const isMuted = phone.isSilentMode && activeCategory.includes('Ambient');
    const playback = { volume: player.volume, isComplete: false };
    if (!isMuted) phone.playbacks.push(playback);
    setTimeout(() => {
      playback.isComplete = players.has(key);
      onEnd?.(true);
    }, SOUND_DURATION_MS);
  }

  Object.assign(Image, {
    resolveAssetSource: () => ({ uri: ASSET_URIS[platform] }),
  });

  NativeModules.RNSound = {
    setCategory(name: string, mixWithOthers: boolean) {
      isAndroidMixing = mixWithOthers;
      // The flag adds AllowBluetooth on iOS, and the library drops the error.
      if (platform === 'android' || !mixWithOthers) category = name;
    },
    prepare(
      uri: string,
      key: number,
      _options: object,
      callback: (error: object | null) => void
    ) {
      const isFound = uri === ASSET_URIS[platform] && !phone.shouldFailToLoad;
      if (isFound) players.set(key, { volume: 1, category });
      respondLater(() =>
        callback(isFound ? null : { message: 'resource not found' })
      );
    },
    setVolume(key: number, volume: number) {
      const player = players.get(key);
      if (player) player.volume = volume;
    },
    play(key: number, onEnd: (success: boolean) => void) {
      lastPlayedKey = key;
      startPlayer(key, onEnd);
    },
    release: (key: number) => players.delete(key),
    getDirectories: () => ({ MainBundlePath: '/Gapwise.app' }),
    addListener() {},
    removeListeners() {},
  };

  return phone;
}
