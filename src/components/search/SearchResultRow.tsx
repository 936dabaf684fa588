import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {SearchItem} from '@/domain/search/searchItem';
import type {SearchHit} from '@/domain/search/searchItems';
import {useFormatters} from '@/hooks/useFormatters';

import {SearchItemSymbol} from './SearchItemSymbol';

function useItemDetails(item: SearchItem): string {
  const {t} = useTranslation('search');
  const {formatLimits} = useFormatters();
  return match(item)
    .with({kind: 'aerodrome'}, ({aerodrome}) => [
      t(`aerodromeKind.${aerodrome.kind}`),
      aerodrome.country === 'PL' ? null : aerodrome.country,
    ])
    .with({kind: 'navPoint'}, ({navPoint, parentAerodromes}) => [
      navPoint.navaidType ?? t(`pointKind.${navPoint.kind}`),
      navPoint.frequency,
      parentAerodromes.map(({icao, name}) => icao ?? name).join(', '),
    ])
    .with({kind: 'zone'}, ({zone}) => [
      zone.type === 'OTHER'
        ? (zone.sourceTypeName ?? t('otherZone'))
        : zone.type,
      formatLimits(zone),
    ])
    .exhaustive()
    .filter(Boolean)
    .join(' · ');
}

interface SearchResultRowProps {
  hit: SearchHit;
  onPress: () => void;
}

export function SearchResultRow({
  hit: {item, distanceNm},
  onPress,
}: SearchResultRowProps): ReactElement {
  const {formatDistance} = useFormatters();
  const details = useItemDetails(item);
  const name = item.kind === 'zone' ? item.aerodrome?.name : item.point.name;
  return (
    <Touchable
      className="min-h-14 flex-row items-center gap-3 py-2"
      onPress={() => onPress()}>
      <View className="h-10 w-10 items-center justify-center rounded-control bg-neutral-tint">
        <SearchItemSymbol item={item} />
      </View>
      <View className="flex-1">
        <Text numberOfLines={2} className="font-semibold">
          {item.label}
          {name ? <Text className="text-secondary"> {name}</Text> : null}
        </Text>
        <Text numberOfLines={1} className="text-sm text-secondary">
          {details}
        </Text>
      </View>
      {distanceNm !== null && (
        <Text isTabular className="text-sm text-secondary">
          {formatDistance(distanceNm, distanceNm < 10 ? 1 : 0)}
        </Text>
      )}
    </Touchable>
  );
}
