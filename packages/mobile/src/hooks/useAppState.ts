// Device state that is read again whenever the app enters or leaves the foreground.
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/AppContext';

export function useIsForeground(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}

export function useHasCameraPermission(): boolean {
  const { appState, permissions } = useServices();
  return useSyncExternalStore(
    appState.subscribe,
    permissions.hasCameraPermission
  );
}
