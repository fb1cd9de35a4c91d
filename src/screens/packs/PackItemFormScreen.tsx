import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { DeleteItemButton } from '../../components/packs/DeleteItemButton';
import { PhotoField } from '../../components/photo/PhotoField';
import {
  Badge,
  Button,
  Card,
  FormTextField,
  Header,
  Screen,
  Section,
  useLeaveGuard,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import {
  getPackItemSchema,
  type PackItemFields,
} from '../../domain/packs/packFields';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/tokens';
import { addPackItems } from '../../usecases/packs/addPackItems';
import { updatePackItem } from '../../usecases/packs/updatePackItem';
import type { PhotoChange } from '../../usecases/storage/photoChange';
import { closeScreen } from '../closeScreen';

export function PackItemFormScreen({
  navigation,
  route,
}: StackScreenProps<'PackItemForm'>): ReactElement {
  const { packId, itemId } = route.params;
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const item = useAppState(state =>
    itemId ? state.packItems.get(itemId) : undefined,
  );
  const [photoChange, setPhotoChange] = useState<PhotoChange>();
  const [addedCount, setAddedCount] = useState(0);
  const hasImage = Boolean(
    photoChange === undefined ? item?.photoFileName : photoChange,
  );
  const { control, formState, handleSubmit, setFocus, clearErrors, reset } =
    useForm<PackItemFields>({
      resolver: zodResolver(getPackItemSchema(hasImage)),
      defaultValues: { prompt: item?.prompt ?? '', answer: item?.answer ?? '' },
    });
  const hasChanges = formState.isDirty || photoChange !== undefined;
  const { discardDialog, allowLeaving } = useLeaveGuard(hasChanges);

  function leaveScreen() {
    allowLeaving();
    closeScreen(navigation);
  }

  function finishEditing() {
    showToast({ message: t('packs.item.saved') });
    leaveScreen();
  }

  // The header counts these saves, because the keyboard would cover a toast.
  function startNextItem() {
    AccessibilityInfo.announceForAccessibility(t('packs.item.saved'));
    setAddedCount(count => count + 1);
    setPhotoChange(undefined);
    reset(undefined, { keepFieldsRef: true });
    setFocus('prompt');
  }

  const save = useAction((onSaved: () => void) =>
    handleSubmit(async fields => {
      if (itemId) {
        await updatePackItem(context, itemId, fields, photoChange);
      } else {
        await addPackItems(context, packId, [
          { ...fields, photoUri: photoChange ?? undefined },
        ]);
      }
      onSaved();
    })(),
  );

  return (
    <Screen
      header={
        <Header
          exit="close"
          title={t(itemId ? 'packs.item.edit' : 'packs.item.add')}
        >
          {itemId && (
            <DeleteItemButton itemId={itemId} onDeleted={leaveScreen} />
          )}
          {addedCount > 0 && (
            <Badge
              tone="solid"
              label={t('packs.added', { count: addedCount })}
            />
          )}
        </Header>
      }
      footer={
        <View style={styles.buttons}>
          {!itemId && (
            <Button
              variant="tinted"
              label={t('packs.item.saveAndAdd')}
              style={[styles.button, styles.secondaryButton]}
              onPress={() => save.runAction(startNextItem)}
            />
          )}
          {addedCount > 0 && !hasChanges ? (
            <Button
              label={t('common.done')}
              style={styles.button}
              onPress={leaveScreen}
            />
          ) : (
            <Button
              label={t('common.save')}
              isPending={save.isPending}
              style={styles.button}
              onPress={() => save.runAction(finishEditing)}
            />
          )}
        </View>
      }
    >
      <FormTextField
        control={control}
        name="prompt"
        label={t('packs.item.prompt')}
        placeholder={t('packs.item.promptPlaceholder')}
        hint={t('packs.item.promptHint')}
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('answer')}
        style={styles.input}
      />
      <FormTextField
        control={control}
        name="answer"
        label={t('packs.item.answer')}
        placeholder={t('packs.item.answerPlaceholder')}
        multiline
        style={styles.input}
      />
      <Section title={t('packs.item.promptPhoto')}>
        <Card>
          <PhotoField
            photoFileName={item?.photoFileName}
            change={photoChange}
            onChange={change => {
              setPhotoChange(change);
              clearErrors('prompt');
            }}
          />
        </Card>
      </Section>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.control },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  secondaryButton: { flexShrink: 1 },
});
