import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AircraftSilhouette} from '@/components/AircraftSilhouette';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {SILHOUETTES, type Silhouette} from '@/domain/aircraft/aircraft';
import {useThemeColors} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

interface SilhouettePickerProps {
  value: Silhouette;
  onChange: (silhouette: Silhouette) => void;
}

export function SilhouettePicker({
  value,
  onChange,
}: SilhouettePickerProps): ReactElement {
  const {t} = useTranslation('aircraft');
  const colors = useThemeColors();
  return (
    <View className="gap-1.5">
      <Text className="font-medium text-sm text-secondary">
        {t('silhouette')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('silhouette')}
        className="-m-1 flex-row flex-wrap">
        {SILHOUETTES.map(silhouette => {
          const isSelected = silhouette === value;
          return (
            <Touchable
              key={silhouette}
              role="radio"
              aria-checked={isSelected}
              className="w-1/3 p-1"
              onPress={() => onChange(silhouette)}>
              <View
                className={mergeClassNames(
                  'items-center gap-1.5 rounded-control border px-1 py-3',
                  isSelected ? 'border-brand bg-brand-tint' : 'border-outline',
                )}>
                <AircraftSilhouette
                  silhouette={silhouette}
                  size={48}
                  color={isSelected ? colors.brand : colors.secondary}
                />
                <Text
                  numberOfLines={1}
                  className={mergeClassNames(
                    'font-medium text-sm',
                    isSelected && 'text-brand',
                  )}>
                  {t(`silhouettes.${silhouette}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
