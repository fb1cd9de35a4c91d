import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { MyCardCode } from '../../components/swap/MyCardCode';
import { Scanner } from '../../components/swap/Scanner';
import { SwapEventRow } from '../../components/swap/SwapEventRow';
import { useWakeLock } from '../../components/swap/useWakeLock';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  RowGroup,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectActiveEvent, selectEvent } from '../../store/selectors/events';
import { selectMyCard } from '../../store/selectors/settings';
import { spacing } from '../../theme/tokens';

export function SwapCardsScreen({
  navigation,
  route,
}: StackScreenProps<'SwapCards'>): ReactElement {
  const { t } = useTranslation();
  // Saving an unchanged card must not rebuild the code.
  const myCard = useAppState(useShallow(selectMyCard));
  const [tab, setTab] = useState(route.params.tab);
  // Building a dense code is slow, so it stays mounted once it has been shown.
  const [wasCardShown, setWasCardShown] = useState(tab === 'myCard');
  // Undefined follows the active event, and null is the choice of no event.
  const [chosenEventId, setChosenEventId] = useState<string | null | undefined>(
    route.params.eventId,
  );
  const event = useAppState(state =>
    chosenEventId === undefined
      ? selectActiveEvent(state)
      : selectEvent(state, chosenEventId ?? undefined),
  );
  const [isSheetPresented, setIsSheetPresented] = useState(false);
  useWakeLock(tab === 'myCard' && myCard !== undefined);

  const openForm = () => navigation.navigate('MyCardForm');
  const eventRow = (
    <SwapEventRow
      event={event}
      onChange={id => setChosenEventId(id ?? null)}
      onSheetChange={setIsSheetPresented}
      onJoin={() => {
        setChosenEventId(undefined);
        navigation.navigate('JoinEvent', { shouldReturn: true });
      }}
    />
  );

  return (
    <Screen
      header={
        <>
          <Header exit="close" title={t('swap.title')}>
            {tab === 'myCard' && myCard && (
              <IconButton
                icon="create-outline"
                color="primary"
                label={t('swap.editCard')}
                onPress={openForm}
              />
            )}
          </Header>
          <View style={styles.tabs}>
            <SegmentedControl
              options={[
                { value: 'myCard', label: t('swap.myCard') },
                { value: 'scan', label: t('swap.scan') },
              ]}
              value={tab}
              onChange={nextTab => {
                setTab(nextTab);
                setWasCardShown(wasCardShown || nextTab === 'myCard');
              }}
            />
          </View>
        </>
      }
    >
      {wasCardShown && (
        <View style={tab === 'myCard' ? styles.panel : styles.hidden}>
          {myCard ? (
            <MyCardCode myCard={myCard}>{eventRow}</MyCardCode>
          ) : (
            <EmptyState
              icon="qr-code"
              title={t('swap.code.emptyTitle')}
              message={t('swap.code.emptyMessage')}
            >
              <Button label={t('swap.createCard')} onPress={openForm} />
            </EmptyState>
          )}
        </View>
      )}
      {tab === 'scan' && (
        <>
          <Scanner
            hint={t('swap.scanner.hint')}
            eventId={event?.id}
            isPaused={isSheetPresented}
            onEventJoined={() => setChosenEventId(undefined)}
            alternative={
              <Button
                variant="plain"
                label={t('swap.scanner.addManually')}
                onPress={() =>
                  navigation.navigate('PersonForm', { eventId: event?.id })
                }
              />
            }
          />
          <RowGroup>{eventRow}</RowGroup>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  panel: { flexGrow: 1, gap: spacing.md },
  hidden: { display: 'none' },
});
