import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  normalizeEventCode,
  type EventCodeIssue,
} from '../../domain/events/eventCode';
import type { EventInvitation } from '../../domain/events/eventFields';
import { fontSizes } from '../../theme/tokens';
import { FormTextField, Notice, TextField } from '../ui';
import { EventDateField } from './EventDateField';

export function TypedCodeFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<EventInvitation>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'code' });
  const issue = fieldState.error?.message as EventCodeIssue | undefined;
  return (
    <>
      <TextField
        ref={field.ref}
        label={t('events.code.title')}
        value={field.value}
        onChangeText={field.onChange}
        error={issue && t(`events.typed.${issue}`)}
        hint={t('events.typed.codeHint')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        keyboardType="ascii-capable"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
        style={styles.code}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('events.name')}
        placeholder={t('events.typed.defaultName', {
          code: normalizeEventCode(field.value),
        })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <EventDateField control={control} name="date" />
      <Notice message={t('events.typed.hint')} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: fontSizes.lg, fontWeight: '600' },
});
