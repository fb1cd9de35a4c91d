import { clock } from './clock';

jest.useFakeTimers();

test('getNow follows the system time', () => {
  const now = new Date('2027-03-14T12:00:00Z');
  jest.setSystemTime(now);
  expect(clock.getNow()).toEqual(now);
});

test('a listener is called within a minute', () => {
  const listener = jest.fn();
  clock.subscribeToTicks(listener);
  jest.advanceTimersByTime(59_000);
  expect(listener).toHaveBeenCalled();
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = clock.subscribeToTicks(listener);
  unsubscribe();
  jest.advanceTimersByTime(60_000);
  expect(listener).not.toHaveBeenCalled();
});
