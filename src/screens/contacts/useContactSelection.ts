import { useCallback, useMemo, useState } from 'react';
import { getContactStatus } from '../../domain/contacts/contactStatus';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { useAppState } from '../../hooks/useAppState';
import type { Contact } from '../../services/contacts';
import { selectSavedContactIds } from '../../store/selectors/contacts';

interface ContactSelection {
  /** Never larger than `MAX_BATCH_SIZE`. */
  selectedIds: ReadonlySet<string>;
  /** Whether `selectAllShown` would change the selection. */
  canSelectMore: boolean;
  toggleContact(contactId: string): void;
  selectAllShown(): void;
  clearSelection(): void;
}

function limitSelection(contactIds: readonly string[]): ReadonlySet<string> {
  const selectedIds = new Set<string>();
  for (const contactId of contactIds) {
    if (selectedIds.size === MAX_BATCH_SIZE) {
      break;
    }
    selectedIds.add(contactId);
  }
  return selectedIds;
}

/** The selection outlasts a change of `shownContacts`. */
export function useContactSelection(
  shownContacts: readonly Contact[],
): ContactSelection {
  const savedContactIds = useAppState(selectSavedContactIds);
  const [selectedIds, setSelectedIds] = useState(() => limitSelection([]));
  const importableIds = useMemo(
    () =>
      shownContacts
        .filter(
          contact =>
            getContactStatus(contact, savedContactIds) === 'importable',
        )
        .map(contact => contact.id),
    [shownContacts, savedContactIds],
  );
  const toggleContact = useCallback(
    (contactId: string) =>
      setSelectedIds(ids =>
        limitSelection(
          ids.has(contactId)
            ? [...ids].filter(id => id !== contactId)
            : [...ids, contactId],
        ),
      ),
    [],
  );
  return {
    selectedIds,
    canSelectMore:
      selectedIds.size < MAX_BATCH_SIZE &&
      importableIds.some(id => !selectedIds.has(id)),
    toggleContact,
    selectAllShown: () =>
      setSelectedIds(limitSelection([...selectedIds, ...importableIds])),
    clearSelection: () => setSelectedIds(new Set()),
  };
}
