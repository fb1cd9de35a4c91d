import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tagSchema } from '../../domain/people/personFields';
import { getTagKey, splitTags } from '../../domain/people/tags';
import { useAppState } from '../../hooks/useAppState';
import { translateTextIssue } from '../../i18n/textIssues';
import { selectTags } from '../../store/selectors/tags';
import { Button, Chip, ChipGroup, Sheet, TextField } from '../ui';

const MAX_SUGGESTION_COUNT = 12;

interface Props {
  isVisible: boolean;
  /** Tags that are not suggested. */
  excludedTags?: readonly string[];
  /** The sheet stays open, so the typed text survives a failed save. */
  onAdd(tags: string[]): void;
  onClose(): void;
}

/** Picks a tag in use, or takes new ones separated by commas. */
export function TagSheet({
  isVisible,
  excludedTags = [],
  onAdd,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const knownTags = useAppState(selectTags);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const suggestions = knownTags
    .filter(
      tag =>
        !excludedTags.includes(tag) && getTagKey(tag).includes(getTagKey(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  function resetField() {
    setText('');
    setError(undefined);
  }

  function addTags(tags: string[]) {
    const [issue] = tags.flatMap(
      tag => tagSchema.safeParse(tag).error?.issues ?? [],
    );
    setError(issue && translateTextIssue(issue.message));
    if (!issue && tags.length > 0) {
      onAdd(tags);
    }
  }

  return (
    <Sheet
      title={t('common.tags.addLabel')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={resetField}
    >
      <TextField
        label={t('common.tags.new')}
        placeholder={t('common.tags.placeholder')}
        value={text}
        error={error}
        autoFocus={knownTags.length === 0}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => addTags(splitTags(text))}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(tag => (
            <Chip
              key={tag}
              text={tag}
              icon="add"
              onPress={() => addTags([tag])}
            />
          ))}
        </ChipGroup>
      )}
      <Button
        label={t('common.done')}
        isDisabled={splitTags(text).length === 0}
        onPress={() => addTags(splitTags(text))}
      />
    </Sheet>
  );
}
