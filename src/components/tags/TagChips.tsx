import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeTags } from '../../domain/people/tags';
import { useAppState } from '../../hooks/useAppState';
import { selectTags } from '../../store/selectors/tags';
import { Chip } from '../ui';
import { TagSheet } from './TagSheet';

interface Props {
  tags: readonly string[];
  onChange(tags: string[]): void;
}

/** Removable tags and an Add chip. Put it in a `ChipGroup`. */
export function TagChips({ tags, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const knownTags = useAppState(selectTags);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {tags.map(tag => (
        <Chip
          key={tag}
          text={tag}
          label={t('common.tags.remove', { tag })}
          trailingIcon="close"
          isSelected
          onPress={() => onChange(tags.filter(other => other !== tag))}
        />
      ))}
      <Chip
        text={t('common.tags.add')}
        label={t('common.tags.addLabel')}
        icon="add"
        onPress={() => setIsSheetVisible(true)}
      />
      <TagSheet
        isVisible={isSheetVisible}
        excludedTags={tags}
        onAdd={addedTags => {
          onChange(normalizeTags([...tags, ...addedTags], knownTags));
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
