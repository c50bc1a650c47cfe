// The settings and the mask. A change applies at once, and stays in memory
// until it has been written.
import { createStore } from 'zustand';
import type { EnvironmentMask } from '@gapwise/shared/session/maskSchema';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@gapwise/shared/session/settingsSchema';
import { createTaskQueue } from '../helpers/taskQueue';
import type { KeyValueStore } from '../services/types';
import { createPreferenceRepository } from './persistence/preferenceRepository';

export interface PreferenceState {
  isLoaded: boolean;
  settings: Settings;
  mask: EnvironmentMask | null;
  failedOperation: 'read' | 'write' | null;
  /** Writes pending changes and reads the rest. Never rejects. */
  syncPreferences(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  setMask(mask: EnvironmentMask | null): void;
}

export function createPreferenceStore(storage: KeyValueStore) {
  const repository = createPreferenceRepository(storage);
  const enqueueTask = createTaskQueue();
  // Each change replaces its pending object, so a sync can tell by identity
  // that a newer change arrived while it waited for storage.
  let pendingSettings: Partial<Settings> | null = null;
  let pendingMask: { mask: EnvironmentMask | null } | null = null;

  return createStore<PreferenceState>((set, get) => {
    async function syncSettings() {
      const changes = pendingSettings;
      const settings = changes
        ? await repository.mergeSettings(changes)
        : await repository.readSettings();
      if (pendingSettings === changes) {
        pendingSettings = null;
        set({ settings });
      }
    }

    async function syncMask() {
      const change = pendingMask;
      if (change) {
        await repository.writeMask(change.mask);
      }
      const mask = change ? change.mask : await repository.readMask();
      if (pendingMask === change) {
        pendingMask = null;
        set({ mask });
      }
    }

    async function syncAll() {
      const results = await Promise.allSettled([syncSettings(), syncMask()]);
      const hasFailed = results.some(({ status }) => status === 'rejected');
      const operation = pendingSettings || pendingMask ? 'write' : 'read';
      set({ isLoaded: true, failedOperation: hasFailed ? operation : null });
    }

    return {
      isLoaded: false,
      settings: DEFAULT_SETTINGS,
      mask: null,
      failedOperation: null,

      syncPreferences: () => enqueueTask(syncAll),

      updateSettings(changes) {
        pendingSettings = { ...pendingSettings, ...changes };
        set({ settings: { ...get().settings, ...changes } });
        void get().syncPreferences();
      },

      setMask(mask) {
        pendingMask = { mask };
        set({ mask });
        void get().syncPreferences();
      },
    };
  });
}
