// Reads and writes the settings and the environment mask.
import type { GenericSchema } from 'valibot';
import {
  maskSchema,
  type EnvironmentMask,
} from '@gapwise/shared/session/maskSchema';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '@gapwise/shared/session/settingsSchema';
import { decodeValue, encodeValue } from '@gapwise/shared/session/storedFormat';
import type { KeyValueStore } from '../../services/types';

const SETTINGS_KEY = 'settings';
const MASK_KEY = 'mask';

const getBackupKey = (key: string) => `unreadable:${key}`;

export function createPreferenceRepository(storage: KeyValueStore) {
  /** Reads a value that is about to be replaced, and backs it up if corrupt. */
  async function readBeforeWrite<Schema extends GenericSchema>(
    key: string,
    schema: Schema
  ) {
    const text = await storage.getItem(key);
    const value = decodeValue(schema, text);
    if (text !== null && value === null) {
      await storage.setItem(getBackupKey(key), text);
    }
    return value;
  }

  return {
    async readSettings(): Promise<Settings> {
      const text = await storage.getItem(SETTINGS_KEY);
      return decodeValue(settingsSchema, text) ?? DEFAULT_SETTINGS;
    },

    /**
     * Merges `changes` into the stored settings and returns the result. Defaults
     * that stood in after a failed read therefore never reach storage.
     */
    async mergeSettings(changes: Partial<Settings>): Promise<Settings> {
      const stored = await readBeforeWrite(SETTINGS_KEY, settingsSchema);
      const settings = { ...(stored ?? DEFAULT_SETTINGS), ...changes };
      await storage.setItem(SETTINGS_KEY, encodeValue(settings));
      return settings;
    },

    async readMask(): Promise<EnvironmentMask | null> {
      return decodeValue(maskSchema, await storage.getItem(MASK_KEY));
    },

    /** Deletes the stored mask when `mask` is null. */
    async writeMask(mask: EnvironmentMask | null): Promise<void> {
      if (mask === null) {
        await storage.removeMany([MASK_KEY, getBackupKey(MASK_KEY)]);
        return;
      }
      await readBeforeWrite(MASK_KEY, maskSchema);
      await storage.setItem(MASK_KEY, encodeValue(mask));
    },
  };
}
