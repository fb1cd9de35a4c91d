import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { sizes, spacing } from '../../theme/tokens';
import { Button, Text } from '../ui';

interface Props {
  shownCount: number;
  selectedCount: number;
  canSelectMore: boolean;
  onSelectAll(): void;
  onClear(): void;
}

export function SelectionBar({
  shownCount,
  selectedCount,
  canSelectMore,
  onSelectAll,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isFull = selectedCount >= MAX_BATCH_SIZE;
  return (
    <View style={styles.bar}>
      <Text
        aria-live="polite"
        preset={isFull ? 'secondaryStrong' : 'secondary'}
        color={isFull ? 'slipping' : 'muted'}
        style={styles.count}
      >
        {selectedCount === 0
          ? t('contacts.shownCount', { count: shownCount })
          : t(isFull ? 'contacts.limitReached' : 'contacts.selectedCount', {
              count: selectedCount,
              maxCount: MAX_BATCH_SIZE,
            })}
      </Text>
      {canSelectMore && (
        <Button
          variant="plain"
          label={t('contacts.selectAll')}
          onPress={onSelectAll}
        />
      )}
      {!canSelectMore && selectedCount > 0 && (
        <Button variant="plain" label={t('contacts.clear')} onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  count: { flex: 1 },
});
