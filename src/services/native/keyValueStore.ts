import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../storage';

/**
 * A named store commits each `setMany` in one SQLite transaction. The library's
 * default export is the legacy store, which has a size cap and no rollback.
 */
export const keyValueStore: KeyValueStore = createAsyncStorage('namewell');
