import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/ui';

export function YouScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.you')} />} />;
}
