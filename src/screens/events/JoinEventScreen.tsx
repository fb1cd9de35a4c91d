import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TypedCodeFields } from '../../components/events/TypedCodeFields';
import { Scanner } from '../../components/swap/Scanner';
import {
  Button,
  Header,
  Screen,
  SegmentedControl,
  useLeaveGuard,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { formatLocalDate } from '../../domain/dates';
import {
  typedEventSchema,
  type EventInvitation,
} from '../../domain/events/eventFields';
import type { Event } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectActiveEvent } from '../../store/selectors/events';
import { joinEvent } from '../../usecases/events/joinEvent';

export function JoinEventScreen({
  navigation,
  route,
}: StackScreenProps<'JoinEvent'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const activeEventId = useAppState(state => selectActiveEvent(state)?.id);
  const [tab, setTab] = useState<'scan' | 'type'>('scan');
  const form = useForm<EventInvitation>({
    resolver: zodResolver(typedEventSchema),
    defaultValues: {
      code: '',
      name: '',
      date: formatLocalDate(context.services.clock.getNow()),
    },
  });
  const { discardDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  function leaveScreen(joinedEvent: Event) {
    if (!navigation.isFocused()) {
      return;
    }
    allowLeaving();
    if (route.params?.shouldReturn) {
      navigation.goBack();
    } else {
      navigation.replace('EventDetail', { eventId: joinedEvent.id });
    }
  }

  const join = useAction(
    form.handleSubmit(async ({ code, name, date }) => {
      const event = await joinEvent(
        context,
        { code, date, name: name || t('events.typed.defaultName', { code }) },
        { isProvisional: true },
      );
      showToast({ message: t('events.joined', { name: event.name }) });
      leaveScreen(event);
    }),
  );

  return (
    <Screen
      header={<Header exit="close" title={t('events.join')} />}
      footer={
        tab === 'type' && (
          <Button
            label={t('events.joinShort')}
            isPending={join.isPending}
            onPress={join.runAction}
          />
        )
      }
    >
      <SegmentedControl<typeof tab>
        options={[
          { value: 'scan', label: t('swap.scan') },
          { value: 'type', label: t('events.typed.tab') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'scan' ? (
        <Scanner
          hint={t('events.scanned.hint')}
          eventId={activeEventId}
          onEventJoined={leaveScreen}
          alternative={
            <Button
              variant="plain"
              label={t('events.typed.instead')}
              onPress={() => setTab('type')}
            />
          }
        />
      ) : (
        <TypedCodeFields form={form} />
      )}
      {discardDialog}
    </Screen>
  );
}
