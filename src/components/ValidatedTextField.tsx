import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useLimitTexts} from '@/hooks/useLimitTexts';
import type plannerTexts from '@/i18n/en/planner';

import {TextField, type TextFieldProps} from './TextField';

type ValidationKey = keyof typeof plannerTexts.validation;

interface ValidatedTextFieldProps<
  Input extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A form field whose schema messages are keys of `planner:validation`. */
export function ValidatedTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ValidatedTextFieldProps<Input, Output>): ReactElement {
  const {t} = useTranslation('planner');
  const limitTexts = useLimitTexts();
  const {field, fieldState} = useController({control, name});
  const errorKey = fieldState.error?.message as ValidationKey | undefined;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorKey && t(`validation.${errorKey}`, {replace: limitTexts})}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
