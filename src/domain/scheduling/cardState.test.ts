import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';
import { BOXES, cardStateSchema } from '../records';
import { applyEarlyRating, applyRating, createCardState } from '.';

const NOW = new Date(2027, 0, 11, 9);
const NEW_CARD = createCardState(
  { id: 'card', itemType: 'person', itemId: 'ana' },
  new Date(2027, 0, 1),
);

function rateBox(box, rating, now = NOW) {
  return applyRating({ ...NEW_CARD, box }, rating, now);
}

test('a new card is in box 1 and due at once', () => {
  expect(createCardState(NEW_CARD, NOW)).toMatchObject({
    box: 1,
    lapses: 0,
    dueAt: NOW.toISOString(),
  });
});

test.each([
  [1, 'good', 2, '2027-01-14T09:00'],
  [2, 'good', 3, '2027-01-18T09:00'],
  [3, 'good', 4, '2027-01-25T09:00'],
  [4, 'good', 5, '2027-02-10T09:00'],
  [5, 'good', 5, '2027-02-10T09:00'],
  [1, 'hard', 1, '2027-01-12T09:00'],
  [2, 'hard', 2, '2027-01-12T21:00'],
  [3, 'hard', 3, '2027-01-14T21:00'],
  [4, 'hard', 4, '2027-01-18T09:00'],
  [5, 'hard', 5, '2027-01-26T09:00'],
  ...BOXES.map(box => [box, 'forgot', 1, '2027-01-11T09:10']),
])('box %i rated %s gives box %i, due %s', (box, rating, nextBox, dueTime) => {
  expect(rateBox(box, rating)).toMatchObject({
    box: nextBox,
    dueAt: new Date(dueTime).toISOString(),
  });
});

// In America/New_York, the clocks change on 14 March and 7 November 2027.
test.each([
  ['good', 1, '2027-03-13T19:00-05:00', '2027-03-16T19:00-04:00'],
  ['good', 1, '2027-11-06T19:00-04:00', '2027-11-09T19:00-05:00'],
  ['hard', 1, '2027-03-13T19:00-05:00', '2027-03-14T19:00-04:00'],
  ['hard', 2, '2027-03-13T09:00-05:00', '2027-03-14T21:00-04:00'],
  ['hard', 1, '2027-03-13T02:30-05:00', '2027-03-14T03:30-04:00'],
  ['forgot', 3, '2027-11-07T01:55-04:00', '2027-11-07T01:05-05:00'],
])(
  'across daylight saving, %s in box %i at %s is due %s',
  (rating, box, now, dueTime) => {
    expect(rateBox(box, rating, new Date(now)).dueAt).toBe(
      new Date(dueTime).toISOString(),
    );
  },
);

describe('for any card and time', () => {
  const anyRating = fc.constantFrom('forgot', 'hard', 'good');
  const anyTime = fc.date({
    min: new Date(2020, 0),
    max: new Date(2040, 0),
    noInvalidDate: true,
  });
  const anyCard = fc
    .record({ box: fc.constantFrom(...BOXES), lapses: fc.nat(99) })
    .map(fields => ({ ...NEW_CARD, ...fields }));

  function assertProperty(checkResult) {
    fc.assert(
      fc.property(anyCard, anyRating, anyTime, (card, rating, now) => {
        checkResult({ card, rating, now });
      }),
      { seed: 1, numRuns: 300 },
    );
  }

  test('the result is a valid record of the same item', () => {
    assertProperty(({ card, rating, now }) => {
      const result = cardStateSchema.parse(applyRating(card, rating, now));
      expect(result).toMatchObject({
        id: 'card',
        itemId: 'ana',
        lastReviewedAt: now.toISOString(),
      });
    });
  });

  test('the input is not mutated', () => {
    assertProperty(({ card, rating, now }) => {
      const input = JSON.stringify([card, now]);
      applyRating(card, rating, now);
      expect(JSON.stringify([card, now])).toBe(input);
    });
  });

  test('only Forgot counts a lapse', () => {
    assertProperty(({ card, rating, now }) => {
      expect(applyRating(card, rating, now).lapses).toBe(
        card.lapses + (rating === 'forgot' ? 1 : 0),
      );
    });
  });

  test('a better rating is due later', () => {
    assertProperty(({ card, now }) => {
      const [forgot, hard, good] = ['forgot', 'hard', 'good'].map(rating =>
        Date.parse(applyRating(card, rating, now).dueAt),
      );
      expect(forgot).toBeGreaterThan(now.getTime());
      expect(hard).toBeGreaterThan(forgot);
      expect(good).toBeGreaterThan(hard);
    });
  });

  test('Got it adds the calendar days of the new box', () => {
    assertProperty(({ card, now }) => {
      const { box, dueAt } = applyRating(card, 'good', now);
      expect(differenceInCalendarDays(new Date(dueAt), now)).toBe(
        [1, 3, 7, 14, 30][box - 1],
      );
    });
  });

  test('an early Got it or Hard changes only lastReviewedAt', () => {
    assertProperty(({ card, rating, now }) => {
      fc.pre(rating !== 'forgot');
      expect(applyEarlyRating(card, rating, now)).toEqual({
        ...card,
        lastReviewedAt: now.toISOString(),
      });
    });
  });

  test('an early Forgot applies as usual', () => {
    assertProperty(({ card, now }) => {
      expect(applyEarlyRating(card, 'forgot', now)).toEqual(
        applyRating(card, 'forgot', now),
      );
    });
  });
});
