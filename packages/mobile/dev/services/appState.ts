// App state stand-in: follows the panel's foreground and background choice.
import type { AppStateService } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';

export const appState: AppStateService = {
  isForeground: () => simulatorStore.getState().appState === 'foreground',
  subscribe: listener =>
    simulatorStore.subscribe((state, previousState) => {
      if (state.appState !== previousState.appState) {
        listener(appState.isForeground());
      }
    }),
};
