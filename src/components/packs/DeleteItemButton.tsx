import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { deletePackItem } from '../../usecases/packs/deletePackItem';
import { ConfirmDialog, IconButton } from '../ui';

interface Props {
  itemId: string;
  onDeleted(): void;
}

export function DeleteItemButton({ itemId, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await deletePackItem(context, itemId);
    showToast({ message: t('packs.item.deleted') });
    onDeleted();
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('packs.item.delete')}
        onPress={() => {
          Keyboard.dismiss();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('packs.item.deleteTitle')}
        message={t('packs.item.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
