import {type ReactElement, useMemo, useState} from 'react';
import {FlatList, View} from 'react-native';

import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import {listConflicts} from '@/domain/briefing/terminalCrossings';
import {
  buildTimeStrip,
  findFreeSlot,
  type TimeSlot,
} from '@/domain/briefing/timeStrip';
import type {AnalysisInput} from '@/domain/routeAnalysis';
import {useRouteEditor} from '@/hooks/useRouteEditor';

import {SLOT_WIDTH, SlotButton} from '../components/SlotButton';
import type {Briefing} from '../hooks/useBriefing';
import {useBriefingLocale} from '../hooks/useBriefingLocale';
import {describePlansGap} from '../text/describeRouteCheck';

const MAX_HINT_COUNT = 3;
const INITIAL_SLOT_COUNT = 12;
/** Visible before the selected slot when the screen opens. */
const LEADING_SLOT_COUNT = 2;

interface TimeStripProps {
  input: AnalysisInput;
  briefing: Briefing;
}

function getSymbol({conflictZoneIds, cautionZoneIds, gaps}: TimeSlot): string {
  if (conflictZoneIds.size > 0) {
    return String(conflictZoneIds.size);
  }
  if (gaps.length > 0) {
    return '?';
  }
  return cautionZoneIds.size > 0 ? '!' : '0';
}

export function TimeStrip({input, briefing}: TimeStripProps): ReactElement {
  const locale = useBriefingLocale();
  const {t, formatters, badges} = locale;
  const {applyEdit} = useRouteEditor();
  const {analysis, flight, nowMs} = briefing;
  const takeOffMs = flight.takeOff.timeMs;
  const slots = useMemo(() => buildTimeStrip(input, nowMs), [input, nowMs]);
  const plansGap = describePlansGap(briefing, locale);
  const selectedIndex = slots.findIndex(slot => slot.takeOffMs === takeOffMs);
  const [initialIndex] = useState(
    Math.max(0, selectedIndex - LEADING_SLOT_COUNT),
  );
  const formatDay = (timeMs: number): string =>
    formatters.formatLocalDay(timeMs, nowMs);

  const hints = [...new Set(listConflicts(analysis.legs).map(({zone}) => zone))]
    .flatMap(zone => {
      const freeMs = findFreeSlot(slots, zone.id, takeOffMs)?.takeOffMs;
      if (freeMs === undefined) {
        return [];
      }
      const time = formatters.formatLocalTime(freeMs);
      const day = formatDay(freeMs);
      return t('strip.freeFrom', {
        zone: zone.name,
        time: day === formatDay(nowMs) ? time : `${time} (${day})`,
      });
    })
    .slice(0, MAX_HINT_COUNT);

  function renderSlot({
    item: slot,
    index,
  }: {
    item: TimeSlot;
    index: number;
  }): ReactElement {
    const isNow = slot.takeOffMs === nowMs;
    const day = formatDay(slot.takeOffMs);
    return (
      <SlotButton
        day={day}
        showsDay={index === 0 || day !== formatDay(slots[index - 1].takeOffMs)}
        time={
          isNow
            ? t('header.now')
            : formatters.formatLocalTimeValue(slot.takeOffMs)
        }
        symbol={getSymbol(slot)}
        result={badges.getAirspaceBadge(slot)}
        isSelected={index === selectedIndex}
        onPress={() =>
          applyEdit({
            type: 'setTakeOff',
            takeOffMs: isNow ? null : slot.takeOffMs,
          })
        }
      />
    );
  }

  return (
    <Card className="gap-2 px-0">
      <View className="px-4">
        <Text role="heading" className="font-semibold">
          {t('strip.title')}
        </Text>
        <Text className="text-sm text-secondary">
          {t(slots.length > 0 ? 'strip.legend' : 'strip.notChecked')}
        </Text>
        {slots.length > 0 && plansGap !== null && (
          <Text className="text-sm text-caution">{plansGap}</Text>
        )}
      </View>
      {slots.length > 0 && (
        <FlatList
          horizontal
          role="radiogroup"
          aria-label={t('strip.title')}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="px-4"
          data={slots}
          keyExtractor={slot => String(slot.takeOffMs)}
          renderItem={renderSlot}
          initialNumToRender={INITIAL_SLOT_COUNT}
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({
            index,
            length: SLOT_WIDTH,
            offset: index * SLOT_WIDTH,
          })}
        />
      )}
      {hints.length > 0 && (
        <Text className="px-4 pt-1 font-medium text-sm">
          {hints.join('\n')}
        </Text>
      )}
    </Card>
  );
}
