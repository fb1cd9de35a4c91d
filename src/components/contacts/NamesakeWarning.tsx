import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { weakMapMemoize } from 'reselect';
import { useAppState } from '../../hooks/useAppState';
import type { Contact } from '../../services/contacts';
import { selectNamesakeFinder } from '../../store/selectors/duplicates';
import { Text } from '../ui';

interface Props {
  contacts: readonly Contact[];
  selectedIds: ReadonlySet<string>;
}

/** Counts the selected namesakes, since "Select all" includes rows that are off screen. */
export function NamesakeWarning({
  contacts,
  selectedIds,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const findNamesakes = useAppState(selectNamesakeFinder);
  // Looking up 300 names again would slow down every tap.
  const hasNamesake = useMemo(
    () => weakMapMemoize((name: string) => findNamesakes(name).length > 0),
    [findNamesakes],
  );
  const count = useMemo(
    () =>
      contacts.filter(
        ({ id, name }) => selectedIds.has(id) && hasNamesake(name),
      ).length,
    [contacts, hasNamesake, selectedIds],
  );
  return count > 0 ? (
    <Text preset="captionStrong" color="slipping">
      {t('contacts.selectedNamesakes', { count })}
    </Text>
  ) : null;
}
