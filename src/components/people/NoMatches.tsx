import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameSchema } from '../../domain/people/personFields';
import type { PeopleFilter } from '../../store/selectors/people';
import { Button, EmptyState } from '../ui';

interface Props {
  filter: PeopleFilter;
  onSearchEveryone(): void;
}

/** Explains why `filter` lists no one, and offers the next step. */
export function NoMatches({
  filter: { query, tag, box },
  onSearchEveryone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.trim() === '') {
    return (
      <EmptyState
        icon="file-tray"
        tone="neutral"
        title={t('people.filter.emptyBoxTitle')}
        message={t('people.filter.emptyBoxMessage')}
      />
    );
  }
  const isFiltered = tag !== undefined || box !== undefined;
  const name = nameSchema.safeParse(query).data;
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('people.search.emptyTitle')}
      message={t(
        isFiltered
          ? 'people.search.filteredMessage'
          : 'people.search.emptyMessage',
      )}
    >
      {isFiltered && (
        <Button
          label={t('people.search.everyone')}
          onPress={onSearchEveryone}
        />
      )}
      {name !== undefined && (
        <Button
          icon="add"
          variant={isFiltered ? 'tinted' : 'primary'}
          label={t('people.search.addName', { name })}
          onPress={() => navigation.navigate('PersonForm', { name })}
        />
      )}
    </EmptyState>
  );
}
