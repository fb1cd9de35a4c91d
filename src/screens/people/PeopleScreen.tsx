import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPeopleSheet } from '../../components/people/AddPeopleSheet';
import { PersonRow } from '../../components/people/PersonRow';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { TabScreenProps } from '../../navigation/routes';

const VIEWS = ['all', 'events', 'box'] as const;

export function PeopleScreen({
  navigation,
}: TabScreenProps<'People'>): ReactElement {
  const { t } = useTranslation();
  const people = useAppState(state => state.people);
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  return (
    <Screen
      isScrollable={people.size === 0 && view !== 'events'}
      header={
        <TabHeader title={t('common.tabs.people')}>
          <IconButton
            icon="qr-code-outline"
            variant="outlined"
            label={t('people.swapCards')}
            onPress={() => navigation.navigate('SwapCards', { tab: 'myCard' })}
          />
          <IconButton
            icon="add"
            variant="filled"
            label={t('people.add.title')}
            onPress={() => setIsAddSheetVisible(true)}
          />
        </TabHeader>
      }
    >
      <SegmentedControl
        options={VIEWS.map(value => ({
          value,
          label: t(`people.views.${value}`),
        }))}
        value={view}
        onChange={value => setView(value)}
      />
      {view === 'events' ? null : people.size === 0 ? (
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
      ) : (
        <FlashList
          data={[...people.values()]}
          renderItem={({ item }) => (
            <PersonRow
              person={item}
              onPress={personId =>
                navigation.navigate('PersonForm', { personId })
              }
            />
          )}
        />
      )}
      <AddPeopleSheet
        isVisible={isAddSheetVisible}
        onClose={() => setIsAddSheetVisible(false)}
      />
    </Screen>
  );
}
