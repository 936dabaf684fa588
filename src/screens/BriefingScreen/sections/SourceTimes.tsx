import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RowGroup} from '@/components/RowGroup';
import {Text} from '@/components/Text';

import {type Briefing, SOURCE_NAMES} from '../hooks/useBriefing';
import {useBriefingLocale} from '../hooks/useBriefingLocale';

export function SourceTimes({
  briefing: {sources, nowMs},
}: {
  briefing: Briefing;
}): ReactElement {
  const {t, formatters} = useBriefingLocale();

  return (
    <RowGroup title={t('dataAsOf')}>
      {SOURCE_NAMES.map(name => {
        const {asOfMs} = sources[name];
        return (
          <View
            key={name}
            accessible
            className="flex-row justify-between gap-3 py-2">
            <Text className="shrink text-sm">{t(`source.${name}`)}</Text>
            <Text isTabular className="text-sm text-secondary">
              {asOfMs === null
                ? t('noData')
                : formatters.formatUtcDateTime(asOfMs, nowMs)}
            </Text>
          </View>
        );
      })}
    </RowGroup>
  );
}
