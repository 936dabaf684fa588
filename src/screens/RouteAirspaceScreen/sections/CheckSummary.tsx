import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useUsePlans} from '@/api/useUsePlans';
import {BadgeRow} from '@/components/airspace/BadgeRow';
import type {BadgeContent} from '@/components/airspace/tones';
import {useAnalysisBadges} from '@/components/airspace/useAnalysisBadges';
import {useZoneText} from '@/components/airspace/useZoneText';
import {AsOfLabel} from '@/components/AsOfLabel';
import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {getPlanDay} from '@/domain/airspace';
import {getRouteTitle} from '@/domain/route/route';
import type {RouteAnalysis} from '@/domain/routeAnalysis';
import {overlapsWindow} from '@/domain/time';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useAirspace} from '@/hooks/useAirspace';
import {useFormatters} from '@/hooks/useFormatters';
import {useNotamAreaGap} from '@/hooks/useNotamAreaGap';
import {useNow} from '@/hooks/useNow';

/** The result for the whole route, and the take-off time and plans that it rests on. */
export function CheckSummary({
  analysis,
}: {
  analysis: RouteAnalysis;
}): ReactElement {
  const {t} = useTranslation('airspace');
  const {t: translateNotam} = useTranslation('notam');
  const {formatLocalDay, formatLocalAndUtcTime} = useFormatters();
  const {formatPeriod} = useZoneText();
  const {getAirspaceBadge, getTerrainBadge} = useAnalysisBadges();
  const {route} = useActiveRoute();
  const {timeline} = useAirspace();
  const {asOfMs} = useUsePlans();
  const notamGap = useNotamAreaGap();
  const nowMs = useNow();
  const {window, gaps, unknownZoneIds, cautionZoneIds, unlocatedReservations} =
    analysis;

  const usedPlans = timeline
    .filter(segment => overlapsWindow(segment, window))
    .map(({plan}) => plan);
  const badges: (BadgeContent | null | false)[] = [
    getAirspaceBadge(analysis),
    unknownZoneIds.size > 0 && {
      label: t('summary.unknown', {count: unknownZoneIds.size}),
      tone: 'caution',
    },
    cautionZoneIds.size > 0 && {
      label: t('summary.cautions', {count: cautionZoneIds.size}),
      tone: 'caution',
    },
    unlocatedReservations.length > 0 && {
      label: t('route.unlocated', {count: unlocatedReservations.length}),
      tone: 'caution',
    },
    getTerrainBadge(analysis),
  ];

  return (
    <View className="gap-3">
      <Card className="gap-2.5">
        <View>
          <View className="flex-row items-center">
            <Text className="flex-1 font-bold text-lg">
              {getRouteTitle(route)}
            </Text>
            <AsOfLabel asOfMs={asOfMs} />
          </View>
          <Text className="text-sm text-secondary">
            {t('route.takeOff', {
              day: formatLocalDay(window.fromMs, nowMs),
              time: formatLocalAndUtcTime(window.fromMs),
            })}
          </Text>
          {usedPlans.length > 0 && (
            <Text className="text-sm text-secondary">
              {t('route.plans', {
                plans: usedPlans
                  .map(
                    plan =>
                      `${plan.isUpdate ? 'UUP' : 'AUP'} ${formatPeriod(plan)}`,
                  )
                  .join(', '),
              })}
            </Text>
          )}
        </View>
        <BadgeRow
          badges={badges.filter(badge => badge !== null && badge !== false)}
        />
      </Card>
      {gaps.includes('NO_PLAN') && (
        <Notice
          message={t(
            window.toMs > getPlanDay(nowMs).toMs
              ? 'route.planNotPublished'
              : 'route.noPlan',
          )}
        />
      )}
      {notamGap !== null && (
        <Notice
          message={`${t('route.noNotams')} ${translateNotam(`gap.${notamGap}`)}`}
        />
      )}
      {gaps.includes('WIDE_NOTAM_AREAS') && (
        <Notice message={t('route.wideNotamAreas')} />
      )}
      {gaps.includes('OUTDATED_PLAN') && (
        <Notice message={t('route.outdatedPlan')} />
      )}
      {gaps.includes('SUPERSEDED_PLAN') && (
        <Notice message={t('route.superseded')} />
      )}
    </View>
  );
}
