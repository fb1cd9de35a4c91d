import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { avatarSizes } from '../../theme/tokens';
import type { ImportReport } from '../../usecases/contacts/importContacts';
import { Avatar, EmptyState, ListRow, Notice, RowGroup } from '../ui';

/** Explains an import that left out a photo or a contact. */
export function ImportSummary({
  report,
}: {
  report: ImportReport;
}): ReactElement {
  const { t } = useTranslation();
  const { addedCount, skippedCount, namesWithoutPhoto } = report;
  const isEmpty = addedCount === 0;
  return (
    <>
      <EmptyState
        icon={isEmpty ? 'people' : 'checkmark-circle'}
        tone={isEmpty ? 'neutral' : 'solid'}
        title={t('contacts.added', { count: addedCount })}
        message={t(isEmpty ? 'contacts.noneAdded' : 'contacts.ready')}
      />
      {skippedCount > 0 && (
        <Notice
          tone="slipping"
          message={t('contacts.skipped', { count: skippedCount })}
        />
      )}
      {namesWithoutPhoto.length > 0 && (
        <>
          <Notice
            tone="slipping"
            icon="image-outline"
            message={t('contacts.unreadablePhotos', {
              count: namesWithoutPhoto.length,
            })}
          />
          <RowGroup>
            {namesWithoutPhoto.map((name, index) => (
              <ListRow
                key={index}
                title={name}
                leading={<Avatar name={name} size={avatarSizes.sm} />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
