// The app's AsyncStorage database. The package's default export is its legacy
// store, so this file creates a named one.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './types';

export const storage: KeyValueStore = createAsyncStorage('gapwise');
