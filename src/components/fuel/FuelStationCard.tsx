import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FuelPoint} from '@/generated';

import {Badge} from '../Badge';
import {Card} from '../Card';
import {Text} from '../Text';
import {FuelPriceRow} from './FuelPriceRow';

interface FuelStationCardProps {
  fuelPoint: FuelPoint;
  /** Names the aerodrome, where the screen does not. */
  header?: ReactNode;
  className?: string;
}

export function FuelStationCard({
  fuelPoint,
  header,
  className,
}: FuelStationCardProps): ReactElement {
  const {t} = useTranslation('fuel');
  const {source, supplierName, fuels, prices, note, status} = fuelPoint;
  const unpricedFuels = fuels.filter(
    fuel => !prices.some(price => price.fuel === fuel),
  );

  return (
    <Card className={className}>
      {header}
      <View className="gap-2.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text
            className={header ? 'text-sm text-secondary' : 'font-bold text-lg'}>
            {supplierName ?? t(`sources.${source}`)}
          </Text>
          {status === 'PENDING' && (
            <Badge tone="caution" label={t('pending')} />
          )}
        </View>
        {prices.map(price => (
          <FuelPriceRow key={price.fuel} price={price} />
        ))}
        {unpricedFuels.length > 0 && (
          <View className="flex-row flex-wrap items-center gap-1.5">
            {unpricedFuels.map(fuel => (
              <Badge key={fuel} tone="brand" label={t(`types.${fuel}`)} />
            ))}
            <Text className="ml-auto text-sm text-secondary">
              {t('noPrice')}
            </Text>
          </View>
        )}
        {note !== null && <Text className="text-sm">{note}</Text>}
        {status === 'PENDING' && (
          <Text className="text-sm text-secondary">{t('pendingHint')}</Text>
        )}
      </View>
    </Card>
  );
}
