import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { translateTextIssue } from '../../i18n/textIssues';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  /** A field whose schema comes from `createTextSchema`. */
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...props
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={message && translateTextIssue(message)}
      {...props}
    />
  );
}
