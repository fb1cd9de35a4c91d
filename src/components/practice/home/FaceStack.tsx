import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/AppContextProvider';
import { useAppState } from '../../../hooks/useAppState';
import { selectDuePhotoFileNames } from '../../../store/selectors/practiceHome';
import { fixedColors, radii, sizes } from '../../../theme/tokens';
import { Icon, Photo } from '../../ui';

const FACE_SIZE = 48;

/** The faces of people who are due. `Avatar` would give away initials for a missing file. */
export function FaceStack(): ReactElement {
  const { photoStore } = useServices();
  const fileNames = useAppState(selectDuePhotoFileNames);
  return (
    <View aria-hidden style={styles.stack}>
      {fileNames.map(fileName => (
        <View key={fileName} style={styles.face}>
          <Icon name="person" color="white" />
          <Photo
            uri={photoStore.getPhotoUri(fileName)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingLeft: sizes.rowGap },
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    marginLeft: -sizes.rowGap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.focusBorder,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.brand,
    overflow: 'hidden',
  },
});
