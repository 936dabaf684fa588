import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {mergeClassNames} from '@/utils/mergeClassNames';

const VALUE_CLASS_NAMES = {
  normal: 'text-on-panel',
  stale: 'text-on-panel-secondary',
  alert: 'text-on-panel-alert',
};
/** The values are large already, and four must fit in a row. */
const MAX_FONT_SCALE = 1.1;

export interface StripFieldProps {
  label: string;
  /** null shows a dash. */
  value: string | null;
  unit?: string;
  tone?: keyof typeof VALUE_CLASS_NAMES;
  isLarge?: boolean;
}

export function StripField({
  label,
  value,
  unit = '',
  tone = 'normal',
  isLarge = false,
}: StripFieldProps): ReactElement {
  const {t} = useTranslation('fly');
  const unitText = unit.startsWith('°') ? unit : ` ${unit}`.trimEnd();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value === null ? t('strip.noValue') : value + unitText}`}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="max-w-32 font-semibold text-xs text-on-panel-secondary">
        {label}
      </Text>
      <Text
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={mergeClassNames(
          'font-bold',
          isLarge ? 'text-3xl' : 'text-2xl',
          VALUE_CLASS_NAMES[value === null ? 'stale' : tone],
        )}>
        {value ?? '–––'}
        {value !== null && (
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="font-medium text-xs text-on-panel-secondary">
            {unitText}
          </Text>
        )}
      </Text>
    </View>
  );
}
