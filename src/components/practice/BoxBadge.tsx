import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Box } from '../../domain/records';
import { getMemoryLevel } from '../../domain/scheduling';
import { Badge } from '../ui';

export function BoxBadge({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.box', { box })} tone={getMemoryLevel(box)} />;
}
