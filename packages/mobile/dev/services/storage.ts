// Storage for the browser: AsyncStorage's web build, which uses IndexedDB.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('gapwise');
