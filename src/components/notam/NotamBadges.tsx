import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {hasEstimatedEndPassed} from '@/domain/notam/category';
import type {ListedNotam} from '@/domain/notam/notamList';
import {getScheduleStatus} from '@/domain/notam/schedule';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';
import type {Tone} from '@/theme/tones';

import {describeLevels, describeRelation} from './describeNotam';

export function NotamBadges({item}: {item: ListedNotam}): ReactElement | null {
  const {t} = useTranslation('notam');
  const formatters = useFormatters();
  const nowMs = useNow();
  const {notam, relation, isDuringFlight} = item;
  const status = getScheduleStatus(notam, nowMs);
  const hasSchedule = notam.periods !== null && item.category === 'ACTIVE';

  const candidates: [label: string | false | null, tone: Tone][] = [
    [isDuringFlight && t('duringFlight'), 'danger'],
    [hasSchedule && status.kind === 'IN_EFFECT' && t('inEffect'), 'caution'],
    [
      status.kind === 'NEXT' &&
        t(hasSchedule ? 'next' : 'starts', {
          time: formatters.formatUtcDateTime(status.fromMs, nowMs),
        }),
      'brand',
    ],
    [status.kind === 'FINISHED' && t('finished'), 'neutral'],
    [hasEstimatedEndPassed(notam, nowMs) && t('estimatePassed'), 'caution'],
    [describeRelation(relation, t, formatters), 'neutral'],
    [describeLevels(notam, formatters), 'neutral'],
  ];
  const badges = candidates.flatMap(([label, tone], index) =>
    label ? <Badge key={index} label={label} tone={tone} /> : [],
  );
  return badges.length === 0 ? null : (
    <View className="flex-row flex-wrap gap-1.5">{badges}</View>
  );
}
