import { createStatsQueue, MAX_QUEUED_EVENTS } from './stats';

function createEnabledQueue() {
  const stats = createStatsQueue();
  stats.setEnabled(true);
  return stats;
}

test('records nothing until it is enabled', () => {
  const stats = createStatsQueue();
  stats.recordEvent('card_rated');
  expect(stats.getQueuedEvents()).toEqual([]);
});

test('keeps events in order', () => {
  const stats = createEnabledQueue();
  stats.recordEvent('people_added');
  stats.recordEvent('card_rated');
  expect(stats.getQueuedEvents()).toEqual(['people_added', 'card_rated']);
});

test('drops the oldest event when full', () => {
  const stats = createEnabledQueue();
  const laterEvents = Array(MAX_QUEUED_EVENTS).fill('card_rated');
  ['people_added', ...laterEvents].forEach(stats.recordEvent);
  expect(stats.getQueuedEvents()).toEqual(laterEvents);
});

test('disabling empties the queue', () => {
  const stats = createEnabledQueue();
  stats.recordEvent('card_rated');
  stats.setEnabled(false);
  expect(stats.getQueuedEvents()).toEqual([]);
});

test('keeps recording after it is cleared', () => {
  const stats = createEnabledQueue();
  stats.recordEvent('people_added');
  stats.clearEvents();
  stats.recordEvent('card_rated');
  expect(stats.getQueuedEvents()).toEqual(['card_rated']);
});
