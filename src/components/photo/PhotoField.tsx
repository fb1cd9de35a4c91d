import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useImageWorkspace } from '../../hooks/useImageWorkspace';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { avatarSizes, radii, spacing } from '../../theme/tokens';
import type { EditedPhoto } from '../../usecases/images/editedPhoto';
import type { PhotoChange } from '../../usecases/storage/photoChange';
import { Icon, Photo, Text, Touchable } from '../ui';
import { usePhotoEditor } from './usePhotoEditor';

interface Props {
  /** The photo that the record has now. */
  photoFileName?: string;
  change: PhotoChange;
  onChange(change: PhotoChange): void;
}

/** A form's photo. Its temporary files last until it unmounts. */
export function PhotoField({
  photoFileName,
  change,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const storedUri = usePhotoUri(photoFileName);
  const { openPhotoMenu, isProcessing, photoEditorOverlays } =
    usePhotoEditor(useImageWorkspace());
  const [editedPhoto, setEditedPhoto] = useState<EditedPhoto | null>(null);
  const uri = change === undefined ? storedUri : change;
  const label = t(uri ? 'common.photo.change' : 'common.photo.add');

  function editPhoto() {
    const source = editedPhoto?.uri === uri ? editedPhoto?.source : undefined;
    openPhotoMenu({
      photo: uri ? { uri, source } : undefined,
      onChange(photo) {
        setEditedPhoto(photo);
        onChange(photo && photo.uri);
      },
    });
  }

  return (
    <>
      <Touchable
        label={label}
        onPress={editPhoto}
        disabled={isProcessing}
        style={styles.field}
      >
        <View style={styles.frame}>
          {isProcessing ? (
            <ActivityIndicator />
          ) : (
            <Icon name="camera-outline" size="xl" color="primary" />
          )}
          {uri && !isProcessing ? (
            <Photo uri={uri} style={styles.photo} />
          ) : null}
        </View>
        <Text preset="secondaryStrong" color="primary">
          {label}
        </Text>
      </Touchable>
      {photoEditorOverlays}
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  field: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  frame: {
    width: avatarSizes.xl,
    height: avatarSizes.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xl,
    overflow: 'hidden',
    backgroundColor: tones.primary.tint,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
}));
