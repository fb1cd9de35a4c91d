import { countRecentReviews, countUpcomingCards } from '.';

function countUpcoming(today, localDueTimes) {
  const cards = localDueTimes.map(time => ({
    dueAt: new Date(time).toISOString(),
  }));
  return countUpcomingCards(cards, new Date(today)).map(({ count }) => count);
}

test('recent reviews cover the seven days that end today', () => {
  const reviewCounts = new Map([
    ['2027-01-04', { count: 9 }],
    ['2027-01-05', { count: 2 }],
    ['2027-01-11', { count: 5 }],
  ]);
  const days = countRecentReviews(reviewCounts, new Date(2027, 0, 11));
  expect(days.map(({ count }) => count)).toEqual([2, 0, 0, 0, 0, 0, 5]);
});

test('upcoming cards cover the seven days after today', () => {
  expect(
    countUpcoming('2027-01-11T09:00', [
      '2027-01-11T23:59',
      '2027-01-12T00:00',
      '2027-01-18T23:59',
      '2027-01-19T00:00',
    ]),
  ).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('upcoming days start at local midnight across daylight saving', () => {
  expect(
    countUpcoming('2027-03-13T09:00', ['2027-03-14T23:30', '2027-03-15T00:30']),
  ).toEqual([1, 1, 0, 0, 0, 0, 0]);
});
