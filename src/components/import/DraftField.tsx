import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { translateTextIssue } from '../../i18n/textIssues';
import {
  getDraftIssue,
  type Draft,
  type DraftTextField,
} from '../../usecases/import/drafts';
import { TextField, type TextFieldProps } from '../ui';
import type { Review } from './useReview';

interface Props extends Omit<TextFieldProps, 'label'> {
  review: Review;
  draft: Draft;
  field: DraftTextField;
}

/** One text field of a row. Next on the keyboard moves to the next row's name. */
export function DraftField({
  review: { batch, focus },
  draft,
  field,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = draft;
  const inputRef = useRef<TextInput>(null);
  const isFocusRequested = useStore(
    focus.store,
    ({ request }) => request?.id === id && request.field === field,
  );
  const issue = draft.areIssuesShown ? getDraftIssue(draft, field) : undefined;

  useEffect(() => {
    if (isFocusRequested) {
      inputRef.current?.focus();
      focus.store.setState({ request: undefined });
    }
  }, [focus, isFocusRequested]);

  // A field that is unmounted with the cursor in it gets no blur event.
  useEffect(() => () => focus.markBlurred(id), [focus, id]);

  function focusNextName() {
    const nextId = focus.findAdjacentId(id, 1);
    if (nextId === undefined) {
      Keyboard.dismiss();
    } else {
      focus.requestFocus(nextId);
    }
  }

  return (
    <TextField
      ref={inputRef}
      label={t(`imports.row.${field}Label`, { number: id })}
      isLabelHidden
      placeholder={t(`imports.row.${field}Placeholder`)}
      value={draft[field]}
      error={issue && translateTextIssue(issue)}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={text => batch.editDraft(id, { [field]: text })}
      onSubmitEditing={focusNextName}
      onFocus={() => focus.markFocused(id)}
      onBlur={() => focus.markBlurred(id)}
      {...props}
    />
  );
}
