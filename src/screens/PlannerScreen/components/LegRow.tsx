import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LegBadges} from '@/components/airspace/LegBadges';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Leg} from '@/domain/route/legs';
import {useFormatters} from '@/hooks/useFormatters';

import {LegValue} from './LegValue';

/** From this distance on, the tenths are left out. */
const WHOLE_DISTANCE_NM = 99.95;

interface LegRowProps {
  leg: Leg;
  onAltitudePress: () => void;
}

export function LegRow({leg, onAltitudePress}: LegRowProps): ReactElement {
  const {t} = useTranslation('planner');
  const {
    formatCourse,
    formatDistanceValue,
    formatNumber,
    formatAltitude,
    distanceUnit,
  } = useFormatters();
  const altitude = formatAltitude(leg.altitudeFt);
  return (
    <View className="pb-1.5 pr-2">
      <View className="flex-row items-center gap-1">
        <LegValue value={formatCourse(leg.courseMagDeg)} />
        <LegValue
          value={formatDistanceValue(
            leg.distanceNm,
            leg.distanceNm < WHOLE_DISTANCE_NM ? 1 : 0,
          )}
          unit={distanceUnit}
        />
        <LegValue value={formatNumber(leg.timeMin)} unit="min" />
        <Touchable
          aria-label={t('altitude.legButton', {
            from: leg.from.label,
            to: leg.to.label,
            altitude,
          })}
          className="min-h-11 justify-center"
          onPress={() => onAltitudePress()}>
          <View className="min-w-[84px] items-center rounded-lg bg-brand-tint px-2 py-1.5">
            <Text isTabular className="font-semibold text-brand">
              {altitude}
            </Text>
          </View>
        </Touchable>
      </View>
      <LegBadges legIndex={leg.index} />
    </View>
  );
}
