import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../domain/records';
import { spacing } from '../../theme/tokens';
import { TagFilter } from '../tags/TagFilter';
import { BoxPicker } from './BoxPicker';
import { NoMatches } from './NoMatches';
import { PersonRow } from './PersonRow';
import type { PeopleFilterControls } from './usePeopleFilter';
import type { PeopleSelection } from './usePeopleSelection';

interface Props {
  people: readonly Person[];
  filter: PeopleFilterControls;
  selection: PeopleSelection;
}

/** The rows, below the box and tag filters, which scroll away to leave room on a small phone. */
export function PeopleList({
  people,
  filter,
  selection: { selectedIds, togglePerson },
}: Props): ReactElement {
  const { query, tag, box } = filter;
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Person>>(null);
  const openPerson = useCallback(
    (personId: string) => navigation.navigate('PersonDetail', { personId }),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, tag, box]);

  return (
    <FlashList
      ref={listRef}
      data={people}
      keyExtractor={person => person.id}
      renderItem={({ item }) => (
        <PersonRow
          person={item}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds ? togglePerson : openPerson}
          onLongPress={togglePerson}
        />
      )}
      ListHeaderComponent={
        <View style={styles.filters}>
          {box && (
            <BoxPicker
              selectedBox={box}
              boxCounts={filter.boxCounts}
              onChange={filter.setBox}
            />
          )}
          <TagFilter selectedTag={tag} onChange={filter.setTag} />
        </View>
      }
      ListEmptyComponent={
        <NoMatches
          filter={filter}
          onSearchEveryone={() => filter.setFilter({ query })}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  filters: { gap: spacing.xs, paddingBottom: spacing.xs },
});
