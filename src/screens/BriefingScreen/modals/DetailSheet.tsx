import type {ReactElement} from 'react';

import {BadgeRow} from '@/components/airspace/BadgeRow';
import {DataFooter} from '@/components/DataFooter';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {getLegTitle} from '@/domain/route/legs';
import {BottomSheet} from '@/modals/BottomSheet';

import type {Briefing} from '../hooks/useBriefing';
import {
  type BriefingLocale,
  useBriefingLocale,
} from '../hooks/useBriefingLocale';

export type SheetTopic = 'terrain' | 'daylight' | 'frequencies';

interface DetailRow {
  title: string;
  subtitle: string;
  trailing: ReactElement;
}

interface DetailSheetProps {
  topic: SheetTopic;
  briefing: Briefing;
  onClose: () => void;
}

function renderValue(value: string): ReactElement {
  return (
    <Text isTabular selectable className="font-bold text-lg">
      {value}
    </Text>
  );
}

function listTerrainRows(
  {analysis}: Briefing,
  {t, formatters, badges}: BriefingLocale,
): DetailRow[] {
  return analysis.legs.map(legAnalysis => {
    const {leg, msaFt} = legAnalysis;
    const badge = badges.getTerrainBadge({...analysis, legs: [legAnalysis]});
    return {
      title: `${leg.index + 1}. ${getLegTitle(leg)}`,
      subtitle: `${formatters.formatAltitude(leg.altitudeFt)} · ${msaFt === null ? t('terrain.noMsa') : `MSA ${formatters.formatAltitude(msaFt)}`}`,
      trailing: (
        <BadgeRow
          badges={[
            {
              label: t(`terrain.clearance.${legAnalysis.clearance}`),
              tone: badge?.tone ?? 'success',
            },
          ]}
        />
      ),
    };
  });
}

function listDaylightRows(
  {daylight, flight, analysis}: Briefing,
  {t, formatters}: BriefingLocale,
): DetailRow[] {
  const {points} = flight.route;
  const departure = points[0].label;
  const destination = points[points.length - 1].label;
  return (
    [
      ['sunrise', departure, daylight?.departure.sunriseMs],
      ['takeOff', departure, analysis.window.fromMs],
      ['arrival', destination, analysis.window.toMs],
      ['sunset', destination, daylight?.destination.sunsetMs],
    ] as const
  )
    .flatMap(([event, label, timeMs]) =>
      timeMs === undefined ? [] : {event, label, timeMs},
    )
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({event, label, timeMs}) => ({
      title: t(`daylight.event.${event}`),
      subtitle: `${label} · ${formatters.formatUtcTime(timeMs)}`,
      trailing: renderValue(formatters.formatLocalTime(timeMs)),
    }));
}

function listFrequencyRows(
  {frequencies}: Briefing,
  {t, formatters}: BriefingLocale,
): DetailRow[] {
  return frequencies.map(({owner, label, mhz, distanceNm}) => ({
    title: owner,
    subtitle: `${label} · ${Math.round(distanceNm) === 0 ? t('frequencies.atTakeOff') : t('frequencies.after', {distance: formatters.formatDistance(distanceNm, 0)})}`,
    trailing: renderValue(mhz),
  }));
}

const ROW_LISTERS = {
  terrain: listTerrainRows,
  daylight: listDaylightRows,
  frequencies: listFrequencyRows,
};

/** The detail of a summary row that has no screen of its own. */
export function DetailSheet({
  topic,
  briefing,
  onClose,
}: DetailSheetProps): ReactElement {
  const locale = useBriefingLocale();
  const {t} = locale;

  return (
    <BottomSheet
      isVisible
      title={t(`${topic}.title`)}
      subtitle={t(`${topic}.note`)}
      onClose={onClose}>
      {ROW_LISTERS[topic](briefing, locale).map((row, index) => (
        <ListRow key={index} className="border-b border-border" {...row} />
      ))}
      <DataFooter />
    </BottomSheet>
  );
}
