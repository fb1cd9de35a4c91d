import {
  createOnboardedContext,
  readStoredTables,
  seedPerson,
} from '../../../test/context';
import { deletePeople } from '../people/deletePeople';
import { rateCard } from './rateCard';
import { resetProgress } from './resetProgress';
import { undoAnswer } from './undoAnswer';

let context;
let itemId;

beforeEach(async () => {
  context = await createOnboardedContext();
  itemId = (await seedPerson(context, { name: 'Ana' }, { box: 3 })).id;
});

async function readProgress() {
  const { cardStates, reviewCounts } = await readStoredTables(context.services);
  const { reviews } = await context.repository.readReviewLog(itemId);
  return {
    cardState: cardStates.get(itemId),
    ratings: reviews.map(({ rating }) => rating),
    reviewCounts: [...reviewCounts.values()],
  };
}

describe('rateCard', () => {
  test('stores the card state, the review and the count of the day', async () => {
    await rateCard(context, itemId, 'forgot');
    await rateCard(context, itemId, 'good');
    expect(await readProgress()).toMatchObject({
      cardState: { box: 2, lapses: 1 },
      ratings: ['forgot', 'good'],
      reviewCounts: [{ date: '2027-01-11', count: 2 }],
    });
  });

  test('writes once', async () => {
    const setMany = jest.spyOn(context.services.keyValueStore, 'setMany');
    await rateCard(context, itemId, 'good');
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('counts a late review on its local date', async () => {
    context.services.clock.setNow(new Date(2027, 0, 11, 23, 30));
    await rateCard(context, itemId, 'good');
    expect((await readProgress()).reviewCounts[0].date).toBe('2027-01-11');
  });

  test('keeps the box in early mode', async () => {
    await rateCard(context, itemId, 'good', 'early');
    expect((await readProgress()).cardState.box).toBe(3);
  });

  test('changes nothing if the review log cannot be read', async () => {
    const progress = await readProgress();
    jest
      .spyOn(context.services.keyValueStore, 'getMany')
      .mockRejectedValueOnce(new Error('Simulated read failure.'));
    await expect(rateCard(context, itemId, 'good')).rejects.toThrow('read');
    expect(await readProgress()).toEqual(progress);
  });

  test('rejects for a deleted person', async () => {
    await deletePeople(context, [itemId]);
    await expect(rateCard(context, itemId, 'good')).rejects.toThrow(itemId);
  });
});

describe('undoAnswer', () => {
  test('restores the card state, the review log and the count', async () => {
    await rateCard(context, itemId, 'hard');
    const progress = await readProgress();
    await undoAnswer(context, await rateCard(context, itemId, 'forgot'));
    expect(await readProgress()).toEqual(progress);
  });

  test('writes once', async () => {
    const answer = await rateCard(context, itemId, 'good');
    const setMany = jest.spyOn(context.services.keyValueStore, 'setMany');
    await undoAnswer(context, answer);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('reverts two answers to one card in turn', async () => {
    const { cardState } = await readProgress();
    const firstAnswer = await rateCard(context, itemId, 'forgot');
    await undoAnswer(context, await rateCard(context, itemId, 'good'));
    await undoAnswer(context, firstAnswer);
    expect(await readProgress()).toMatchObject({ cardState, ratings: [] });
  });

  test('after midnight lowers the count of the day of the answer', async () => {
    const answer = await rateCard(context, itemId, 'good');
    context.services.clock.setNow(new Date(2027, 0, 12, 0, 1));
    await undoAnswer(context, answer);
    expect((await readProgress()).reviewCounts).toEqual([
      { date: '2027-01-11', count: 0 },
    ]);
  });

  test('rejects once the progress has been reset', async () => {
    const answer = await rateCard(context, itemId, 'good');
    await resetProgress(context, itemId);
    await expect(undoAnswer(context, answer)).rejects.toThrow('changed after');
  });
});
