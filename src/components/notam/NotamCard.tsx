import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {ShowAreaButton} from '@/components/ShowAreaButton';
import {Text} from '@/components/Text';
import {ValidityLine} from '@/components/ValidityLine';
import {getLocalizedNotam, type ListedNotam} from '@/domain/notam/notamList';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {describeValidity, getNotamTitle} from './describeNotam';
import {NotamBadges} from './NotamBadges';

export function NotamCard({
  item,
  isNew = false,
}: {
  item: ListedNotam;
  isNew?: boolean;
}): ReactElement {
  const {t} = useTranslation('notam');
  const formatters = useFormatters();
  const nowMs = useNow();
  const {notam} = item;
  const {id, text} = getLocalizedNotam(notam, formatters.language);

  return (
    <Card role="article" aria-label={id} className="gap-2">
      <View className="flex-row items-center gap-2">
        {isNew && (
          <View
            accessible
            role="img"
            aria-label={t('unread')}
            className="h-2 w-2 rounded-full bg-brand"
          />
        )}
        <Text role="heading" className="flex-1 font-semibold">
          {getNotamTitle(notam, t)}
        </Text>
        <View className="items-end">
          <Text className="text-xs text-secondary">{id}</Text>
          {/* The map and the route check name an area by its English number. */}
          {id !== notam.id && (
            <Text className="text-xs text-secondary">{notam.id}</Text>
          )}
        </View>
      </View>
      <NotamBadges item={item} />
      <Text selectable className="font-mono text-sm">
        {text}
      </Text>
      <ValidityLine text={describeValidity(notam, t, formatters, nowMs)} />
      {notam.geometry && notam.scope !== 'A' && (
        <ShowAreaButton geometry={notam.geometry} label={id} />
      )}
    </Card>
  );
}
