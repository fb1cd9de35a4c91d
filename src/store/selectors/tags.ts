import { createSelector } from '../createSelector';
import { createGroupIndexSelector } from '../groupIndex';

export const selectTagIndex = createGroupIndexSelector(
  state => state.people,
  person => person.tags,
);

function getNaturalSortKey(tag: string): string {
  return tag.toLowerCase().replace(/\d+/g, digits => digits.padStart(10, '0'));
}

/** Every tag in use, in natural order ("Period 2" before "Period 10"). */
export const selectTags = createSelector(
  [selectTagIndex],
  (index): readonly string[] =>
    Array.from(index.keys(), tag => ({ tag, sortKey: getNaturalSortKey(tag) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ tag }) => tag),
);
