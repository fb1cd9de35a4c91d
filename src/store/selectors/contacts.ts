import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

/** The address book IDs of the saved people. */
export const selectSavedContactIds = createSelector(
  [(state: AppState) => state.people],
  (people): ReadonlySet<string> => {
    const contactIds = new Set<string>();
    people.forEach(({ contactId }) => contactId && contactIds.add(contactId));
    return contactIds;
  },
);
