import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {SearchResultRow} from '@/components/search/SearchResultRow';
import type {SearchHit} from '@/domain/search/searchItems';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface ResultItemProps {
  hit: SearchHit;
  onPress: () => void;
}

/** An aerodrome also has a button that opens its card. */
export function ResultItem({hit, onPress}: ResultItemProps): ReactElement {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const {item} = hit;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <SearchResultRow hit={hit} onPress={onPress} />
      </View>
      {item.kind === 'aerodrome' && (
        <IconButton
          icon={Info}
          color="brand"
          label={t('openAerodrome', {label: item.label})}
          onPress={() =>
            navigation.navigate('Aerodrome', {aerodromeId: item.aerodrome.id})
          }
        />
      )}
    </View>
  );
}
