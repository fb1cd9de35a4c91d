import { useCallback, useMemo, useState } from 'react';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import type { Person } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';

export interface PeopleSelection {
  /** Undefined outside selection mode. It survives a change of search or filter. */
  selectedIds: ReadonlySet<string> | undefined;
  startSelection(): void;
  endSelection(): void;
  /** Also starts selection mode. Its identity is stable. */
  togglePerson(personId: string): void;
  /** Adds `people` in order, until `MAX_BATCH_SIZE` are selected. */
  selectPeople(people: readonly Person[]): void;
}

export function usePeopleSelection(): PeopleSelection {
  const table = useAppState(state => state.people);
  const [ids, setIds] = useState<readonly string[]>();
  // A selected person can be deleted from another screen.
  const selectedIds = useMemo(
    () => ids && new Set(ids.filter(id => table.has(id))),
    [ids, table],
  );
  const togglePerson = useCallback(
    (personId: string) =>
      setIds((currentIds = []) =>
        currentIds.includes(personId)
          ? currentIds.filter(id => id !== personId)
          : [...currentIds, personId].slice(0, MAX_BATCH_SIZE),
      ),
    [],
  );

  return {
    selectedIds,
    startSelection: () => setIds([]),
    endSelection: () => setIds(undefined),
    togglePerson,
    selectPeople(people) {
      const addedIds = people.slice(0, MAX_BATCH_SIZE).map(({ id }) => id);
      const allIds = new Set([...(selectedIds ?? []), ...addedIds]);
      setIds([...allIds].slice(0, MAX_BATCH_SIZE));
    },
  };
}
