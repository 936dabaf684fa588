import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AsOfLabel} from '@/components/AsOfLabel';
import {NotamListView} from '@/components/notam/NotamListView';
import {ScreenLayout} from '@/components/ScreenLayout';
import {TabBar} from '@/components/TabBar';
import {NOTAM_CATEGORIES, type NotamCategory} from '@/domain/notam/category';
import {getFilterKey, type NotamFilter} from '@/domain/notam/selection';
import {useDefaultNotamFilter} from '@/hooks/useDefaultNotamFilter';
import {useNotamList} from '@/hooks/useNotamList';

import {AerodromeFilter} from './components/AerodromeFilter';
import {NotamCardList} from './components/NotamCardList';
import {RouteFilterChips} from './components/RouteFilterChips';
import {useNotamReading} from './hooks/useNotamReading';

export default function NotamScreen(): ReactElement {
  const {t} = useTranslation('notam');
  const [category, setCategory] = useState<NotamCategory>('ACTIVE');
  const [routeFilter, setRouteFilter] = useState<NotamFilter | null>(null);
  const defaultFilter = useDefaultNotamFilter();
  const hasRoute = defaultFilter.kind === 'ROUTE';
  const filter = (hasRoute && routeFilter) || defaultFilter;

  const list = useNotamList(filter);
  const tabItems = useMemo(
    () => list.items.filter(item => item.category === category),
    [list.items, category],
  );
  const {countUnread, isNew, previousReadMs} = useNotamReading(
    list,
    category,
    tabItems,
  );
  const tabs = NOTAM_CATEGORIES.map(value => ({
    value,
    label: t(`category.${value}`),
    badgeCount: countUnread(value),
  }));

  return (
    <ScreenLayout
      title={t('title')}
      headerRight={<AsOfLabel asOfMs={list.resource.asOfMs} />}
      subheader={
        <TabBar tabs={tabs} value={category} onChange={setCategory} />
      }>
      {hasRoute ? (
        <RouteFilterChips filter={filter} onChange={setRouteFilter} />
      ) : (
        <AerodromeFilter filter={filter} />
      )}
      <NotamListView
        list={{...list, items: tabItems}}
        emptyMessageKey="empty.message">
        <NotamCardList
          key={`${category} ${getFilterKey(filter)}`}
          items={tabItems}
          isNew={isNew}
          previousReadMs={previousReadMs}
        />
      </NotamListView>
    </ScreenLayout>
  );
}
