import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { screenWakeLock } from './screenWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('releasing one of two locks deactivates only its own tag', () => {
  const releaseFirstLock = screenWakeLock.acquireLock();
  screenWakeLock.acquireLock();
  releaseFirstLock();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
