import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditedPhoto } from '../../usecases/images/editedPhoto';
import { ActionSheet, type SheetAction } from '../ui';

/** Holds a translation key, so that an open menu follows the language. */
export interface PhotoMenuAction extends Omit<SheetAction, 'title'> {
  titleKey: ParseKeys;
}

export interface PhotoEditRequest {
  photo?: EditedPhoto;
  /** Receives null when the photo is removed. */
  onChange(photo: EditedPhoto | null): void;
  /** Listed before the standard actions. */
  extraActions?: PhotoMenuAction[];
}

interface Props {
  request: PhotoEditRequest;
  isVisible: boolean;
  onTake(): void;
  onChoose(): void;
  onAdjust(photo: EditedPhoto): void;
  onClose(): void;
}

export function PhotoMenu({
  request: { photo, onChange, extraActions = [] },
  onTake,
  onChoose,
  onAdjust,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const actions: PhotoMenuAction[] = [
    ...extraActions,
    { icon: 'camera-outline', titleKey: 'common.photo.take', onPress: onTake },
    {
      icon: 'images-outline',
      titleKey: 'common.photo.choose',
      onPress: onChoose,
    },
  ];
  if (photo) {
    actions.push(
      {
        icon: 'crop-outline',
        titleKey: 'common.photo.adjust',
        onPress: () => onAdjust(photo),
      },
      {
        icon: 'trash-outline',
        titleKey: 'common.photo.remove',
        isDestructive: true,
        onPress: () => onChange(null),
      },
    );
  }
  return (
    <ActionSheet
      {...sheetProps}
      title={t('common.photo.title')}
      actions={actions.map(({ titleKey, ...action }) => ({
        ...action,
        title: t(titleKey),
      }))}
    />
  );
}
