import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EventDateField } from '../../components/events/EventDateField';
import {
  Button,
  FormTextField,
  Header,
  Notice,
  Screen,
  useLeaveGuard,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { formatLocalDate } from '../../domain/dates';
import {
  eventFieldsSchema,
  type EventFields,
} from '../../domain/events/eventFields';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectEvent } from '../../store/selectors/events';
import { createEvent } from '../../usecases/events/createEvent';
import { updateEvent } from '../../usecases/events/updateEvent';
import { closeScreen } from '../closeScreen';

export function EventFormScreen({
  navigation,
  route,
}: StackScreenProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const event = useAppState(state => selectEvent(state, route.params?.eventId));
  const { control, formState, handleSubmit } = useForm<EventFields>({
    resolver: zodResolver(eventFieldsSchema),
    defaultValues: {
      name: event?.name ?? '',
      date: event?.date ?? formatLocalDate(context.services.clock.getNow()),
    },
  });
  const { discardDialog, allowLeaving } = useLeaveGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(async fields => {
      if (event) {
        await updateEvent(context, event.id, fields);
        showToast({ message: t('events.saved', { name: fields.name }) });
        allowLeaving();
        closeScreen(navigation);
      } else {
        const { id } = await createEvent(context, fields);
        allowLeaving();
        if (navigation.isFocused()) {
          navigation.replace('EventCode', { eventId: id });
        }
      }
    }),
  );

  return (
    <Screen
      header={
        <Header
          exit="close"
          title={t(event ? 'events.editTitle' : 'events.create')}
        />
      }
      footer={
        <Button
          label={t(event ? 'common.save' : 'events.createShort')}
          isPending={save.isPending}
          onPress={save.runAction}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('events.name')}
        placeholder={t('events.namePlaceholder')}
        autoFocus={!event}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <EventDateField control={control} name="date" />
      <Notice message={t('events.activeHint')} />
      {discardDialog}
    </Screen>
  );
}
