import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useHealth} from '@/api/useHealth';
import {Badge} from '@/components/Badge';
import {DataFooter} from '@/components/DataFooter';
import {Notice} from '@/components/Notice';
import {RowGroup} from '@/components/RowGroup';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {Text} from '@/components/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

import {getGroupStatus, SOURCE_GROUPS} from './sourceGroups';

export default function DataSourcesScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {formatAge} = useFormatters();
  const nowMs = useNow();
  const health = useHealth();

  return (
    <ScreenLayout title={t('dataSources.title')}>
      <ScrollContent>
        {health.failure !== null && (
          <Notice
            icon={CloudOff}
            message={t('dataSources.unreachable')}
            action={{label: t('common:retry'), onPress: health.refetch}}
          />
        )}
        <Text className="px-1 text-sm text-secondary">
          {t('dataSources.intro')}
        </Text>
        <RowGroup>
          {SOURCE_GROUPS.map(({key, sources}) => {
            const {asOfMs, isFailing} = getGroupStatus(
              sources,
              health.data?.sources ?? [],
            );
            return (
              <View key={key} className="items-start gap-1 py-3">
                <View className="flex-row items-start gap-2 self-stretch">
                  <Text className="flex-1 font-semibold">
                    {t(`dataSources.names.${key}`)}
                  </Text>
                  {asOfMs === null ? (
                    <Badge tone="caution" label={t('common:notChecked')} />
                  ) : (
                    <Badge
                      label={t('dataSources.age', {
                        age: formatAge(Math.max(0, nowMs - asOfMs)),
                      })}
                    />
                  )}
                </View>
                <Text className="text-sm text-secondary">
                  {t(`dataSources.credits.${key}`)}
                </Text>
                {isFailing && (
                  <Badge tone="danger" label={t('dataSources.failing')} />
                )}
              </View>
            );
          })}
        </RowGroup>
        <Text className="px-1 text-sm text-secondary">
          {t('dataSources.baseMap')}
        </Text>
        <DataFooter />
      </ScrollContent>
    </ScreenLayout>
  );
}
