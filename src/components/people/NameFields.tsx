import { useEffect, useRef, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PersonFields } from '../../domain/people/personFields';
import { updatePinyin, type PersonNames } from '../../domain/people/pinyin';
import { preloadDictionaries } from '../../domain/search';
import { getCurrentLanguage } from '../../i18n/dates';
import { durations } from '../../theme/tokens';
import { FormTextField } from '../ui';
import { NamesakeNotice } from './NamesakeNotice';

const INPUT_PROPS = {
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

/** Loading takes several frames, so it runs between the screen transition and the first keystroke. */
function useDictionaryPreload(): void {
  useEffect(() => {
    if (getCurrentLanguage() === 'en') {
      return;
    }
    const timer = setTimeout(preloadDictionaries, durations.long);
    return () => clearTimeout(timer);
  }, []);
}

interface Props {
  form: UseFormReturn<PersonFields>;
  /** The person being edited, who is not their own duplicate. */
  personId?: string;
}

/** The name, the alternate name, and the pinyin that follows them. */
export function NameFields({ form, personId }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = form;
  const previousNames = useRef<PersonNames>(getValues());
  useDictionaryPreload();

  function refreshPinyin() {
    const { name, altName, pinyin } = getValues();
    const names = { name, altName };
    setValue('pinyin', updatePinyin(pinyin, previousNames.current, names));
    previousNames.current = names;
  }

  return (
    <>
      <FormTextField
        {...INPUT_PROPS}
        control={control}
        name="name"
        label={t('personForm.name')}
        autoCapitalize="words"
        onChangeText={refreshPinyin}
        onSubmitEditing={() => setFocus('altName')}
      />
      <NamesakeNotice control={control} field="name" personId={personId} />
      <FormTextField
        {...INPUT_PROPS}
        control={control}
        name="altName"
        label={t('personForm.altName')}
        placeholder={t('personForm.altNamePlaceholder')}
        autoCapitalize="words"
        onChangeText={refreshPinyin}
        onSubmitEditing={() => setFocus('pinyin')}
      />
      <NamesakeNotice control={control} field="altName" personId={personId} />
      <FormTextField
        {...INPUT_PROPS}
        control={control}
        name="pinyin"
        label={t('personForm.pinyin')}
        placeholder={t('personForm.pinyinPlaceholder')}
        autoCapitalize="none"
        onSubmitEditing={() => setFocus('note')}
      />
    </>
  );
}
