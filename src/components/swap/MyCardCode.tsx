import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../context/AppContextProvider';
import type { MyCard } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { fixedColors, radii, sizes } from '../../theme/tokens';
import { setIncludePhotoInCode } from '../../usecases/swap/setIncludePhotoInCode';
import { Avatar, Notice, RowGroup, SwitchRow } from '../ui';
import { PrivacyCaption } from './PrivacyCaption';
import { QrCard } from './QrCard';
import { useCardCode } from './useCardCode';

interface Props {
  myCard: MyCard;
  /** A row to show above the photo switch. */
  children: ReactNode;
}

export function MyCardCode({ myCard, children }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const code = useCardCode(myCard);
  const photoUri = usePhotoUri(myCard.photoFileName);
  const togglePhoto = useAction((isOn: boolean) =>
    setIncludePhotoInCode(context, isOn),
  );
  const photoStatus = code?.photoStatus;
  const isPhotoLost =
    photoStatus === 'tooLarge' || photoStatus === 'unreadable';
  const isPhotoShared =
    photoUri !== undefined && myCard.includePhotoInCode && !isPhotoLost;

  return (
    <>
      <QrCard
        title={myCard.name}
        subtitle={myCard.note}
        leading={
          <View style={styles.ring}>
            <Avatar
              name={myCard.name}
              uri={isPhotoShared ? photoUri : undefined}
            />
          </View>
        }
        payload={code?.payload}
        codeLabel={t('swap.code.qrLabel')}
      />
      <PrivacyCaption
        text={t(
          isPhotoShared ? 'swap.code.withPhoto' : 'swap.code.withoutPhoto',
        )}
      />
      {isPhotoLost && (
        <Notice tone="slipping" message={t(`swap.code.${photoStatus}`)} />
      )}
      <RowGroup>
        {children}
        {photoUri !== undefined && (
          <SwitchRow
            title={t('swap.code.includePhoto')}
            subtitle={t('swap.code.includePhotoHint')}
            isOn={myCard.includePhotoInCode}
            onChange={togglePhoto.runAction}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    borderWidth: sizes.focusBorder,
    borderColor: fixedColors.white,
    borderRadius: radii.full,
  },
});
