import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { resetApp } from '../../usecases/settings/resetApp';
import { Button, ConfirmDialog } from '../ui';

export function DeleteAllButton(): ReactElement {
  const { t, i18n } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction: deleteAll, isPending } = useAction(async () => {
    await resetApp(context);
    // `t` is bound to the language setting that has just been deleted.
    showToast({ message: i18n.t('you.deleteAll.done') });
  }, t('you.deleteAll.failed'));
  return (
    <>
      <Button
        label={t('you.deleteAll.title')}
        variant="dangerOutline"
        icon="trash-outline"
        isPending={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('you.deleteAll.confirmTitle')}
        message={t('you.deleteAll.confirmMessage')}
        confirmLabel={t('you.deleteAll.confirm')}
        onConfirm={deleteAll}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
