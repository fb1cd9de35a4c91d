import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../ui';

interface Props {
  isVisible: boolean;
  /** Called before the screen of the chosen source opens. */
  onChoose(): void;
  onClose(): void;
}

export function AddPeopleSheet({
  onChoose,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions: SheetAction[] = [
    {
      icon: 'images-outline',
      title: t('people.add.photos'),
      subtitle: t('people.add.photosHint'),
      onPress: () => navigation.navigate('PhotoImport'),
    },
    {
      icon: 'list-outline',
      title: t('people.add.screenshot'),
      subtitle: t('people.add.screenshotHint'),
      onPress: () => navigation.navigate('ScreenshotImport'),
    },
    {
      icon: 'people-outline',
      title: t('people.add.contacts'),
      subtitle: t('people.add.contactsHint'),
      onPress: () => navigation.navigate('ContactsImport'),
    },
    {
      icon: 'qr-code-outline',
      title: t('people.add.scan'),
      subtitle: t('people.add.scanHint'),
      onPress: () => navigation.navigate('SwapCards', { tab: 'scan' }),
    },
    {
      icon: 'create-outline',
      title: t('people.add.manual'),
      subtitle: t('people.add.manualHint'),
      onPress: () => navigation.navigate('PersonForm'),
    },
  ];
  return (
    <ActionSheet
      title={t('people.add.title')}
      actions={actions.map(action => ({
        ...action,
        onPress() {
          onChoose();
          action.onPress();
        },
      }))}
      {...sheetProps}
    />
  );
}
