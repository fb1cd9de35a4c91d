import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/AppContextProvider';
import type { Contact } from '../../services/contacts';
import { spacing } from '../../theme/tokens';
import { Button, EmptyState, ListCell, Notice } from '../ui';
import { ContactRow } from './ContactRow';

interface Props {
  contacts: readonly Contact[];
  query: string;
  namelessCount: number;
  isLimited: boolean;
  selectedIds: ReadonlySet<string>;
  onToggle(contactId: string): void;
}

/** The contacts that match `query`, below notices about those that are not listed. */
export function ContactRows({
  contacts,
  query,
  namelessCount,
  isLimited,
  selectedIds,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const listRef = useRef<FlashListRef<Contact>>(null);
  const isSearching = query.trim() !== '';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      data={contacts}
      keyExtractor={contact => contact.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          isSelected={selectedIds.has(item.id)}
          onToggle={onToggle}
        />
      )}
      ListHeaderComponent={
        <>
          {isLimited && (
            <View style={styles.notice}>
              <Notice message={t('contacts.limited')}>
                <Button
                  variant="plain"
                  label={t('common.openSettings')}
                  style={styles.noticeButton}
                  onPress={device.openSettings}
                />
              </Notice>
            </View>
          )}
          {namelessCount > 0 && !isSearching && (
            <View style={styles.notice}>
              <Notice
                tone="neutral"
                message={t('contacts.nameless', { count: namelessCount })}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('contacts.noMatchTitle')}
            message={t('contacts.noMatchMessage')}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  notice: { marginBottom: spacing.sm },
  noticeButton: { paddingHorizontal: 0 },
});
