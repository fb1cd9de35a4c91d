import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { selectSettings } from '../../store/selectors/settings';

/** Reports corrupt records once. */
export function QuarantineDialog(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const count = useAppState(state => state.quarantineCount);
  const reportedCount = useAppState(
    state => selectSettings(state).reportedQuarantineCount,
  );
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    <ConfirmDialog
      isVisible={count > reportedCount && !isDismissed}
      title={t('common.launch.quarantineTitle', { count })}
      message={t('common.launch.quarantineMessage')}
      confirmLabel={t('common.ok')}
      cancelLabel={null}
      isDestructive={false}
      onConfirm={() => updateSettings({ reportedQuarantineCount: count })}
      onClose={() => setIsDismissed(true)}
    />
  );
}
