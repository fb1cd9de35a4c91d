import { applyRating, buildQueue, summarizeAnswers } from '.';

/** Each entry is `[itemId, box before the rating, rating]`. */
function createAnswers(...entries) {
  return entries.map(([itemId, box, rating]) => {
    const previousCardState = { itemId, box, lapses: 0 };
    const cardState = applyRating(previousCardState, rating, new Date(0));
    return { review: { rating }, previousCardState, cardState };
  });
}

test('a forgotten card is re-queued after the others', () => {
  const answers = createAnswers(['ana', 3, 'forgot']);
  expect(buildQueue(['ana', 'bo'], answers)).toEqual(['ana', 'bo', 'ana']);
});

test('a second Forgot does not re-queue the card again', () => {
  const answers = createAnswers(['ana', 3, 'forgot'], ['ana', 1, 'forgot']);
  expect(buildQueue(['ana'], answers)).toEqual(['ana', 'ana']);
});

describe('summarizeAnswers', () => {
  const result = summarizeAnswers(
    createAnswers(
      ['ana', 2, 'hard'],
      ['bo', 3, 'forgot'],
      ['cy', 3, 'good'],
      ['di', 5, 'good'],
      ['ed', 1, 'good'],
      ['bo', 1, 'good'],
    ),
  );

  test('counts each card once, by its first rating', () => {
    expect(result).toMatchObject({
      cardCount: 5,
      ratingCounts: { forgot: 1, hard: 1, good: 3 },
    });
  });

  test('counts only cards that ended in a higher box as promoted', () => {
    expect(result.promotedCount).toBe(2);
  });

  test('does not count a forgotten card as promoted by its second rating', () => {
    const answers = createAnswers(['ana', 1, 'forgot'], ['ana', 1, 'good']);
    expect(summarizeAnswers(answers).promotedCount).toBe(0);
  });

  test('counts only cards that were not solid before as newly solid', () => {
    expect(result.newlySolidCount).toBe(1);
  });

  test('lists forgotten cards before hard ones', () => {
    expect(result.difficultItemIds).toEqual(['bo', 'ana']);
  });
});
