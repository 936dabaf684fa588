import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {getNotamTitle} from '@/components/notam/describeNotam';
import {Text} from '@/components/Text';
import type {BriefingChange} from '@/domain/briefing/changes';
import {getLocalizedNotam} from '@/domain/notam/notamList';
import {useNow} from '@/hooks/useNow';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useBriefingLocale} from '../hooks/useBriefingLocale';
import {useChangeReview} from '../hooks/useChangeReview';

const DETAIL_SCREENS = {
  ACTIVATION: 'RouteAirspace',
  NOTAM: 'Notam',
  TAF: 'Weather',
} as const;

/** `isFetching`: a dataset of the briefing is being refreshed. Renders nothing without a change. */
export function ChangeList({
  isFetching,
}: {
  isFetching: boolean;
}): ReactElement | null {
  const {t, translateNotam, formatters, zoneText} = useBriefingLocale();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const {changes, briefedMs, markAsRead} = useChangeReview(isFetching);

  function describeChange(change: BriefingChange): {
    name: string;
    detail: string;
  } {
    return match(change)
      .with({kind: 'ACTIVATION'}, ({zone, volume: {period, limits}}) => ({
        name: zone.name,
        detail: [
          period && zoneText.formatPeriod(period),
          formatters.formatLimits(limits),
        ]
          .filter(Boolean)
          .join(' · '),
      }))
      .with({kind: 'NOTAM'}, ({notam}) => ({
        name: getLocalizedNotam(notam, formatters.language).id,
        detail: getNotamTitle(notam, translateNotam),
      }))
      .with({kind: 'TAF'}, ({station}) => ({
        name: station.icao,
        detail: station.name,
      }))
      .exhaustive();
  }

  if (changes.length === 0 || briefedMs === null) {
    return null;
  }
  return (
    <Card>
      <View className="flex-row items-center gap-3 pb-3">
        <IconTile icon={BellRing} tone="danger" />
        <View className="flex-1">
          <Text role="heading" className="font-bold text-lg">
            {t('changes.title', {count: changes.length})}
          </Text>
          <Text className="text-sm text-secondary">
            {t('changes.since', {
              time: formatters.formatUtcDateTime(briefedMs, nowMs),
            })}
          </Text>
        </View>
      </View>
      {changes.map(change => {
        const {name, detail} = describeChange(change);
        return (
          <ListRow
            key={change.key}
            className="border-t border-border py-2.5"
            title={t(
              `changes.${change.isNew ? 'new' : 'changed'}.${change.kind}`,
              {name},
            )}
            subtitle={detail}
            onPress={() => navigation.navigate(DETAIL_SCREENS[change.kind])}
          />
        );
      })}
      <Button
        className="mt-1"
        size="small"
        variant="secondary"
        label={t('changes.markAsRead')}
        onPress={markAsRead}
      />
    </Card>
  );
}
