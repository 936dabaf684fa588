import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import {Notice} from '@/components/Notice';
import {splitFirWide} from '@/domain/notam/notamList';
import type {Aerodrome} from '@/generated';
import {useNotamList} from '@/hooks/useNotamList';

import {FirWideToggle} from './FirWideToggle';
import {NotamCard} from './NotamCard';
import {NotamListView} from './NotamListView';

/** Has its own margins, states and footer. The caller provides the scrolling. */
export function AerodromeNotamPanel({
  aerodrome,
}: {
  aerodrome: Aerodrome;
}): ReactElement {
  const {t} = useTranslation('notam');
  const list = useNotamList(
    useMemo(() => ({kind: 'AERODROME', aerodrome}), [aerodrome]),
  );
  const [isFirWideExpanded, setIsFirWideExpanded] = useState(false);
  const {localItems, firWideItems} = splitFirWide(list.items);

  return (
    <>
      {aerodrome.icao === null && (
        <Notice tone="brand" className="mx-4 mt-3" message={t('noIcaoCode')} />
      )}
      <NotamListView list={list} emptyMessageKey="empty.aerodromeMessage">
        <View className="gap-3 p-4">
          {localItems.map(item => (
            <NotamCard key={item.notam.id} item={item} />
          ))}
          {firWideItems.length > 0 && (
            <FirWideToggle
              itemCount={firWideItems.length}
              isExpanded={isFirWideExpanded}
              onPress={() => setIsFirWideExpanded(!isFirWideExpanded)}
            />
          )}
          {isFirWideExpanded &&
            firWideItems.map(item => (
              <NotamCard key={item.notam.id} item={item} />
            ))}
          <DataFooter />
        </View>
      </NotamListView>
    </>
  );
}
