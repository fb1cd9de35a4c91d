import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/practice/session/SessionHeader';
import { EmptyState, Header, IconButton, Screen } from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsUnpractisedPerson } from '../../store/selectors/session';
import { CardStep } from './CardStep';
import { MeetStep } from './MeetStep';
import { SummaryStep } from './SummaryStep';
import { useSession } from './useSession';

export function SessionScreen({
  navigation,
  route,
}: StackScreenProps<'Session'>): ReactElement {
  const { scope } = route.params;
  const { t } = useTranslation();
  const { store } = useAppContext();
  const showToast = useShowToast();
  const session = useSession(scope);
  const [meetPhase, setMeetPhase] = useState<'offered' | 'open' | 'finished'>(
    'offered',
  );
  const { queue, answers } = session;
  const index = answers.length;
  const itemId = queue[index];

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (itemId && index > 0) {
          showToast({ message: t('practice.session.saved', { count: index }) });
        }
      }),
    [index, itemId, navigation, showToast, t],
  );

  if (queue.length === 0) {
    return (
      <Screen header={<Header exit="close" />}>
        <EmptyState
          icon="flash"
          tone="neutral"
          title={t('practice.session.emptyTitle')}
          message={t('practice.session.emptyMessage')}
        />
      </Screen>
    );
  }

  if (meetPhase === 'open') {
    return (
      <MeetStep
        personIds={queue.filter(id =>
          selectIsUnpractisedPerson(store.getState(), id),
        )}
        onFinish={() => setMeetPhase('finished')}
        onClose={() => setMeetPhase('offered')}
      />
    );
  }

  const header = (
    <SessionHeader index={index} total={queue.length}>
      <IconButton
        icon="arrow-undo-outline"
        label={t('practice.session.undo')}
        isDisabled={!session.canUndo}
        onPress={session.undoLastAnswer}
      />
    </SessionHeader>
  );
  return itemId ? (
    <CardStep
      key={index}
      header={header}
      itemId={itemId}
      nextItemId={queue[index + 1]}
      mode={session.mode}
      onRate={rating => session.rateItem(itemId, rating)}
      onMeet={meetPhase === 'offered' ? () => setMeetPhase('open') : undefined}
    />
  ) : (
    <SummaryStep
      header={header}
      scope={scope}
      answers={answers}
      onContinue={() => navigation.replace('Session', { scope })}
      onDone={navigation.goBack}
    />
  );
}
