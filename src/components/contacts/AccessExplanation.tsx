import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile, ListRow, RowGroup, type IconName } from '../ui';

const POINTS = [
  { key: 'choice', icon: 'checkmark-circle-outline' },
  { key: 'fields', icon: 'person-outline' },
  { key: 'readOnly', icon: 'lock-closed-outline' },
] as const satisfies readonly { key: string; icon: IconName }[];

/** Precedes the system's permission prompt. */
export function AccessExplanation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="people"
        title={t('contacts.explanation.title')}
        message={t('contacts.explanation.message')}
      />
      <RowGroup>
        {POINTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`contacts.explanation.${key}Title`)}
            subtitle={t(`contacts.explanation.${key}Message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
