import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/people/PersonRow';
import { Button, EmptyState, Screen, TabHeader } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { TabScreenProps } from '../../navigation/routes';

export function PeopleScreen({
  navigation,
}: TabScreenProps<'People'>): ReactElement {
  const { t } = useTranslation();
  const people = useAppState(state => state.people);
  return (
    <Screen
      isScrollable={people.size === 0}
      header={<TabHeader title={t('common.tabs.people')} />}
    >
      {people.size === 0 ? (
        <EmptyState
          icon="person"
          title={t('people.emptyTitle')}
          message={t('people.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('common.add')}
            onPress={() => navigation.navigate('PersonForm')}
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
    </Screen>
  );
}
