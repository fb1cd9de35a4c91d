import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

/** Every tag in use, in natural order ("Period 2" before "Period 10"). */
export const selectTags = createSelector(
  [(state: AppState) => state.people],
  (people): readonly string[] => {
    const tags = new Set<string>();
    people.forEach(person => {
      for (const tag of person.tags) {
        tags.add(tag);
      }
    });
    return [...tags].sort((first, second) => {
      const firstKey = getNaturalSortKey(first);
      return firstKey < getNaturalSortKey(second) ? -1 : 1;
    });
  },
);

function getNaturalSortKey(tag: string): string {
  return tag.toLowerCase().replace(/\d+/g, digits => digits.padStart(10, '0'));
}
