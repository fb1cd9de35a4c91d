import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import type { LocalImage } from '../../services/images';
import { sizes, spacing } from '../../theme/tokens';
import { selectDraft, type DraftBatch } from '../../usecases/import/DraftBatch';
import type { ImportSource } from '../../usecases/import/drafts';
import { Button, Card, Photo, Text } from '../ui';
import { FaceBox } from './FaceBox';
import { FaceThumbnail } from './FaceThumbnail';
import type { Review } from './useReview';
import { useBatchState } from './useBatchState';

/** Leaves room for the strip and the first row below a portrait photo. */
const MAX_WINDOW_HEIGHT_SHARE = 0.4;

interface FaceProps {
  batch: DraftBatch;
  id: number;
}

/** Omits the name and note, so that typing does not render the photo. */
function useFace({ batch, id }: FaceProps) {
  const state = useBatchState(batch, batchState => {
    const { face, photo, isKept } = selectDraft(batchState, id);
    return { face, uri: photo?.uri, isKept };
  });
  return { ...state, onPress: () => batch.setKept([id], !state.isKept) };
}

function DraftFaceBox(props: FaceProps & { image: LocalImage }) {
  const { face, ...toggle } = useFace(props);
  return face ? (
    <FaceBox {...toggle} face={face} imageSize={props.image} />
  ) : null;
}

function DraftFaceThumbnail(props: FaceProps) {
  const { t } = useTranslation();
  const label = t('imports.photo.face', { number: props.id });
  return <FaceThumbnail {...useFace(props)} label={label} />;
}

interface Props {
  review: Review;
  source: ImportSource;
}

/** A photo with its faces, which toggle on the photo and in a strip of crops. */
export function PhotoSection({
  review: { batch, actions },
  source,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const { image, number } = source;
  const ids = useBatchState(batch, state =>
    state.drafts
      .filter(draft => draft.sourceNumber === number)
      .map(draft => draft.id),
  );
  const keptCount = useBatchState(
    batch,
    state => ids.filter(id => selectDraft(state, id).isKept).length,
  );
  if (!image) {
    return null;
  }
  const aspectRatio = image.width / image.height;
  const maxWidth = MAX_WINDOW_HEIGHT_SHARE * window.height * aspectRatio;
  const areAllKept = keptCount === ids.length;
  return (
    <Card isPadded={false} style={styles.section}>
      <View style={styles.backdrop}>
        <View style={[styles.frame, { aspectRatio, maxWidth }]}>
          <Photo uri={image.uri} style={styles.photo} />
          {ids.map(id => (
            <DraftFaceBox key={id} batch={batch} id={id} image={image} />
          ))}
        </View>
      </View>
      {ids.length > 0 && (
        <>
          <View style={styles.summary}>
            <Text preset="secondaryStrong" style={styles.count}>
              {t('imports.photo.keptCount', { keptCount, count: ids.length })}
            </Text>
            <Button
              variant="plain"
              label={t(`imports.photo.${areAllKept ? 'keepNone' : 'keepAll'}`)}
              onPress={() => batch.setKept(ids, !areAllKept)}
            />
          </View>
          <ScrollView
            key={number}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.strip}
          >
            {ids.map(id => (
              <DraftFaceThumbnail key={id} batch={batch} id={id} />
            ))}
          </ScrollView>
        </>
      )}
      <Button
        variant={ids.length > 0 ? 'plain' : 'tinted'}
        icon="crop-outline"
        label={t(`imports.photo.${ids.length > 0 ? 'addFace' : 'noFaces'}`)}
        onPress={() => actions.addFace(source)}
        style={ids.length > 0 ? styles.addFace : styles.noFaces}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { marginBottom: spacing.sm },
  backdrop: { alignItems: 'center', backgroundColor: colors.mutedSurface },
  frame: { width: '100%' },
  photo: { width: '100%', height: '100%' },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: sizes.rowGap,
    paddingRight: spacing.xs,
  },
  count: { flexGrow: 1 },
  strip: { gap: spacing.sm, paddingHorizontal: sizes.rowGap },
  addFace: { marginVertical: spacing.xs },
  noFaces: { margin: sizes.rowGap },
}));
