import fc from 'fast-check';
import { estimateSessionMinutes, planSession } from '.';

const NOW = '2027-01-11T09:00:00.000Z';

function getInstant(minuteOffset) {
  return new Date(Date.parse(NOW) + minuteOffset * 60_000).toISOString();
}

function createCard(itemId, dueMinuteOffset, fields = {}) {
  return { itemId, box: 1, dueAt: getInstant(dueMinuteOffset), ...fields };
}

function createRandomSource(seed) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 200 });
  return () => values.pop() / 2 ** 31;
}

function planItemIds(cards, seed = 1) {
  return planSession(cards, NOW, createRandomSource(seed)).itemIds;
}

test('a card due exactly now is included and a later one is not', () => {
  const cards = [createCard('later', 1), createCard('now', 0)];
  expect(planSession(cards, NOW, () => 0)).toEqual({
    mode: 'due',
    itemIds: ['now'],
  });
});

test('the plan equals the first 20 of a full sort by dueAt', () => {
  const anyOffsets = fc.uniqueArray(fc.integer({ min: -500, max: 0 }), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(anyOffsets, offsets => {
      const cards = offsets.map(offset => createCard(offset, offset));
      const sortedOffsets = [...offsets].sort((a, b) => a - b);
      expect(planSession(cards, NOW, () => 0).itemIds).toEqual(
        sortedOffsets.slice(0, 20),
      );
    }),
    { seed: 1 },
  );
});

describe('with 40 cards due at the same time', () => {
  const cards = Array.from({ length: 40 }, (_, index) => createCard(index, 0));

  test('the order is not the saved order', () => {
    const itemIds = planItemIds(cards);
    expect(itemIds).not.toEqual([...itemIds].sort((a, b) => a - b));
  });

  test('any card can be picked', () => {
    const pickedIds = Array.from({ length: 20 }, (_, seed) =>
      planItemIds(cards, seed),
    ).flat();
    expect(new Set(pickedIds).size).toBe(40);
  });
});

test('with nothing due, the lowest boxes come first', () => {
  const cards = [5, 2, 4, 1].map(box => createCard(box, 60 / box, { box }));
  expect(planSession(cards, NOW, () => 0)).toEqual({
    mode: 'early',
    itemIds: [1, 2, 4, 5],
  });
});

test('with nothing due, a box starts with its least recently reviewed card', () => {
  const cards = [
    createCard('recent', 60, { lastReviewedAt: getInstant(-1) }),
    createCard('old', 60, { lastReviewedAt: getInstant(-900) }),
  ];
  expect(planItemIds(cards)).toEqual(['old', 'recent']);
});

test.each([
  [1, 1],
  [12, 2],
  [150, 3],
])('a session with %i due takes about %i minutes', (dueCount, minutes) => {
  expect(estimateSessionMinutes(dueCount)).toBe(minutes);
});
