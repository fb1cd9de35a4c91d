import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { ContactRows } from '../../components/contacts/ContactRows';
import { ImportProgress } from '../../components/contacts/ImportProgress';
import { NamesakeWarning } from '../../components/contacts/NamesakeWarning';
import { SelectionBar } from '../../components/contacts/SelectionBar';
import {
  BatchGroupChips,
  type BatchGroups,
} from '../../components/import/BatchGroupChips';
import { useIsKeyboardVisible } from '../../components/import/useIsKeyboardVisible';
import {
  Button,
  Screen,
  SearchField,
  useLeaveGuard,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { rankMatches } from '../../domain/search';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme/tokens';
import {
  importContacts,
  type ImportReport,
} from '../../usecases/contacts/importContacts';
import type { ContactList } from '../../usecases/contacts/loadContactList';
import { useContactSelection } from './useContactSelection';

/** A share of the window height. Many tags or large text would push out the rows. */
const MAX_OPTIONS_HEIGHT_SHARE = 0.2;

interface Props {
  header: ReactElement;
  list: ContactList;
  isLimited: boolean;
  /** Called after an import that needs explaining; any other closes the screen. */
  onReport(report: ImportReport): void;
}

export function ContactPicker({
  header,
  list,
  isLimited,
  onReport,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const showToast = useShowToast();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // On a small phone, the keyboard leaves no room for both rows and chips.
  const isTyping = useIsKeyboardVisible() && isSearchFocused;
  const [groups, setGroups] = useState<BatchGroups>({ tags: [] });
  const [processedCount, setProcessedCount] = useState(0);
  const shownContacts = useMemo(
    () => rankMatches(list.contacts, query),
    [list, query],
  );
  const selection = useContactSelection(shownContacts);
  const selectedCount = selection.selectedIds.size;
  const { discardDialog, allowLeaving } = useLeaveGuard(selectedCount > 0);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const save = useAction(async () => {
    Keyboard.dismiss();
    setIsSearchFocused(false);
    setProcessedCount(0);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const report = await importContacts(context, [...selection.selectedIds], {
      groups,
      signal,
      onProgress: setProcessedCount,
    });
    if (!report || !navigation.isFocused()) {
      return;
    }
    if (report.skippedCount > 0 || report.namesWithoutPhoto.length > 0) {
      onReport(report);
      return;
    }
    showToast({ message: t('contacts.added', { count: report.addedCount }) });
    allowLeaving();
    navigation.goBack();
  });

  if (save.isPending) {
    return (
      <Screen header={header}>
        <ImportProgress
          processedCount={processedCount}
          totalCount={selectedCount}
          onCancel={() => controllerRef.current?.abort()}
        />
        {discardDialog}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        selectedCount > 0 && (
          <>
            {!isTyping && (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={{ maxHeight: height * MAX_OPTIONS_HEIGHT_SHARE }}
                contentContainerStyle={styles.options}
              >
                <NamesakeWarning
                  contacts={list.contacts}
                  selectedIds={selection.selectedIds}
                />
                <BatchGroupChips groups={groups} onChange={setGroups} />
              </ScrollView>
            )}
            <Button
              label={t('contacts.import', { count: selectedCount })}
              onPress={save.runAction}
            />
          </>
        )
      }
    >
      <View style={styles.controls}>
        <View
          onFocus={() => setIsSearchFocused(true)}
          onBlur={() => setIsSearchFocused(false)}
        >
          <SearchField
            label={t('contacts.search')}
            placeholder={t('contacts.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <SelectionBar
          shownCount={shownContacts.length}
          selectedCount={selectedCount}
          canSelectMore={selection.canSelectMore}
          onSelectAll={selection.selectAllShown}
          onClear={selection.clearSelection}
        />
      </View>
      <ContactRows
        contacts={shownContacts}
        query={query}
        namelessCount={list.namelessCount}
        isLimited={isLimited}
        selectedIds={selection.selectedIds}
        onToggle={selection.toggleContact}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md },
  options: { gap: spacing.sm },
});
