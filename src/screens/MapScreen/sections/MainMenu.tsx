import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Fuel from 'lucide-react-native/icons/fuel';
import Menu from 'lucide-react-native/icons/menu';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CountBadge} from '@/components/CountBadge';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useBriefingChanges} from '@/hooks/useBriefingChanges';
import {useNotamAreaGap} from '@/hooks/useNotamAreaGap';
import {useUnreadNotamCount} from '@/hooks/useUnreadNotamCount';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useThemeColors} from '@/theme';

const ITEMS = [
  {screen: 'Briefing', Icon: ClipboardCheck},
  {screen: 'Weather', Icon: CloudSun},
  {screen: 'Notam', Icon: TriangleAlert},
  {screen: 'Fuel', Icon: Fuel},
  {screen: 'More', Icon: Menu},
] as const;

/** A bar under the map, or a rail beside it. */
export function MainMenu({isRail}: {isRail: boolean}): ReactElement {
  const {t} = useTranslation(['map', 'briefing']);
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const unreadNotamCount = useUnreadNotamCount();
  const hasNotamGap = useNotamAreaGap() !== null;
  const changeCount = useBriefingChanges().changes.length;
  const badges: Partial<Record<string, {count: number | null; label: string}>> =
    {
      Briefing: {
        count: changeCount,
        label: t('changes.menuLabel', {ns: 'briefing', count: changeCount}),
      },
      Notam:
        hasNotamGap && unreadNotamCount === 0
          ? {count: null, label: t('menu.notChecked', {label: t('menu.Notam')})}
          : {
              count: unreadNotamCount,
              label: t('menu.unread', {
                label: t('menu.Notam'),
                number: unreadNotamCount,
              }),
            },
    };

  return (
    <View
      role="navigation"
      className={
        isRail
          ? 'justify-center border-r border-border bg-surface'
          : 'flex-row border-t border-border bg-surface'
      }
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingTop: isRail ? insets.top : 0,
      }}>
      {ITEMS.map(({screen, Icon}) => {
        const label = t(`menu.${screen}`);
        const badge = badges[screen];
        return (
          <Touchable
            key={screen}
            aria-label={badge && badge.count !== 0 ? badge.label : label}
            className={
              isRail
                ? 'max-h-20 w-20 flex-1 items-center justify-center gap-0.5'
                : 'min-h-14 flex-1 items-center justify-center gap-0.5 pt-1'
            }
            onPress={() => navigation.navigate(screen)}>
            <View>
              <Icon size={23} strokeWidth={1.8} color={colors.foreground} />
              {badge && (
                <CountBadge
                  count={badge.count}
                  className="absolute -top-1.5 left-3.5"
                />
              )}
            </View>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="font-medium text-xs">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
