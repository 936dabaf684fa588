import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDocumentFiles} from '@/api/useDocumentFiles';
import {DataFooter} from '@/components/DataFooter';
import {SearchField} from '@/components/SearchField';
import {StateMessage} from '@/components/StateMessage';
import {Text} from '@/components/Text';
import type {AipVolume} from '@/generated';
import {useEffectiveDateText} from '@/hooks/useEffectiveDateText';

import {TreeRow} from '../components/TreeRow';
import {useVolumeRows} from '../hooks/useVolumeRows';

export function VolumeTree({volume}: {volume: AipVolume}): ReactElement {
  const {t} = useTranslation('aip');
  const getEffectiveDateText = useEffectiveDateText();
  const files = useDocumentFiles();
  const [searchText, setSearchText] = useState('');
  const {rows, expandedIds, toggleNode} = useVolumeRows(volume, searchText);

  return (
    <>
      <View className="gap-2 px-4 pb-1 pt-3">
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Text className="text-sm text-secondary">{`${getEffectiveDateText(volume.effectiveDate)} · ${volume.issue.split('_')[0]}`}</Text>
      </View>
      <FlashList
        data={rows}
        keyExtractor={row => row.node.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: row}) => (
          <TreeRow
            row={row}
            volume={volume}
            files={files}
            isExpanded={expandedIds.has(row.node.id)}
            onToggle={() => toggleNode(row.node.id)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            tone="neutral"
            title={t('noMatchTitle')}
            message={t('noMatchMessage')}
          />
        }
        ListFooterComponent={<DataFooter />}
      />
    </>
  );
}
