import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { PermissionStatus } from '../src/services/device';

/** The simulated state of the phone. It survives a reload. */
export interface Conditions {
  clockOffsetMs: number;
  arePermissionsDenied: boolean;
  isCameraMissing: boolean;
  shouldFailNextWrite: boolean;
  shouldFailReads: boolean;
  /** Added to each storage read and image operation, to show loading states. */
  latencyMs: number;
}

export const DEFAULT_CONDITIONS: Conditions = {
  clockOffsetMs: 0,
  arePermissionsDenied: false,
  isCameraMissing: false,
  shouldFailNextWrite: false,
  shouldFailReads: false,
  latencyMs: 0,
};

export const conditions = createStore<Conditions>()(
  persist(() => DEFAULT_CONDITIONS, {
    name: 'previewConditions',
    storage: createJSONStorage(() => localStorage),
  }),
);

// The panel and the app run in separate frames.
window.addEventListener('storage', () => conditions.persist.rehydrate());

export async function waitForLatency(): Promise<void> {
  const { latencyMs } = conditions.getState();
  if (latencyMs > 0) {
    await new Promise(resolve => setTimeout(resolve, latencyMs));
  }
}

interface PreviewPermission {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** A permission that is undetermined until requested, then follows the panel. */
export function createPreviewPermission(name: string): PreviewPermission {
  const storageKey = `previewPermission:${name}`;
  async function getPermissionStatus(): Promise<PermissionStatus> {
    if (localStorage.getItem(storageKey) === null) {
      return 'undetermined';
    }
    return conditions.getState().arePermissionsDenied ? 'denied' : 'granted';
  }
  return {
    getPermissionStatus,
    requestPermission() {
      localStorage.setItem(storageKey, 'requested');
      return getPermissionStatus();
    },
  };
}
