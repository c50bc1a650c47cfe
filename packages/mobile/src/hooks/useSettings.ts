// The settings, and the action that changes them.
import { usePreferences } from '../context/AppContext';

export function useSettings() {
  return {
    settings: usePreferences(state => state.settings),
    updateSettings: usePreferences(state => state.updateSettings),
  };
}
