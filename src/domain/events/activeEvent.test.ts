import { findActiveEvent } from './activeEvent';

const EVENT = { date: '2027-03-14', joinedAt: '2027-03-01T12:00:00.000Z' };

// Daylight saving starts on the event's date in the test time zone.
test.each([
  ['2027-03-12T23:59', false],
  ['2027-03-13T00:00', true],
  ['2027-03-15T23:59', true],
  ['2027-03-16T00:00', false],
])('at local time %s, being active is %s', (time, expected) => {
  expect(findActiveEvent([EVENT], new Date(time)) === EVENT).toBe(expected);
});

test('of two events in the window, the most recently joined is active', () => {
  const laterEvent = {
    date: '2027-03-13',
    joinedAt: '2027-03-02T12:00:00.000Z',
  };
  expect(findActiveEvent([laterEvent, EVENT], new Date(2027, 2, 14))).toBe(
    laterEvent,
  );
});

test('joining a distant event leaves the current one active', () => {
  const distantEvent = {
    date: '2027-06-01',
    joinedAt: '2027-03-14T12:00:00.000Z',
  };
  expect(findActiveEvent([EVENT, distantEvent], new Date(2027, 2, 14))).toBe(
    EVENT,
  );
});
