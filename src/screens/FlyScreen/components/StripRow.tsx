import type {ReactElement} from 'react';
import {View} from 'react-native';

import {StripField, type StripFieldProps} from './StripField';

interface Props {
  fields: StripFieldProps[];
  isStale: boolean;
  isLarge?: boolean;
}

export function StripRow({fields, isStale, isLarge}: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-1.5">
      {fields.map((field, index) => (
        <StripField
          key={index}
          {...field}
          tone={isStale ? 'stale' : field.tone}
          isLarge={isLarge}
        />
      ))}
    </View>
  );
}
