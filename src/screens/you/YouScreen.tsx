import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyCardRow } from '../../components/swap/MyCardRow';
import { Screen, TabHeader } from '../../components/ui';
import { DataSection } from '../../components/you/DataSection';
import { GeneralSection } from '../../components/you/GeneralSection';
import { ReminderSection } from '../../components/you/ReminderSection';

export function YouScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.you')} />}>
      <MyCardRow />
      <GeneralSection />
      <ReminderSection />
      <DataSection />
    </Screen>
  );
}
