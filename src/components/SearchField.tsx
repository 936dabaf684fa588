import type {LucideIcon} from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useThemeColors} from '@/theme';

import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  icon?: LucideIcon;
}

/** The label is also the placeholder. */
export function SearchField({
  icon: Icon = Search,
  ...props
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();

  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      boxClassName="border-transparent bg-neutral-tint"
      leading={<Icon size={20} color={colors.secondary} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            color="secondary"
            label={t('clearText')}
            className="-mr-3"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
