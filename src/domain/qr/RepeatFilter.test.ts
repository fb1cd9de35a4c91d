import { REPEAT_TIMEOUT_MS, RepeatFilter } from '.';

test('a code that stays in view is new only once', () => {
  const filter = new RepeatFilter();
  const results = [0, 1, 2, 3].map(step =>
    filter.recordScan('A', step * (REPEAT_TIMEOUT_MS - 1)),
  );
  expect(results).toEqual([true, false, false, false]);
});

test('a code is new again after the timeout', () => {
  const filter = new RepeatFilter();
  filter.recordScan('A', 0);
  expect(filter.recordScan('A', REPEAT_TIMEOUT_MS)).toBe(true);
});

test('two codes in view are each new once', () => {
  const filter = new RepeatFilter();
  const results = ['A', 'B', 'A', 'B'].map(text => filter.recordScan(text, 0));
  expect(results).toEqual([true, true, false, false]);
});

test('a pause does not count toward the timeout', () => {
  const filter = new RepeatFilter();
  filter.recordScan('A', 0);
  filter.restartTimeouts(60_000);
  expect(filter.recordScan('A', 61_000)).toBe(false);
});
