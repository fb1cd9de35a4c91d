import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { exportText } from '../../usecases/export/exportText';
import { Icon, ListRow } from '../ui';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const { runAction: shareExport, isPending } = useAction(async () => {
    if ((await exportText(context)) === 'empty') {
      showToast({ message: t('you.export.empty'), isError: true });
    }
  }, t('you.export.failed'));
  return (
    <ListRow
      leading={<Icon name="share-outline" color="primary" />}
      title={t('you.export.title')}
      subtitle={t('you.export.hint')}
      label={t('you.export.title')}
      accessibilityHint={t('you.export.hint')}
      aria-busy={isPending}
      trailing={isPending && <ActivityIndicator />}
      hasChevron={!isPending}
      onPress={() => shareExport()}
    />
  );
}
