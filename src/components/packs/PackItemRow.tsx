import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackItem } from '../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppState } from '../../hooks/useAppState';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { avatarSizes, radii, spacing } from '../../theme/tokens';
import { BoxBadge } from '../practice/BoxBadge';
import { Card, ListRow, Photo } from '../ui';

interface Props {
  item: PackItem;
  onPress(itemId: string): void;
}

export const PackItemRow = memo(function PackItemRowContent({
  item,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const box = useAppState(state => state.cardStates.get(item.id)?.box ?? 1);
  const imageUri = usePhotoUri(item.photoFileName);
  const title = item.prompt || t('packs.item.imagePrompt');
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={title}
        subtitle={item.answer}
        label={[title, item.answer, t('common.box', { box })].join(', ')}
        maxLineCount={2}
        leading={
          imageUri ? <Photo uri={imageUri} style={styles.image} /> : undefined
        }
        badge={<BoxBadge box={box} />}
        onPress={() => onPress(item.id)}
      />
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { marginBottom: spacing.sm },
  image: {
    width: avatarSizes.md,
    height: avatarSizes.md,
    borderRadius: radii.md,
    backgroundColor: colors.mutedSurface,
  },
}));
