import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {notamAerodromeIdAtom} from '@/atoms/notams';
import {AerodromePicker} from '@/components/AerodromePicker';
import {Notice} from '@/components/Notice';
import type {NotamFilter} from '@/domain/notam/selection';

export function AerodromeFilter({filter}: {filter: NotamFilter}): ReactElement {
  const {t} = useTranslation('notam');
  const setAerodromeId = useSetAtom(notamAerodromeIdAtom);
  const aerodrome = filter.kind === 'AERODROME' ? filter.aerodrome : null;

  return (
    <ScrollView
      className="grow-0"
      contentContainerClassName="gap-2 px-4 pt-3"
      keyboardShouldPersistTaps="handled">
      <AerodromePicker
        label={t('filter.aerodrome')}
        value={aerodrome}
        onChange={selected => setAerodromeId(selected.id)}
        onClear={() => setAerodromeId(null)}
        isLabelHidden
      />
      {aerodrome?.icao === null && (
        <Notice tone="brand" message={t('noIcaoCode')} />
      )}
    </ScrollView>
  );
}
