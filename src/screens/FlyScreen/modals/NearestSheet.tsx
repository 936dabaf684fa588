import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAerodromes} from '@/api/useAerodromes';
import {DataFooter} from '@/components/DataFooter';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {findNearestAerodromes} from '@/domain/flightTracking';
import {createAerodromePoint} from '@/domain/route/routePoint';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {BottomSheet} from '@/modals/BottomSheet';

import {DirectRow} from '../components/DirectRow';
import {type FlySheetProps, NON_MODAL_SHEET_PROPS} from '../flySheet';

const MAX_FREQUENCY_COUNT = 2;

export function NearestSheet({aircraft, onClose}: FlySheetProps): ReactElement {
  const {t} = useTranslation('fly');
  const aerodromes = useAerodromes().data?.aerodromes ?? [];
  const isHelicopter = useActiveRoute().aircraft?.silhouette === 'helicopter';
  const position = aircraft?.position ?? null;
  const nearest = position
    ? findNearestAerodromes(aerodromes, position, isHelicopter)
    : [];
  return (
    <BottomSheet
      {...NON_MODAL_SHEET_PROPS}
      title={t('nearest.title')}
      onClose={onClose}>
      {nearest.length === 0 && (
        <Notice
          message={t(position ? 'nearest.noData' : 'nearest.noPosition')}
        />
      )}
      <View role="list">
        {nearest.map(aerodrome => (
          <DirectRow
            key={aerodrome.id}
            point={createAerodromePoint(aerodrome)}
            position={position}
            onDirect={onClose}>
            {aerodrome.frequencies
              .slice(0, MAX_FREQUENCY_COUNT)
              .map(({label, mhz}, index) => (
                <Text
                  key={index}
                  isTabular
                  numberOfLines={1}
                  className="font-semibold text-xl">
                  {mhz}
                  <Text className="text-secondary"> {label}</Text>
                </Text>
              ))}
            {aerodrome.frequencies.length === 0 && (
              <Text className="text-secondary">{t('nearest.noFrequency')}</Text>
            )}
          </DirectRow>
        ))}
      </View>
      <DataFooter className="pb-0" />
    </BottomSheet>
  );
}
