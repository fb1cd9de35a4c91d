import { useCallback, useState } from 'react';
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
  return new Set(contactIds.slice(0, MAX_BATCH_SIZE));
}

/** The selection outlasts a change of `shownContacts`. */
export function useContactSelection(
  shownContacts: readonly Contact[],
): ContactSelection {
  const savedContactIds = useAppState(selectSavedContactIds);
  const [selectedIds, setSelectedIds] = useState(() => limitSelection([]));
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

  function isSelectable(contact: Contact): boolean {
    return (
      !selectedIds.has(contact.id) &&
      getContactStatus(contact, savedContactIds) === 'importable'
    );
  }

  function selectAllShown() {
    const addedIds = shownContacts.filter(isSelectable).map(({ id }) => id);
    setSelectedIds(limitSelection([...selectedIds, ...addedIds]));
  }

  return {
    selectedIds,
    canSelectMore:
      selectedIds.size < MAX_BATCH_SIZE && shownContacts.some(isSelectable),
    toggleContact,
    selectAllShown,
    clearSelection: () => setSelectedIds(new Set()),
  };
}
