import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {nameSchema} from '@/domain/route/route';

import {Button} from './Button';
import {ValidatedTextField} from './ValidatedTextField';

const formSchema = z.object({name: nameSchema});

interface NameFormProps {
  initialName: string;
  /** Defaults to the label of a route's name. */
  label?: string;
  hint?: string;
  onSave: (name: string) => void;
  onSaveAsCopy?: (name: string) => void;
}

export function NameForm({
  initialName,
  label,
  hint,
  onSave,
  onSaveAsCopy,
}: NameFormProps): ReactElement {
  const {t} = useTranslation(['planner', 'common']);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {name: initialName},
  });
  const submitForm = handleSubmit(({name}) => onSave(name));
  return (
    <View className="gap-2">
      <ValidatedTextField
        control={control}
        name="name"
        label={label ?? t('save.name')}
        hint={hint}
        className="mb-2"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common:save')} onPress={submitForm} />
      {onSaveAsCopy && (
        <Button
          variant="secondary"
          label={t('save.asCopy')}
          onPress={handleSubmit(({name}) => onSaveAsCopy(name))}
        />
      )}
    </View>
  );
}
