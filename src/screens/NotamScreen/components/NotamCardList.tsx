import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DataFooter} from '@/components/DataFooter';
import {FirWideToggle} from '@/components/notam/FirWideToggle';
import {NotamCard} from '@/components/notam/NotamCard';
import {Text} from '@/components/Text';
import {splitFirWide, type ListedNotam} from '@/domain/notam/notamList';
import type {Notam} from '@/generated';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

const FIR_WIDE_TOGGLE = 'firWideToggle';
type Row = ListedNotam | typeof FIR_WIDE_TOGGLE;

interface NotamCardListProps {
  items: ListedNotam[];
  isNew: (notam: Notam) => boolean;
  previousReadMs: number | undefined;
}

export function NotamCardList({
  items,
  isNew,
  previousReadMs,
}: NotamCardListProps): ReactElement {
  const {t} = useTranslation('notam');
  const {formatUtcDateTime} = useFormatters();
  const nowMs = useNow();
  const [isFirWideExpanded, setIsFirWideExpanded] = useState(false);
  const {localItems, firWideItems} = splitFirWide(items);
  // The group comes first, where a long list cannot hide it.
  const rows: Row[] =
    firWideItems.length === 0
      ? localItems
      : [
          FIR_WIDE_TOGGLE,
          ...(isFirWideExpanded ? firWideItems : []),
          ...localItems,
        ];

  function renderRow({item}: {item: Row}): ReactElement {
    return (
      <View className="px-4 pb-3">
        {item === FIR_WIDE_TOGGLE ? (
          <FirWideToggle
            itemCount={firWideItems.length}
            newCount={firWideItems.filter(({notam}) => isNew(notam)).length}
            isExpanded={isFirWideExpanded}
            onPress={() => setIsFirWideExpanded(!isFirWideExpanded)}
          />
        ) : (
          <NotamCard item={item} isNew={isNew(item.notam)} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (row === FIR_WIDE_TOGGLE ? row : row.notam.id)}
      getItemType={row => (row === FIR_WIDE_TOGGLE ? row : 'notam')}
      // New items are inserted at the top, and must not stay above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Text className="px-5 py-2 text-xs text-secondary">
          {previousReadMs === undefined
            ? t('neverRead')
            : t('lastRead', {time: formatUtcDateTime(previousReadMs, nowMs)})}
        </Text>
      }
      ListFooterComponent={<DataFooter />}
    />
  );
}
