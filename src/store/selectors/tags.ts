import type { AppState } from '../appStore';
import { createSelector } from '../createSelector';

/** Every tag in use, in natural order ("Period 2" before "Period 10"). */
export const selectTags = createSelector(
  [(state: AppState) => state.people],
  (people): readonly string[] => {
    const tags = new Set<string>();
    const addTag = (tag: string) => tags.add(tag);
    people.forEach(person => person.tags.forEach(addTag));
    return Array.from(tags, tag => ({ tag, sortKey: getNaturalSortKey(tag) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ tag }) => tag);
  },
);

function getNaturalSortKey(tag: string): string {
  return tag.toLowerCase().replace(/\d+/g, digits => digits.padStart(10, '0'));
}
