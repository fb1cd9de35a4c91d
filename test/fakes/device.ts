import { createEmitter } from './emitter';

export function createFakeClock() {
  const ticks = createEmitter();
  let now = new Date(2027, 0, 11, 9);
  return {
    getNow: () => now,
    subscribeToTicks: ticks.subscribe,
    /** Sets the time without a tick, as while the app is in the background. */
    setNow(time) {
      now = time;
    },
    advanceTime(milliseconds) {
      now = new Date(now.getTime() + milliseconds);
      ticks.emit();
    },
  };
}

export function createFakeAppLifecycle() {
  const foreground = createEmitter();
  const background = createEmitter();
  return {
    subscribeToBackground: background.subscribe,
    enterBackground: background.emit,
    subscribeToForeground: foreground.subscribe,
    enterForeground: foreground.emit,
  };
}

export function createFakeDevice() {
  return {
    getAppVersion: () => '1.2.3',
    getLocales: jest.fn(() => [
      { languageCode: 'en', scriptCode: null, regionCode: 'GB' },
    ]),
    setColorScheme: jest.fn(),
    openSettings: jest.fn(),
  };
}

export function createFakeScreenWakeLock() {
  const wakeLock = {
    lockCount: 0,
    acquireLock() {
      wakeLock.lockCount += 1;
      return () => {
        wakeLock.lockCount -= 1;
      };
    },
  };
  return wakeLock;
}
