import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate } from '../../domain/dates';
import { BOXES } from '../../domain/records';
import {
  countRecentReviews,
  countUpcomingCards,
  type BoxCounts,
} from '../../domain/scheduling';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';
import { selectPracticeGroups, type PracticeGroup } from './practiceGroups';
import { selectScopeCards } from './scopes';

const DUE_PHOTO_COUNT = 3;

export interface PracticeOverview {
  /** All people or one pack, preferring one with due cards. */
  featuredGroup: PracticeGroup;
  /** Leaves out the group of all people while that is `featuredGroup`. */
  peopleGroups: readonly PracticeGroup[];
  packGroups: readonly PracticeGroup[];
  hasPeople: boolean;
  /** Counts people, or pack items if there are no people. */
  boxCounts: BoxCounts;
  /** The earliest future `dueAt` of any card. */
  nextDueAt?: string;
}

function sumBoxCounts(groups: readonly PracticeGroup[]): BoxCounts {
  const boxCounts = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const { summary } of groups) {
    for (const box of BOXES) {
      boxCounts[box] += summary.boxCounts[box];
    }
  }
  return boxCounts;
}

/** Undefined while there are no cards. */
export const selectPracticeOverview = createSelector(
  [
    (state: AppState) => selectPracticeGroups(state, 'people'),
    (state: AppState) => selectPracticeGroups(state, 'packs'),
  ],
  (peopleGroups, packGroups): PracticeOverview | undefined => {
    const [everyone] = peopleGroups;
    const candidates = everyone ? [everyone, ...packGroups] : packGroups;
    const featuredGroup =
      candidates.find(({ summary }) => summary.dueCount > 0) ?? candidates[0];
    return (
      featuredGroup && {
        featuredGroup,
        peopleGroups:
          featuredGroup === everyone ? peopleGroups.slice(1) : peopleGroups,
        packGroups,
        hasPeople: everyone !== undefined,
        boxCounts: everyone?.summary.boxCounts ?? sumBoxCounts(packGroups),
        // `sort` moves undefined values to the end.
        nextDueAt: candidates.map(({ summary }) => summary.nextDueAt).sort()[0],
      }
    );
  },
);

/** The photos of up to three people who are due. */
export const selectDuePhotoFileNames = createSelector(
  [
    (state: AppState) => selectScopeCards(state, { type: 'people' }),
    (state: AppState) => state.people,
    (state: AppState) => state.now,
  ],
  (cards, people, now): readonly string[] => {
    const fileNames: string[] = [];
    cards.some(({ itemId, dueAt }) => {
      const fileName = dueAt <= now && people.get(itemId)?.photoFileName;
      if (fileName) {
        fileNames.push(fileName);
      }
      return fileNames.length === DUE_PHOTO_COUNT;
    });
    return fileNames;
  },
);

/** Unlike `now`, the local date stays the same across clock ticks. */
function selectToday(state: AppState): string {
  return formatLocalDate(new Date(state.now));
}

export const selectRecentReviewCounts = createSelector(
  [(state: AppState) => state.reviewCounts, selectToday],
  (reviewCounts, today) => countRecentReviews(reviewCounts, parseISO(today)),
);

export const selectUpcomingCardCounts = createSelector(
  [(state: AppState) => state.cardStates, selectToday],
  (cardStates, today) =>
    countUpcomingCards(Array.from(cardStates.values()), parseISO(today)),
);
