import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/photo/PhotoField';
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
import { MAX_CARD_NOTE_LENGTH } from '../../domain/limits';
import { myCardFieldsSchema, type MyCardFields } from '../../domain/qr';
import { countCodePoints } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectMyCard } from '../../store/selectors/settings';
import type { PhotoChange } from '../../usecases/storage/photoChange';
import { saveMyCard } from '../../usecases/swap/saveMyCard';
import { closeScreen } from '../closeScreen';

export function MyCardFormScreen({
  navigation,
}: StackScreenProps<'MyCardForm'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const myCard = useAppState(selectMyCard);
  const [photoChange, setPhotoChange] = useState<PhotoChange>();
  const { control, formState, handleSubmit, setFocus } = useForm<MyCardFields>({
    resolver: zodResolver(myCardFieldsSchema),
    defaultValues: { name: myCard?.name ?? '', note: myCard?.note ?? '' },
  });
  const note = useWatch({ control, name: 'note' });
  const { discardDialog, allowLeaving } = useLeaveGuard(
    formState.isDirty || photoChange !== undefined,
  );

  const save = useAction(
    handleSubmit(async fields => {
      await saveMyCard(context, fields, photoChange);
      showToast({ message: t('swap.form.saved') });
      allowLeaving();
      closeScreen(navigation);
    }),
  );

  return (
    <Screen
      header={<Header exit="close" title={t('swap.myCard')} />}
      footer={
        <Button
          label={t('common.save')}
          isPending={save.isPending}
          onPress={save.runAction}
        />
      }
    >
      <PhotoField
        photoFileName={myCard?.photoFileName}
        change={photoChange}
        onChange={setPhotoChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('swap.form.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('note')}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('swap.form.note')}
        placeholder={t('swap.form.notePlaceholder')}
        hint={`${countCodePoints(note.trim())} / ${MAX_CARD_NOTE_LENGTH}`}
        multiline
      />
      <Notice icon="lock-closed-outline" message={t('swap.form.privacy')} />
      {discardDialog}
    </Screen>
  );
}
