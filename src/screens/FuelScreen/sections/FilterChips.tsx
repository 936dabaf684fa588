import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import type {FuelFilter, FuelStation} from '@/domain/fuel/stations';
import type {FuelSource} from '@/generated';
import {zFuelSource, zFuelType} from '@/generated/zod.gen';

interface FilterChipsProps {
  /** Unfiltered; they supply the suppliers' names. */
  stations: FuelStation[];
  filter: FuelFilter;
  onChange: (filter: FuelFilter) => void;
}

export function FilterChips({
  stations,
  filter,
  onChange,
}: FilterChipsProps): ReactElement {
  const {t} = useTranslation('fuel');

  function getSourceName(source: FuelSource): string {
    return (
      stations.find(({fuelPoint}) => fuelPoint.source === source)?.fuelPoint
        .supplierName ?? t(`sources.${source}`)
    );
  }

  return (
    <View className="py-1">
      <ChipRow>
        {[null, ...zFuelType.options].map(fuel => (
          <Chip
            key={fuel}
            label={fuel === null ? t('allFuels') : t(`types.${fuel}`)}
            isSelected={filter.fuel === fuel}
            onPress={() => onChange({...filter, fuel})}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {[null, ...zFuelSource.options].map(source => (
          <Chip
            key={source}
            label={source === null ? t('allSources') : getSourceName(source)}
            isSelected={filter.source === source}
            onPress={() => onChange({...filter, source})}
          />
        ))}
      </ChipRow>
    </View>
  );
}
