import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BadgeRow} from '@/components/airspace/BadgeRow';
import {CrossingRow} from '@/components/airspace/CrossingRow';
import {useAnalysisBadges} from '@/components/airspace/useAnalysisBadges';
import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import {getLegTitle} from '@/domain/route/legs';
import {
  type Crossing,
  getCrossingKey,
  groupCrossings,
  type LegAnalysis,
} from '@/domain/routeAnalysis';
import {useFormatters} from '@/hooks/useFormatters';
import {useShowOnMap} from '@/hooks/useShowOnMap';

import {Disclosure} from './Disclosure';

export function LegCard({analysis}: {analysis: LegAnalysis}): ReactElement {
  const {t} = useTranslation('airspace');
  const {formatAltitude, formatDistance, formatUtcRange} = useFormatters();
  const {getLegNoteBadges} = useAnalysisBadges();
  const showOnMap = useShowOnMap();
  const {leg, msaFt, leavesFir, fisCrossings} = analysis;
  const {relevant, collapsed} = groupCrossings(analysis.crossings);
  const title = getLegTitle(leg);
  const figures = [
    formatDistance(leg.distanceNm),
    formatUtcRange(leg.startMs, leg.endMs),
    msaFt !== null && t('leg.msa', {msa: formatAltitude(msaFt)}),
  ];
  const fisFrequencies = new Set(
    fisCrossings.flatMap(({zone}) =>
      zone.frequencies.map(({label, mhz}) => `${label} ${mhz}`),
    ),
  );

  const renderCrossing = (crossing: Crossing): ReactElement => (
    <View key={getCrossingKey(crossing)} className="border-t border-border">
      <CrossingRow
        crossing={crossing}
        leg={leg}
        onPress={() => showOnMap({kind: 'zone', zoneId: crossing.zone.id})}
      />
    </View>
  );

  return (
    <Card role="group" aria-label={title} className="py-0">
      <View className="gap-2 py-3.5">
        <View>
          <View className="flex-row items-center gap-3">
            <Text role="heading" className="flex-1 font-bold text-lg">
              {title}
            </Text>
            <Text isTabular className="font-bold text-route">
              {formatAltitude(leg.altitudeFt)}
            </Text>
          </View>
          <Text isTabular className="text-sm text-secondary">
            {figures.filter(Boolean).join(' · ')}
          </Text>
          {fisFrequencies.size > 0 && (
            <Text className="text-sm text-secondary">
              {[...fisFrequencies].join(' · ')}
            </Text>
          )}
        </View>
        <BadgeRow badges={getLegNoteBadges(analysis)} />
      </View>
      {relevant.map(renderCrossing)}
      {relevant.length === 0 && !leavesFir && (
        <Text className="border-t border-border py-3.5 text-sm text-secondary">
          {t('route.noZones')}
        </Text>
      )}
      {collapsed.length > 0 && (
        <View className="border-t border-border">
          <Disclosure
            label={t('route.showCollapsed', {count: collapsed.length})}>
            {collapsed.map(renderCrossing)}
          </Disclosure>
        </View>
      )}
    </Card>
  );
}
