import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppState';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { selectSettings } from '../../store/selectors/settings';
import { Icon, ListRow, RowGroup, Section, SwitchRow } from '../ui';
import { ExportRow } from './ExportRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStatsOn = useAppState(state => selectSettings(state).statsOn);
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('you.sections.data')}>
      <RowGroup>
        <SwitchRow
          leading={<Icon name="stats-chart-outline" color="primary" />}
          title={t('you.stats')}
          isOn={isStatsOn}
          onChange={statsOn => updateSettings({ statsOn })}
        />
        <ExportRow />
        <ListRow
          leading={<Icon name="shield-checkmark-outline" color="primary" />}
          title={t('you.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Section>
  );
}
