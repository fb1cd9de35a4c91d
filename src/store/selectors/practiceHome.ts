import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate } from '../../domain/dates';
import {
  countRecentReviews,
  countUpcomingCards,
  createBoxCounts,
  type BoxCounts,
} from '../../domain/scheduling';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';
import {
  selectDuePeople,
  selectPracticeGroups,
  type PracticeGroup,
} from './practiceGroups';
import { selectCards, selectScopeSummary } from './scopes';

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

/** Undefined while there are no cards. */
export const selectPracticeOverview = createSelector(
  [(state: AppState) => state],
  (state): PracticeOverview | undefined => {
    const peopleGroups = selectPracticeGroups(state, 'people');
    const packGroups = selectPracticeGroups(state, 'packs');
    const [everyone] = peopleGroups;
    const candidates = everyone ? [everyone, ...packGroups] : packGroups;
    const featuredGroup =
      candidates.find(({ dueCount }) => dueCount > 0) ?? candidates[0];
    if (!featuredGroup) {
      return undefined;
    }
    const summaries = candidates.map(({ scope }) =>
      selectScopeSummary(state, scope),
    );
    const chartSummaries = everyone ? summaries.slice(0, 1) : summaries;
    return {
      featuredGroup,
      peopleGroups:
        featuredGroup === everyone ? peopleGroups.slice(1) : peopleGroups,
      packGroups,
      hasPeople: everyone !== undefined,
      boxCounts: createBoxCounts(box =>
        chartSummaries.reduce((sum, { boxCounts }) => sum + boxCounts[box], 0),
      ),
      // `sort` moves undefined values to the end.
      nextDueAt: summaries.map(({ nextDueAt }) => nextDueAt).sort()[0],
    };
  },
);

/** The photos of up to three people who are due. */
export const selectDuePhotoFileNames = createSelector(
  [selectDuePeople],
  (duePeople): readonly string[] =>
    duePeople
      .filter(person => person.photoFileName)
      .slice(0, DUE_PHOTO_COUNT)
      .map(person => person.photoFileName!),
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
  [selectCards, selectToday],
  (cards, today) => countUpcomingCards(cards, parseISO(today)),
);
