import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '../TextField';

interface MessageFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  placeholder: string;
  /** Only for the message. The input does not cut a longer text, so pasting loses nothing. */
  maxLength: number | null;
}

export function MessageField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
  maxLength,
}: MessageFieldProps<Values>): ReactElement {
  const {t} = useTranslation('reports');
  const {field, fieldState} = useController({control, name});
  const text: string = field.value;
  const errorText =
    fieldState.error?.type === 'too_big'
      ? t('textTooLong', {maximum: maxLength, length: text.length})
      : t('textRequired');

  return (
    <TextField
      multiline
      ref={field.ref}
      label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && errorText}
    />
  );
}
