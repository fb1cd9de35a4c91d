import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameSchema } from '../../domain/people/personFields';
import type { PeopleFilter } from '../../store/selectors/people';
import { sizes, spacing } from '../../theme/tokens';
import { Button, Card, EmptyState, IconTile, Text } from '../ui';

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

  function addPerson() {
    // A tag or box filter would hide the new person.
    onSearchEveryone();
    navigation.navigate('PersonForm', { name });
  }

  // There is no illustration, so that the buttons stay above the keyboard.
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="search" />
        <View style={styles.text}>
          <Text role="heading" preset="bodyStrong">
            {t('people.search.emptyTitle')}
          </Text>
          <Text preset="secondary" color="muted">
            {t(
              isFiltered
                ? 'people.search.filteredMessage'
                : 'people.search.emptyMessage',
            )}
          </Text>
        </View>
      </View>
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
          onPress={addPerson}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    marginBottom: spacing.xs,
  },
  text: { flex: 1 },
});
