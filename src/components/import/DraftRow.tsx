import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import {
  avatarSizes,
  fontSizes,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { selectDraft } from '../../usecases/import/DraftBatch';
import { Badge, Card, Icon, IconButton, Photo, Touchable } from '../ui';
import { DraftField } from './DraftField';
import type { Review } from './useReview';
import { useBatchState } from './useBatchState';

const PHOTO_SIZE = avatarSizes.lg + spacing.md;
/** In a narrower window, relative to the font scale, the fields go below the photo. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

interface Props {
  review: Review;
  id: number;
}

/** One person to check. It subscribes to its own draft, so typing renders no other row. */
export function DraftRow({ review, id }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { batch, actions } = review;
  const draft = useBatchState(batch, state => selectDraft(state, id));
  const duplicateKind = useBatchState(batch, state => state.duplicates.get(id));
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <Card
      isPadded={false}
      style={[
        styles.row,
        !isStacked && styles.sideBySide,
        duplicateKind && styles.marked,
      ]}
    >
      <Touchable
        label={t(`imports.row.${draft.photo ? 'changePhoto' : 'addPhoto'}`, {
          number: id,
        })}
        onPress={() => actions.editPhoto(draft)}
        style={styles.photoFrame}
      >
        {draft.photo ? (
          <Photo uri={draft.photo.uri} style={styles.photo} />
        ) : (
          <Icon name="camera-outline" size="lg" color="primary" />
        )}
      </Touchable>
      {/* The key stops a recycled row from keeping the previous person's cursor. */}
      <View key={id} style={!isStacked && styles.fields}>
        <DraftField
          review={review}
          draft={draft}
          field="name"
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.name}
        />
        <View style={styles.noteLine}>
          <View style={styles.noteField}>
            <DraftField
              review={review}
              draft={draft}
              field="note"
              style={styles.note}
            />
          </View>
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('imports.row.delete', { number: id })}
            onPress={() => actions.removeRows([id])}
          />
        </View>
        {duplicateKind && (
          <View style={styles.badge}>
            <Badge
              tone="slipping"
              label={t(`imports.duplicates.${duplicateKind}`)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    marginBottom: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  marked: { borderColor: tones.slipping.fill },
  photoFrame: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: tones.primary.tint,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  fields: { flex: 1 },
  name: { minHeight: sizes.touchTarget, borderRadius: radii.md },
  noteLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.xs,
  },
  noteField: { flex: 1 },
  note: {
    minHeight: sizes.touchTarget,
    paddingRight: 0,
    borderColor: 'transparent',
    outlineWidth: 0,
    backgroundColor: 'transparent',
    color: colors.mutedText,
    fontSize: fontSizes.sm,
  },
  badge: { alignItems: 'flex-start', marginBottom: spacing.sm },
}));
