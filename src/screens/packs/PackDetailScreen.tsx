import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PackItemRow } from '../../components/packs/PackItemRow';
import { PackMenu } from '../../components/packs/PackMenu';
import { PackSummary } from '../../components/packs/PackSummary';
import { PracticeButton } from '../../components/practice/PracticeButton';
import {
  Button,
  EmptyState,
  Header,
  ListCell,
  Screen,
  Text,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectPackItems } from '../../store/selectors/packs';
import { spacing } from '../../theme/tokens';
import { closeScreen } from '../closeScreen';

export function PackDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PackDetail'>): ReactElement {
  const { packId } = route.params;
  const { t } = useTranslation();
  const pack = useAppState(state => state.packs.get(packId));
  const items = useAppState(state => selectPackItems(state, packId));
  const openItemForm = useCallback(
    (itemId?: string) =>
      navigation.navigate('PackItemForm', { packId, itemId }),
    [navigation, packId],
  );

  // A deleted pack renders until the screen has been popped.
  if (!pack) {
    return <Screen header={<Header />} />;
  }

  const isEmpty = items.length === 0;
  const header = (
    <Header title={isEmpty ? pack.title : undefined}>
      <PackMenu
        pack={pack}
        itemCount={items.length}
        onDeleted={() => closeScreen(navigation)}
      />
    </Header>
  );
  const addButtons = (
    <>
      <Button
        icon="add"
        variant={isEmpty ? 'primary' : 'secondary'}
        label={t('packs.item.add')}
        style={styles.button}
        onPress={openItemForm}
      />
      <Button
        icon="clipboard-outline"
        variant="secondary"
        label={t('packs.paste.title')}
        style={styles.button}
        onPress={() => navigation.navigate('PasteList', { packId })}
      />
    </>
  );

  if (isEmpty) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="bulb"
          title={t('packs.noItemsTitle')}
          message={t('packs.noItemsMessage')}
        >
          {addButtons}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<PracticeButton scope={{ type: 'pack', packId }} />}
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={items}
        keyExtractor={item => item.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <PackItemRow item={item} onPress={openItemForm} />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <Text role="heading" preset="title">
              {pack.title}
            </Text>
            <PackSummary packId={packId} />
            <View style={styles.buttons}>{addButtons}</View>
            <Text role="heading" preset="overline" color="muted">
              {t('common.itemCount', { count: items.length })}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  listHeader: { gap: spacing.md, paddingBottom: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
