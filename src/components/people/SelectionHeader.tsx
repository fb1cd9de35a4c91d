import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import type { Person } from '../../domain/records';
import { Button, Header } from '../ui';

interface Props {
  shownPeople: readonly Person[];
  selectedIds: ReadonlySet<string>;
  onSelectAll(): void;
  onDeselectAll(): void;
  onClose(): void;
}

export function SelectionHeader({
  shownPeople,
  selectedIds,
  onSelectAll,
  onDeselectAll,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const canSelectMore =
    selectedIds.size < MAX_BATCH_SIZE &&
    shownPeople.some(({ id }) => !selectedIds.has(id));
  return (
    <Header
      exit="close"
      title={t('people.selection.count', { count: selectedIds.size })}
      onExit={onClose}
    >
      {canSelectMore && (
        <Button
          variant="plain"
          label={t('people.selection.selectAll')}
          onPress={onSelectAll}
        />
      )}
      {!canSelectMore && selectedIds.size > 0 && (
        <Button
          variant="plain"
          label={t('people.selection.deselectAll')}
          onPress={onDeselectAll}
        />
      )}
    </Header>
  );
}
