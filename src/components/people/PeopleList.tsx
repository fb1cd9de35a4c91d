import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../domain/records';
import type { BoxCounts } from '../../domain/scheduling';
import type { PeopleFilter } from '../../store/selectors/people';
import { spacing } from '../../theme/tokens';
import { TagFilter } from '../tags/TagFilter';
import { ListCell } from '../ui';
import { BoxPicker } from './BoxPicker';
import { NoMatches } from './NoMatches';
import { PersonRow } from './PersonRow';

interface Props extends PeopleFilter {
  people: readonly Person[];
  boxCounts: BoxCounts;
  selectedIds: ReadonlySet<string> | undefined;
  onFilterChange(filter: PeopleFilter): void;
  onToggle(personId: string): void;
}

/**
 * The rows, below the box and tag filters, which scroll away to leave room on a
 * small phone. It is memoised so that a keystroke renders it once, deferred.
 */
export const PeopleList = memo(function PeopleListContent({
  people,
  query,
  tag,
  box,
  boxCounts,
  selectedIds,
  onFilterChange,
  onToggle,
}: Props): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Person>>(null);
  const openPerson = useCallback(
    (personId: string) => navigation.navigate('PersonDetail', { personId }),
    [navigation],
  );

  const renderPerson = useCallback(
    ({ item }: { item: Person }) => (
      <PersonRow
        person={item}
        isSelected={selectedIds?.has(item.id)}
        onPress={selectedIds ? onToggle : openPerson}
        onLongPress={onToggle}
      />
    ),
    [onToggle, openPerson, selectedIds],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, tag, box]);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      data={people}
      keyExtractor={person => person.id}
      renderItem={renderPerson}
      ListHeaderComponent={
        <View style={styles.filters}>
          {box && (
            <BoxPicker
              selectedBox={box}
              boxCounts={boxCounts}
              onChange={chosenBox =>
                onFilterChange({ query, tag, box: chosenBox })
              }
            />
          )}
          <TagFilter
            selectedTag={tag}
            onChange={chosenTag =>
              onFilterChange({ query, tag: chosenTag, box })
            }
          />
        </View>
      }
      ListEmptyComponent={
        <NoMatches
          filter={{ query, tag, box }}
          onSearchEveryone={() => onFilterChange({ query })}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  filters: { gap: spacing.xs, paddingBottom: spacing.xs },
});
