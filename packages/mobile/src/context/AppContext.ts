// Offers the device services, and the stores built on them, to every screen.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/types';
import { createDriveStore, type DriveState } from '../store/driveStore';
import { createHistoryStore, type HistoryState } from '../store/historyStore';
import {
  createPreferenceStore,
  type PreferenceState,
} from '../store/preferenceStore';

export function createAppContextValue(services: Services) {
  return {
    services,
    preferenceStore: createPreferenceStore(services.storage),
    historyStore: createHistoryStore(services.storage),
    driveStore: createDriveStore(),
  };
}

export type AppContextValue = ReturnType<typeof createAppContextValue>;

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('AppContext has no provider above this component.');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function usePreferences<Value>(
  selector: (state: PreferenceState) => Value
) {
  return useStore(useAppContext().preferenceStore, selector);
}

export function useHistory<Value>(selector: (state: HistoryState) => Value) {
  return useStore(useAppContext().historyStore, selector);
}

export function useDriveState<Value>(selector: (state: DriveState) => Value) {
  return useStore(useAppContext().driveStore, selector);
}

export function useSpeedUnit() {
  return usePreferences(state => state.settings.speedUnit);
}
