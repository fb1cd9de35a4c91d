import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_ANSWER_LENGTH,
  MAX_PROMPT_LENGTH,
} from '../../domain/packs/packFields';
import type { ListRow } from '../../domain/packs/reviewList';
import { sizes, spacing } from '../../theme/tokens';
import { Card, Icon, SelectionMark, Text, Touchable } from '../ui';

const MAX_LINE_COUNT = 4;

interface Props {
  row: ListRow;
  isSelected: boolean;
  onToggle(): void;
}

export function ListPreviewRow({
  row,
  isSelected,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { prompt, answer, firstLine, lastLine, unusedCells, error } = row;
  const problem = error ?? row.warning;
  const lineText =
    firstLine === lastLine
      ? t('packs.preview.line', { line: firstLine })
      : t('packs.preview.lineRange', { firstLine, lastLine });
  const unusedText =
    unusedCells.length > 0 &&
    t('packs.preview.unusedCells', { text: unusedCells.join(' · ') });
  const problemText =
    problem &&
    t(`packs.preview.problems.${problem}`, {
      maxPromptLength: MAX_PROMPT_LENGTH,
      maxAnswerLength: MAX_ANSWER_LENGTH,
    });
  const label = [lineText, prompt, answer, unusedText, problemText]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      {error ? (
        <Icon name="alert-circle" size="lg" color="danger" />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <Text
            preset="bodyStrong"
            numberOfLines={MAX_LINE_COUNT}
            style={styles.text}
          >
            {prompt || '—'}
          </Text>
          <Text preset="caption" color="muted">
            {lineText}
          </Text>
        </View>
        {answer ? (
          <Text preset="secondary" color="muted" numberOfLines={MAX_LINE_COUNT}>
            {answer}
          </Text>
        ) : null}
        {unusedText && (
          <Text preset="caption" color="muted" numberOfLines={1}>
            {unusedText}
          </Text>
        )}
        {problemText && (
          <Text
            preset="captionStrong"
            color={error ? 'danger' : 'slipping'}
            style={styles.problem}
          >
            {problemText}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <Card isPadded={false} style={styles.card}>
      {error ? (
        <View accessible aria-label={label} style={styles.row}>
          {content}
        </View>
      ) : (
        <Touchable
          role="checkbox"
          label={label}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.row}
        >
          {content}
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    padding: sizes.rowGap,
  },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1 },
  problem: { marginTop: spacing.xs },
});
