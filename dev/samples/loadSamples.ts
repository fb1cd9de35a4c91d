import { addDays } from 'date-fns/addDays';
import { v4 as createUuid } from 'uuid';
import { formatLocalDate } from '../../src/domain/dates';
import { MAX_BATCH_SIZE } from '../../src/domain/limits';
import type { PersonDraft } from '../../src/domain/people/personFields';
import type { Box, CardState } from '../../src/domain/records';
import type { AppContext } from '../../src/usecases/appContext';
import { addPeople } from '../../src/usecases/people/addPeople';
import { runTransaction } from '../../src/usecases/storage/runTransaction';
import { createSampleName, getCyclicItem } from './names';
import { createPortraitUri } from './portraits';

const NOTES = [
  'Design team · cycles to work',
  '',
  'Two greyhounds. Sat next to me at dinner.',
  '',
  'Runs the book club',
  '設計團隊',
  'Just moved from Lisbon',
];
const TAGS = [['Design'], [], ['Finance'], ['Period 3'], ['Period 3']];
const BOX_CYCLE: Box[] = [4, 1, 3, 1, 2, 5, 5, 4, 2, 5, 4];
const CAPITALS = {
  Australia: 'Canberra',
  Canada: 'Ottawa',
  Kenya: 'Nairobi',
  Peru: 'Lima',
  Vietnam: 'Hanoi',
  Norway: 'Oslo',
};
const REVIEW_COUNTS = [12, 20, 0, 8, 15, 9];
/** Larger samples leave the rest without a photo, so that they load quickly. */
const MAX_PORTRAIT_COUNT = 300;

function createDraft(index: number, eventId: string): PersonDraft {
  const name = createSampleName(index);
  const hasPortrait = index < MAX_PORTRAIT_COUNT && index % 12 !== 4;
  return {
    name,
    source: 'manual',
    note: getCyclicItem(NOTES, index),
    tags: getCyclicItem(TAGS, index),
    eventId: index % 4 < 2 ? eventId : undefined,
    photoUri: hasPortrait ? createPortraitUri(name) : undefined,
  };
}

/** Makes every third card due, and spreads the rest over the days ahead. */
function addProgress(card: CardState, index: number, now: Date): CardState {
  const box = getCyclicItem(BOX_CYCLE, index);
  const dayOffset = index % 3 === 0 ? -1 : 1 + (index % (2 * box));
  return {
    ...card,
    box,
    dueAt: addDays(now, dayOffset).toISOString(),
    lastReviewedAt: box === 1 ? undefined : addDays(now, -box).toISOString(),
  };
}

function addEventAndPack(context: AppContext, eventId: string): Promise<void> {
  return runTransaction(context, ({ now, commit }) => {
    const createdAt = now.toISOString();
    const packId = 'sample-pack';
    const packItems = Object.entries(CAPITALS).map(
      ([prompt, answer], position) => ({
        id: `sample-item-${position}`,
        packId,
        prompt,
        answer,
        position,
      }),
    );
    return commit({
      put: {
        events: [
          {
            id: eventId,
            code: 'K7Q2M9XA',
            name: 'Spring Offsite',
            date: formatLocalDate(now),
            joinedAt: createdAt,
          },
        ],
        packs: [{ id: packId, title: 'Capitals', createdAt }],
        packItems,
        cardStates: packItems.map(({ id }, index) =>
          addProgress(
            {
              id: createUuid(),
              itemType: 'packItem',
              itemId: id,
              box: 1,
              dueAt: createdAt,
              lapses: 0,
            },
            index,
            now,
          ),
        ),
        reviewCounts: REVIEW_COUNTS.map((count, index) => ({
          date: formatLocalDate(addDays(now, -1 - index)),
          count,
        })),
      },
    });
  });
}

/** Adds `peopleCount` invented people with progress, one event and one pack. */
export async function loadSamples(
  context: AppContext,
  peopleCount: number,
): Promise<void> {
  const eventId = 'sample-event';
  await addEventAndPack(context, eventId);
  for (let start = 0; start < peopleCount; start += MAX_BATCH_SIZE) {
    const length = Math.min(MAX_BATCH_SIZE, peopleCount - start);
    const people = await addPeople(
      context,
      Array.from({ length }, (_, index) => createDraft(start + index, eventId)),
    );
    await runTransaction(context, ({ state, now, commit }) => {
      const cardStates = people.map(({ id }, index) =>
        addProgress(state.cardStates.get(id)!, index, now),
      );
      return commit({ put: { cardStates } });
    });
  }
}
