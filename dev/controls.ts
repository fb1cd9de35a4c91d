import { i18n } from '../src/i18n';
import type { Services } from '../src/services';
import { createAppContext, type AppContext } from '../src/usecases/appContext';
import { updateSettings } from '../src/usecases/settings/updateSettings';
import { loadData } from '../src/usecases/storage/loadData';
import { conditions, type Conditions } from './conditions';
import { loadSamples } from './samples/loadSamples';
import { createPortraitUri } from './samples/portraits';
import { clearDatabases } from './services/storage';

/** Used by the panel and by browser tests. Reload after a call that changes data. */
export interface PreviewControls {
  services: Services;
  skipOnboarding(): Promise<void>;
  loadSamples(peopleCount: number): Promise<void>;
  clearData(): Promise<void>;
  setConditions(changes: Partial<Conditions>): void;
  /** Relabels the current screen without saving the setting. */
  showLanguage(language: string): void;
  createPortraitUri(seed: string): string;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createPreviewControls(services: Services): PreviewControls {
  async function openOnboardedContext(): Promise<AppContext> {
    const context = createAppContext(services);
    await loadData(context);
    await updateSettings(context, { hasOnboarded: true });
    return context;
  }

  return {
    services,
    async skipOnboarding() {
      await openOnboardedContext();
    },
    loadSamples: async peopleCount =>
      loadSamples(await openOnboardedContext(), peopleCount),
    clearData: clearDatabases,
    setConditions: changes => conditions.setState(changes),
    showLanguage(language) {
      i18n.changeLanguage(language);
    },
    createPortraitUri,
  };
}
