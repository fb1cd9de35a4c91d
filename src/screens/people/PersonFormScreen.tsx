import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EventChip } from '../../components/events/EventChip';
import { NameFields } from '../../components/people/NameFields';
import { PhotoField } from '../../components/photo/PhotoField';
import { TagChips } from '../../components/tags/TagChips';
import {
  Button,
  ChipGroup,
  FormTextField,
  Header,
  RowGroup,
  Screen,
  SwitchRow,
  useLeaveGuard,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import {
  EMPTY_PERSON_FIELDS,
  getPersonFields,
  personFieldsSchema,
  type PersonFields,
} from '../../domain/people/personFields';
import { getNamePinyin } from '../../domain/search';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { addPeople } from '../../usecases/people/addPeople';
import { updatePerson } from '../../usecases/people/updatePerson';
import type { PhotoChange } from '../../usecases/storage/photoChange';
import { closeScreen } from '../closeScreen';

export function PersonFormScreen({
  navigation,
  route,
}: StackScreenProps<'PersonForm'>): ReactElement {
  const { personId, name = '', eventId } = route.params ?? {};
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const person = useAppState(state =>
    personId ? state.people.get(personId) : undefined,
  );
  const [photoChange, setPhotoChange] = useState<PhotoChange>();
  const form = useForm<PersonFields>({
    resolver: zodResolver(personFieldsSchema),
    defaultValues: person
      ? getPersonFields(person)
      : { ...EMPTY_PERSON_FIELDS, name, pinyin: getNamePinyin(name), eventId },
  });
  const { control, formState, handleSubmit } = form;
  const { discardDialog, allowLeaving } = useLeaveGuard(
    formState.isDirty || photoChange !== undefined,
  );

  const save = useAction(
    handleSubmit(async fields => {
      if (personId) {
        await updatePerson(context, personId, fields, photoChange);
      } else {
        await addPeople(context, [
          { ...fields, source: 'manual', photoUri: photoChange ?? undefined },
        ]);
      }
      showToast({ message: t('personForm.saved', { name: fields.name }) });
      allowLeaving();
      closeScreen(navigation);
    }),
  );

  return (
    <Screen
      header={
        <Header
          exit="close"
          title={t(person ? 'personForm.editTitle' : 'personForm.addTitle')}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isPending={save.isPending}
          onPress={save.runAction}
        />
      }
    >
      <PhotoField
        photoFileName={person?.photoFileName}
        change={photoChange}
        onChange={setPhotoChange}
      />
      <NameFields form={form} personId={personId} />
      <FormTextField
        control={control}
        name="note"
        label={t('personForm.note')}
        placeholder={t('personForm.notePlaceholder')}
        multiline
      />
      <ChipGroup>
        <Controller
          control={control}
          name="eventId"
          render={({ field }) => (
            <EventChip eventId={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="tags"
          render={({ field }) => (
            <TagChips tags={field.value} onChange={field.onChange} />
          )}
        />
      </ChipGroup>
      <RowGroup>
        <Controller
          control={control}
          name="showNoteInPractice"
          render={({ field }) => (
            <SwitchRow
              title={t('personForm.showNote')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {discardDialog}
    </Screen>
  );
}
