import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {getRouteTitle} from '@/domain/route/route';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {FLOATING_SHADOW, useThemeColors} from '@/theme';

/** In a narrower window the totals need the icon's space. */
const MIN_WIDTH_WITH_ICON = 380;

export function PlanFlightButton(): ReactElement {
  const {t} = useTranslation('map');
  const colors = useThemeColors();
  const navigation = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const {formatTotals} = useFormatters();
  const {route, legs, totals} = useActiveRoute();
  const hasLegs = legs.length > 0;
  const caption = hasLegs ? getRouteTitle(route) : route.points.at(0)?.label;
  const text = hasLegs ? formatTotals(totals) : t('planFlight');

  return (
    <Touchable
      aria-label={[t('planFlight'), caption, hasLegs && text]
        .filter(Boolean)
        .join(', ')}
      className="min-h-11 max-w-[280px] flex-1 flex-row items-center gap-2 rounded-full bg-brand px-3.5"
      style={FLOATING_SHADOW}
      onPress={() => navigation.navigate('Planner')}>
      {width / fontScale >= MIN_WIDTH_WITH_ICON && (
        <RouteIcon size={20} color={colors.onBrand} />
      )}
      <View className="flex-1">
        {caption !== undefined && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            className="font-medium text-xs leading-[14px] text-on-brand">
            {caption}
          </Text>
        )}
        <Text
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          className="font-semibold text-on-brand">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
