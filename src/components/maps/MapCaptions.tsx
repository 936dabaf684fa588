import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useHealth} from '@/api/useHealth';

import {MapCaption} from './MapCaption';

interface Props {
  omittedZoneCount: number;
  bottomInset: number;
}

/** What every map must say about its own content. The side margins clear the provider's logo and floating buttons. */
export function MapCaptions({
  omittedZoneCount,
  bottomInset,
}: Props): ReactElement {
  const {t} = useTranslation('map');
  const isSampleData = useHealth().data?.dataMode === 'SAMPLE';
  return (
    <View
      className="absolute inset-x-[72px] items-center gap-1"
      style={{bottom: bottomInset + 8, pointerEvents: 'none'}}>
      {omittedZoneCount > 0 && (
        <MapCaption
          tone="brand"
          text={t('zoomIn', {count: omittedZoneCount})}
        />
      )}
      {isSampleData && <MapCaption tone="caution" text={t('sampleData')} />}
    </View>
  );
}
