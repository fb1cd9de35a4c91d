import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppState';
import { formatDueTime } from '../../i18n/dates';
import { selectScopeSummary } from '../../store/selectors/scopes';
import { Card, Text } from '../ui';
import { PackProgress } from './PackProgress';

export function PackSummary({ packId }: { packId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useAppState(state => state.now);
  const { dueCount, boxCounts, nextDueAt } = useAppState(state =>
    selectScopeSummary(state, { type: 'pack', packId }),
  );
  return (
    <Card>
      <Text preset="bodyStrong">
        {dueCount === 0 && nextDueAt
          ? t('packs.nextDue', { time: formatDueTime(nextDueAt, now) })
          : t('packs.dueNow', { count: dueCount })}
      </Text>
      <PackProgress boxCounts={boxCounts} />
    </Card>
  );
}
