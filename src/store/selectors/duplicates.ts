import { createNamesakeFinder } from '../../domain/people/duplicates';
import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

/** Selects a function that lists the saved people who are likely to be `name`. */
export const selectNamesakeFinder = createSelector(
  [(state: AppState) => state.people],
  createNamesakeFinder,
);
