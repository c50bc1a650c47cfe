// Foreground and background, from React Native's AppState.
import { AppState } from 'react-native';
import type { AppStateService } from './types';

// iOS is 'inactive' under Control Centre or a call banner. The camera still
// runs then, so that state counts as foreground.
const isForegroundState = (state: string | null) => state !== 'background';

export const appState: AppStateService = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
