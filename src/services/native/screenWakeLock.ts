import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { v4 as createUuid } from 'uuid';
import type { ScreenWakeLock } from '../qrScanner';

/** On Android both calls reject while there is no activity, and so no screen to keep on. */
export const screenWakeLock: ScreenWakeLock = {
  acquireLock() {
    const tag = createUuid();
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  },
};
