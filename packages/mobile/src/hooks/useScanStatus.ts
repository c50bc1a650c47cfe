// The scan status line, as Home and Settings show it.
import { useSyncExternalStore } from 'react';
import { usePreferences, useServices } from '../context/AppContext';
import { formatDaysAgo } from '../helpers/dates';

export function useScanStatus(): string {
  const { appState, clock } = useServices();
  const scannedAt = usePreferences(state => state.mask?.createdAt);
  // The app can stay open for days, so the age is read again on each return.
  const status = useSyncExternalStore(appState.subscribe, () =>
    scannedAt
      ? `done ${formatDaysAgo(scannedAt, clock.getWallTimeMs())}`
      : 'not done'
  );
  return `Environment scan: ${status}`;
}
