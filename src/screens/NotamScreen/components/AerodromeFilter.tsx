import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {notamAerodromeIdAtom} from '@/atoms/notams';
import {AerodromePicker} from '@/components/AerodromePicker';
import {Chip} from '@/components/Chip';
import {Notice} from '@/components/Notice';
import type {NotamFilter} from '@/domain/notam/selection';

/** Typing keeps the current filter: showing every item for a moment would mark them all as read. */
export function AerodromeFilter({filter}: {filter: NotamFilter}): ReactElement {
  const {t} = useTranslation('notam');
  const setAerodromeId = useSetAtom(notamAerodromeIdAtom);
  const aerodrome = filter.kind === 'AERODROME' ? filter.aerodrome : null;

  return (
    <ScrollView
      className="grow-0"
      contentContainerClassName="gap-1 px-4 pt-3"
      keyboardShouldPersistTaps="handled">
      <AerodromePicker
        label={t('filter.aerodrome')}
        value={null}
        onChange={({id}) => setAerodromeId(id)}
        isLabelHidden
      />
      {aerodrome && (
        <View className="flex-row flex-wrap gap-x-2">
          <Chip
            label={[aerodrome.icao, aerodrome.name].join(' ').trim()}
            isSelected
            onPress={() => setAerodromeId(null)}
          />
          <Chip
            label={t('filter.all')}
            isSelected={false}
            onPress={() => setAerodromeId(null)}
          />
        </View>
      )}
      {aerodrome?.icao === null && (
        <Notice tone="brand" message={t('noIcaoCode')} />
      )}
    </ScrollView>
  );
}
