import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { createStyles } from '../../hooks/createStyles';
import { sizes, spacing } from '../../theme/tokens';
import { Text } from '../ui';
import { ToolbarButton } from './ToolbarButton';

export type SelectionOverlay = 'tag' | 'event' | 'delete';

interface Props {
  selectedCount: number;
  tag: string | undefined;
  isPending: boolean;
  onOpen(overlay: SelectionOverlay): void;
  onUntag(tag: string): void;
}

export function SelectionToolbar({
  selectedCount,
  tag,
  isPending,
  onOpen,
  onUntag,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFull = selectedCount >= MAX_BATCH_SIZE;
  const isDisabled = selectedCount === 0 || isPending;
  return (
    <View style={styles.toolbar}>
      <Text
        preset={isFull ? 'captionStrong' : 'caption'}
        color={isFull ? 'slipping' : 'muted'}
        isCentered
        aria-live="polite"
      >
        {t(
          isFull ? 'people.selection.limitReached' : 'people.selection.limit',
          { limit: MAX_BATCH_SIZE },
        )}
      </Text>
      <View style={styles.buttons}>
        <ToolbarButton
          icon="pricetag-outline"
          text={t('common.tags.add')}
          label={t('common.tags.addLabel')}
          isDisabled={isDisabled}
          onPress={() => onOpen('tag')}
        />
        {tag !== undefined && (
          <ToolbarButton
            icon="remove-circle-outline"
            text={t('people.selection.untag')}
            label={t('common.tags.remove', { tag })}
            isDisabled={isDisabled}
            onPress={() => onUntag(tag)}
          />
        )}
        <ToolbarButton
          icon="calendar-outline"
          text={t('common.event.label')}
          isDisabled={isDisabled}
          onPress={() => onOpen('event')}
        />
        <ToolbarButton
          icon="trash-outline"
          text={t('common.delete')}
          tone="danger"
          isDisabled={isDisabled}
          onPress={() => onOpen('delete')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
}));
