import { findLastElapsedDate } from '.';
import { runInTimeZone } from '../../../test/timeZone';

// Planned in New York.
const SCHEDULE = {
  reminderTime: '19:00',
  triggers: [
    { date: '2027-01-11', time: '2027-01-12T00:00:00.000Z' },
    { date: '2027-01-12', time: '2027-01-13T00:00:00.000Z' },
  ],
};

test('finds no date before the first trigger', () => {
  const now = new Date(2027, 0, 11, 18, 59);
  expect(findLastElapsedDate(SCHEDULE, now)).toBeUndefined();
});

test('finds the latest of several elapsed triggers', () => {
  const now = new Date(2027, 0, 20);
  expect(findLastElapsedDate(SCHEDULE, now)).toBe('2027-01-12');
});

test('counts a trigger whose local time has passed in a new time zone', () =>
  runInTimeZone('Europe/London', () => {
    const now = new Date(2027, 0, 11, 20);
    expect(findLastElapsedDate(SCHEDULE, now)).toBe('2027-01-11');
  }));

test('counts the date on which an instant fell in a new time zone', () =>
  runInTimeZone('Asia/Taipei', () => {
    const now = new Date(2027, 0, 12, 10);
    expect(findLastElapsedDate(SCHEDULE, now)).toBe('2027-01-12');
  }));
