import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isPriceStale} from '@/domain/fuel/priceAge';
import type {FuelPrice} from '@/generated';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {Badge} from '../Badge';
import {Text} from '../Text';

export function FuelPriceRow({price}: {price: FuelPrice}): ReactElement {
  const {t} = useTranslation('fuel');
  const {formatNumber, formatUtcDateTime} = useFormatters();
  const nowMs = useNow();
  const {fuel, pricePln, quantityL, priceUpdatedAt} = price;
  const isStale = isPriceStale(price, nowMs);
  const updatedText = t('updated', {
    time: formatUtcDateTime(Date.parse(priceUpdatedAt), nowMs),
  });
  const quantityText =
    quantityL === null
      ? t('quantityUnknown')
      : t('quantity', {quantity: formatNumber(quantityL)});

  return (
    <View className="gap-0.5 border-t border-border pt-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <Text className="font-semibold">{t(`types.${fuel}`)}</Text>
          {quantityL === 0 && (
            <Badge tone="danger" label={t('quantityEmpty')} />
          )}
          {isStale && <Badge tone="caution" label={t('stale')} />}
        </View>
        <Text
          isTabular
          className={
            pricePln === null || isStale
              ? 'text-secondary'
              : 'font-bold text-lg'
          }>
          {pricePln === null
            ? t('noPrice')
            : t('pricePerLiter', {price: formatNumber(pricePln, 2)})}
        </Text>
      </View>
      <Text className="text-sm text-secondary">{`${quantityText} · ${updatedText}`}</Text>
    </View>
  );
}
