import { Mutex } from 'async-mutex';
import { createDefaultSettings, resolveLanguage } from '../domain/settings';
import { RecordRepository } from '../repositories/RecordRepository';
import type { Services } from '../services';
import { createAppStore, type AppStore } from '../store/appStore';

/** The first parameter of every use case. */
export interface AppContext {
  services: Services;
  store: AppStore;
  repository: RecordRepository;
  writeMutex: Mutex;
}

export function createAppContext(services: Services): AppContext {
  const language = resolveLanguage(services.device.getLocales());
  return {
    services,
    store: createAppStore(
      createDefaultSettings(language),
      services.clock.getNow(),
    ),
    repository: new RecordRepository(services.keyValueStore),
    writeMutex: new Mutex(),
  };
}
