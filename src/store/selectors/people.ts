import { sortPeople, type SortedPeople } from '../../domain/people/sortPeople';
import type { Box, Person } from '../../domain/records';
import { rankMatches } from '../../domain/search';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

export interface PeopleFilter {
  query: string;
  tag?: string;
  box?: Box;
}

let sortedPeople: SortedPeople | undefined;

/** Everyone in list order. The previous result is updated, not sorted again. */
export function selectSortedPeople(state: AppState): readonly Person[] {
  sortedPeople = sortPeople(state.people, sortedPeople);
  return sortedPeople.list;
}

const selectPeopleByTag = createSelector(
  [selectSortedPeople, (_: AppState, filter: PeopleFilter) => filter.tag],
  (people, tag) =>
    tag === undefined
      ? people
      : people.filter(person => person.tags.includes(tag)),
);

const selectPeopleByTagAndBox = createSelector(
  [
    selectPeopleByTag,
    (state: AppState) => state.cardStates,
    (_: AppState, filter: PeopleFilter) => filter.box,
  ],
  (people, cardStates, box) =>
    box === undefined
      ? people
      : people.filter(person => cardStates.get(person.id)?.box === box),
);

/** The rows of the People list. A change of `query` alone runs only the search. */
export const selectFilteredPeople = createSelector(
  [
    selectPeopleByTagAndBox,
    (_: AppState, filter: PeopleFilter) => filter.query,
  ],
  (people, query): readonly Person[] => rankMatches(people, query),
);
