import {
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EventList } from '../../components/events/EventList';
import { AddPeopleSheet } from '../../components/people/AddPeopleSheet';
import { PeopleHeader } from '../../components/people/PeopleHeader';
import { PeopleList } from '../../components/people/PeopleList';
import { SelectionActions } from '../../components/people/SelectionActions';
import { SelectionHeader } from '../../components/people/SelectionHeader';
import {
  usePeopleFilter,
  type PeopleView,
} from '../../components/people/usePeopleFilter';
import { usePeopleSelection } from '../../components/people/usePeopleSelection';
import { PracticeButton } from '../../components/practice/PracticeButton';
import {
  Button,
  EmptyState,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { TabScreenProps } from '../../navigation/routes';
import { selectFilteredPeople } from '../../store/selectors/people';
import { spacing } from '../../theme/tokens';

const VIEWS: readonly PeopleView[] = ['all', 'events', 'box'];
const SELECTION_VIEWS: readonly PeopleView[] = ['all', 'box'];

export function PeopleScreen({
  navigation,
  route,
}: TabScreenProps<'People'>): ReactElement {
  const { t } = useTranslation();
  const filter = usePeopleFilter();
  const selection = usePeopleSelection();
  const { view, tag, box, setFilter } = filter;
  const { selectedIds, startSelection, endSelection } = selection;
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  // The field shows each keystroke before the list is filtered.
  const query = useDeferredValue(filter.query);
  const people = useAppState(state =>
    selectFilteredPeople(state, { query, tag, box }),
  );
  const hasPeople = useAppState(state => state.people.size > 0);
  const canPractise =
    tag !== undefined && view !== 'events' && query === '' && !selectedIds;
  const requestedBox = route.params?.box;

  useBackHandler(selectedIds !== undefined, endSelection);

  useEffect(() => {
    if (requestedBox) {
      setFilter({ query: '', box: requestedBox });
      // Clearing the parameter lets the same box be requested again.
      navigation.setParams({ box: undefined });
    }
  }, [navigation, requestedBox, setFilter]);

  function renderHeader() {
    return selectedIds ? (
      <SelectionHeader
        shownPeople={people}
        selectedIds={selectedIds}
        onSelectAll={() => selection.selectPeople(people)}
        onDeselectAll={startSelection}
        onClose={endSelection}
      />
    ) : (
      <PeopleHeader
        canSelect={hasPeople && view !== 'events'}
        onSelect={startSelection}
        onAdd={() => setIsAddSheetVisible(true)}
      />
    );
  }

  function renderContent() {
    if (view === 'events') {
      return <EventList />;
    }
    if (hasPeople) {
      return (
        <PeopleList
          people={people}
          query={query}
          tag={tag}
          box={box}
          boxCounts={filter.boxCounts}
          selectedIds={selectedIds}
          onFilterChange={setFilter}
          onToggle={selection.togglePerson}
        />
      );
    }
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon="person"
          title={t('people.emptyTitle')}
          message={t('people.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('common.add')}
            onPress={() => setIsAddSheetVisible(true)}
          />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={renderHeader()}
      footer={canPractise && <PracticeButton scope={{ type: 'tag', tag }} />}
    >
      <View style={styles.controls}>
        {hasPeople && (
          <SearchField
            label={t('people.search.label')}
            placeholder={t('people.search.placeholder')}
            value={filter.query}
            onChangeText={filter.setQuery}
          />
        )}
        <SegmentedControl
          options={(selectedIds ? SELECTION_VIEWS : VIEWS).map(value => ({
            value,
            label: t(`people.views.${value}`),
          }))}
          value={view}
          onChange={filter.setView}
        />
      </View>
      {renderContent()}
      <SelectionActions
        selectedIds={selectedIds}
        tag={tag}
        onDone={endSelection}
      />
      <AddPeopleSheet
        isVisible={isAddSheetVisible}
        // A filter would hide the new people.
        onChoose={() => setFilter({ query: '' })}
        onClose={() => setIsAddSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  empty: { flexGrow: 1, paddingHorizontal: spacing.md },
});
