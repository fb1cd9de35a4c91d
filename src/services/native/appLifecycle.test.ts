import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

const handlers = new Set();
jest.mocked(AppState.addEventListener).mockImplementation((_type, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

function emitStatus(status) {
  handlers.forEach(handler => handler(status));
}

test.each([
  ['subscribeToForeground', 'active', 1],
  ['subscribeToForeground', 'inactive', 0],
  ['subscribeToForeground', 'background', 0],
  ['subscribeToBackground', 'active', 0],
  ['subscribeToBackground', 'inactive', 0],
  ['subscribeToBackground', 'background', 1],
])(
  '%s with status %s calls the listener %d times',
  (method, status, callCount) => {
    const listener = jest.fn();
    appLifecycle[method](listener);
    emitStatus(status);
    expect(listener).toHaveBeenCalledTimes(callCount);
  },
);

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribeToForeground(listener);
  unsubscribe();
  emitStatus('active');
  expect(listener).not.toHaveBeenCalled();
});
