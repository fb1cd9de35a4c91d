import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../domain/records';
import { createEmptyTables, type Tables } from '../repositories/tables';

/** `cardStates` is keyed by `itemId`, and `reviewCounts` by local date. */
export interface AppState extends Tables {
  status: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  /** An ISO instant, updated on each commit, clock tick and foreground. */
  now: string;
  /** Applies until the first settings record is saved. */
  defaultSettings: Settings;
  quarantineCount: number;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(defaultSettings: Settings, now: Date): AppStore {
  return createStore<AppState>(() => ({
    ...createEmptyTables(),
    status: 'loading',
    now: now.toISOString(),
    defaultSettings,
    quarantineCount: 0,
  }));
}
