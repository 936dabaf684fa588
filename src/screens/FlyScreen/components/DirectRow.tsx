import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import {useSetAtom} from 'jotai';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {flyDirectAtom} from '@/atoms/flightTracking';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {getMagneticBearingDeg} from '@/domain/flightTracking';
import {getDistanceNm, type Position} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';
import {useThemeColors} from '@/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

interface Props {
  point: RoutePoint;
  /** Of the aircraft. Without it there is no bearing, and no direct-to. */
  position: Position | null;
  isNext?: boolean;
  onDirect: () => void;
  /** Under the bearing and the distance. */
  children?: ReactNode;
}

/** A point with its bearing and distance, and the button that flies direct to it. */
export function DirectRow({
  point,
  position,
  isNext = false,
  onDirect,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('fly');
  const {formatCourse, formatDistance} = useFormatters();
  const colors = useThemeColors();
  const nowMs = useNow();
  const flyDirect = useSetAtom(flyDirectAtom);
  return (
    <View
      role="listitem"
      className="flex-row items-center gap-3 border-t border-border py-2.5">
      <View className="flex-1">
        <Text
          numberOfLines={1}
          className={mergeClassNames(
            'font-bold text-xl',
            isNext && 'text-route',
          )}>
          {point.label}
          <Text className="text-secondary">
            {' '}
            {isNext ? t('route.isNext') : point.name}
          </Text>
        </Text>
        {position && (
          <Text isTabular className="font-semibold text-xl">
            {formatCourse(getMagneticBearingDeg(position, point, nowMs))} ·{' '}
            {formatDistance(getDistanceNm(position, point))}
          </Text>
        )}
        {children}
      </View>
      <Touchable
        aria-label={t('route.directTo', {point: point.label})}
        disabled={position === null}
        className="min-h-14 flex-row items-center gap-1.5 rounded-control bg-brand-tint px-3.5"
        onPress={() => {
          flyDirect(point, t('directOrigin'));
          onDirect();
        }}>
        <ArrowRightToLine size={20} color={colors.brand} />
        <Text className="font-semibold text-lg text-brand">
          {t('route.direct')}
        </Text>
      </Touchable>
    </View>
  );
}
