import {FlashList} from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {DataFooter} from '@/components/DataFooter';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SearchField} from '@/components/SearchField';
import {StateMessage} from '@/components/StateMessage';
import {Text} from '@/components/Text';
import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import {parseCoordinates} from '@/domain/coordinates/parseCoordinates';
import type {SearchCategory} from '@/domain/search/searchItem';
import {useShowOnMap} from '@/hooks/useShowOnMap';

import {CategoryChips} from './components/CategoryChips';
import {MissingDataNotice} from './components/MissingDataNotice';
import {ResultItem} from './components/ResultItem';
import {useSearchResults} from './hooks/useSearchResults';

export default function SearchScreen(): ReactElement {
  const {t} = useTranslation('search');
  const showOnMap = useShowOnMap();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<SearchCategory | null>(null);
  const {hasQuery, hits, selectItem, clearRecent} = useSearchResults(
    text,
    category,
  );
  const coordinates = parseCoordinates(text);

  function renderResults(): ReactElement {
    if (coordinates.ok) {
      const {position} = coordinates;
      const label = formatCoordinates(position);
      return (
        <ListRow
          className="px-4"
          title={label}
          subtitle={t('coordinates')}
          leading={<IconTile icon={MapPin} size={40} />}
          onPress={() => showOnMap({kind: 'point', position, label})}
        />
      );
    }
    if (hits.length === 0) {
      return hasQuery ? (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title={t('noResultsTitle')}
          message={t('noResultsMessage')}
          action={
            category
              ? {label: t('searchAllTypes'), onPress: () => setCategory(null)}
              : undefined
          }
        />
      ) : (
        <StateMessage
          icon={Search}
          title={t('startTitle')}
          message={t('startMessage')}
        />
      );
    }
    return (
      <FlashList
        // A new list for each query starts at the top.
        key={`${category}:${text}`}
        data={hits}
        keyExtractor={hit => hit.item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{paddingHorizontal: 16}}
        ListHeaderComponent={
          <View className="min-h-11 flex-row items-center justify-between">
            <Text
              role="heading"
              className="font-semibold text-sm text-secondary">
              {hasQuery ? t('resultCount', {count: hits.length}) : t('recent')}
            </Text>
            {!hasQuery && (
              <Button
                className="-mr-3"
                size="small"
                variant="plain"
                label={t('clearRecent')}
                onPress={clearRecent}
              />
            )}
          </View>
        }
        ListFooterComponent={<DataFooter />}
        renderItem={({item: hit}) => (
          <ResultItem hit={hit} onPress={() => selectItem(hit.item)} />
        )}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('title')}
      background="surface"
      subheader={
        <View className="gap-1 border-b border-border py-1">
          <SearchField
            className="px-4"
            label={t('label')}
            autoFocus
            value={text}
            onChangeText={setText}
          />
          <CategoryChips value={category} onChange={setCategory} />
        </View>
      }>
      <MissingDataNotice />
      {renderResults()}
    </ScreenLayout>
  );
}
