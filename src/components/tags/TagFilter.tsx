import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAppState } from '../../hooks/useAppState';
import { selectTags } from '../../store/selectors/tags';
import { spacing } from '../../theme/tokens';
import { Chip } from '../ui';

interface Props {
  selectedTag: string | undefined;
  onChange(tag: string | undefined): void;
}

/** One scrolling row of the tags in use. It extends into its parent's side padding. */
export function TagFilter({
  selectedTag,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const tags = useAppState(selectTags);
  if (tags.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={tags}
      keyExtractor={tag => tag}
      renderItem={({ item: tag }) => {
        const isSelected = tag === selectedTag;
        return (
          <Chip
            text={tag}
            label={t('people.filter.tag', { tag })}
            isSelected={isSelected}
            trailingIcon={isSelected ? 'close' : undefined}
            onPress={() => onChange(isSelected ? undefined : tag)}
          />
        );
      }}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
