import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PackCard } from '../../components/packs/PackCard';
import { PackTitleSheet } from '../../components/packs/PackTitleSheet';
import {
  Button,
  EmptyState,
  IconButton,
  ListCell,
  Screen,
  TabHeader,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useAppState } from '../../hooks/useAppState';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import type { TabScreenProps } from '../../navigation/routes';
import { selectPacks } from '../../store/selectors/packs';
import { spacing } from '../../theme/tokens';
import { createPack } from '../../usecases/packs/createPack';

export function PacksScreen({
  navigation,
}: TabScreenProps<'Packs'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const packs = useAppState(selectPacks);
  const [isCreating, setIsCreating] = useState(false);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const isEmpty = packs.length === 0;

  function openPack(packId: string) {
    navigation.navigate('PackDetail', { packId });
  }

  return (
    <>
      <Screen
        isScrollable={isEmpty}
        header={
          <TabHeader title={t('common.tabs.packs')}>
            {!isEmpty && (
              <IconButton
                icon="add"
                variant="filled"
                label={t('packs.new')}
                onPress={() => setIsCreating(true)}
              />
            )}
          </TabHeader>
        }
      >
        {isEmpty ? (
          <EmptyState
            icon="albums"
            title={t('packs.emptyTitle')}
            message={t('packs.emptyMessage')}
          >
            <Button
              icon="add"
              label={t('packs.new')}
              onPress={() => setIsCreating(true)}
            />
          </EmptyState>
        ) : (
          <FlashList
            CellRendererComponent={ListCell}
            data={packs}
            keyExtractor={pack => pack.id}
            // A new pack is inserted at the top and must not be scrolled past.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <PackCard pack={item} onPress={openPack} />
            )}
          />
        )}
      </Screen>
      <PackTitleSheet
        isVisible={isCreating}
        onSave={async fields => {
          const pack = await createPack(context, fields);
          deferAction(() => openPack(pack.id));
        }}
        onClose={() => setIsCreating(false)}
        onHidden={runDeferredAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
