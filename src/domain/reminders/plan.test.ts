import fc from 'fast-check';
import { formatReminderTime, MAX_TRIGGER_COUNT, planReminders } from '.';

const NOW = new Date(2027, 0, 11, 9);
const HOUR_MS = 3_600_000;

function planFor(dueTimes, settings, now = NOW) {
  const cardStates = new Map(
    dueTimes.map((time, index) => [`${index}`, { dueAt: time.toISOString() }]),
  );
  return planReminders(cardStates, { reminderTime: '19:00', ...settings }, now);
}

test('plans nothing without cards', () => {
  expect(planFor([]).triggers).toEqual([]);
});

test('starts today when a card is due and the time is ahead', () => {
  expect(planFor([NOW]).triggers[0]).toEqual({
    date: '2027-01-11',
    time: new Date(2027, 0, 11, 19).toISOString(),
    dueCount: 1,
  });
});

test('starts tomorrow once the time has been reached', () => {
  const { triggers } = planFor([NOW], { reminderTime: '09:00' });
  expect(triggers[0].date).toBe('2027-01-12');
});

test('a first card due tomorrow gives nothing today', () => {
  const { triggers } = planFor([new Date(2027, 0, 12, 9)]);
  expect(triggers[0].date).toBe('2027-01-12');
});

test('includes a card that is due exactly at the reminder time', () => {
  const { triggers } = planFor([new Date(2027, 0, 11, 19)]);
  expect(triggers[0].date).toBe('2027-01-11');
});

test('covers 30 days from the first due day, after the longest interval too', () => {
  const { triggers } = planFor([new Date(2027, 1, 10, 20)]);
  expect(triggers).toHaveLength(MAX_TRIGGER_COUNT);
  expect(triggers[0].date).toBe('2027-02-11');
});

test.each([
  ['yesterday', '2027-01-10', '2027-01-11'],
  ['today', '2027-01-11', '2027-01-12'],
  ['tomorrow, after travelling west', '2027-01-12', '2027-01-13'],
  ['next year, from a wrong clock', '2028-01-11', '2027-01-11'],
])('with the last reminder %s', (_, lastReminderDate, expectedDate) => {
  expect(planFor([NOW], { lastReminderDate }).triggers[0].date).toBe(
    expectedDate,
  );
});

test.each([
  ['starts', new Date(2027, 2, 10, 8)],
  ['ends', new Date(2027, 10, 3, 8)],
])('09:00 stays 09:00 when daylight saving %s', (_, now) => {
  const { triggers } = planFor([now], { reminderTime: '09:00' }, now);
  const times = triggers.map(({ time }) => formatReminderTime(new Date(time)));
  expect(new Set(times)).toEqual(new Set(['09:00']));
});

test('a time that daylight saving skips still has a trigger that day', () => {
  const now = new Date(2027, 2, 14, 1);
  const { triggers } = planFor([now], { reminderTime: '02:30' }, now);
  expect(triggers[0].date).toBe('2027-03-14');
});

test('every count equals that of a plain filter', () => {
  const dueTime = fc
    .integer({ min: -100, max: 24 * 70 })
    .map(hours => new Date(NOW.getTime() + hours * HOUR_MS));
  fc.assert(
    fc.property(fc.array(dueTime, { maxLength: 50 }), dueTimes => {
      const countDueAt = time => dueTimes.filter(due => due <= time).length;
      const { triggers, currentDueCount } = planFor(dueTimes);
      expect(currentDueCount).toBe(countDueAt(NOW));
      expect(triggers.map(({ dueCount }) => dueCount)).toEqual(
        triggers.map(({ time }) => countDueAt(new Date(time))),
      );
    }),
    { seed: 1 },
  );
});
