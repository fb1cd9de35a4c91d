import { useEffect, useState } from 'react';
import { useAppContext } from '../../context/AppContextProvider';
import {
  loadContactList,
  type ContactList,
} from '../../usecases/contacts/loadContactList';

interface ContactListState {
  /** Stays available while the address book is read again. */
  list?: ContactList;
  hasFailed: boolean;
  reloadList(): void;
}

/**
 * Reads the address book while `hasAccess`, and again on each foreground, when
 * the user may have edited or shared contacts. Unmounting clears the cache.
 */
export function useContactList(hasAccess: boolean): ContactListState {
  const context = useAppContext();
  const { appLifecycle, contacts } = context.services;
  const [list, setList] = useState<ContactList>();
  const [hasFailed, setHasFailed] = useState(false);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(
    () =>
      appLifecycle.subscribeToForeground(() =>
        setLoadCount(count => count + 1),
      ),
    [appLifecycle],
  );

  useEffect(() => {
    if (!hasAccess) {
      return;
    }
    const controller = new AbortController();
    setHasFailed(false);
    loadContactList(context, controller.signal).then(setList, () => {
      if (!controller.signal.aborted) {
        setHasFailed(true);
      }
    });
    return () => controller.abort();
  }, [context, hasAccess, loadCount]);

  useEffect(
    () => () => {
      contacts.clearCache();
    },
    [contacts],
  );

  return { list, hasFailed, reloadList: () => setLoadCount(loadCount + 1) };
}
