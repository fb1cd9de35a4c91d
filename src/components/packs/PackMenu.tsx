import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import type { Pack } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { deletePack } from '../../usecases/packs/deletePack';
import { renamePack } from '../../usecases/packs/renamePack';
import { ActionSheet, ConfirmDialog, IconButton } from '../ui';
import { PackTitleSheet } from './PackTitleSheet';

interface Props {
  pack: Pack;
  itemCount: number;
  onDeleted(): void;
}

/** The header button that renames or deletes `pack`. */
export function PackMenu({ pack, itemCount, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete'>();
  const closeOverlay = () => setOverlay(undefined);
  const deletion = useAction(async () => {
    await deletePack(context, pack.id);
    showToast({ message: t('packs.deleted') });
    onDeleted();
  });
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('packs.options')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        title={t('packs.options')}
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        actions={[
          {
            icon: 'create-outline',
            title: t('packs.rename'),
            onPress: () => setOverlay('rename'),
          },
          {
            icon: 'trash-outline',
            title: t('packs.delete'),
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <PackTitleSheet
        savedTitle={pack.title}
        isVisible={overlay === 'rename'}
        onSave={fields => renamePack(context, pack.id, fields)}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title={t('packs.deleteTitle', { title: pack.title })}
        message={
          itemCount > 0
            ? t('packs.deleteMessage', { count: itemCount })
            : t('packs.deleteEmptyMessage')
        }
        confirmLabel={t('common.delete')}
        onConfirm={deletion.runAction}
        onClose={closeOverlay}
      />
    </>
  );
}
