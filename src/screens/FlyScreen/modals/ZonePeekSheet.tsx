import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DataFooter} from '@/components/DataFooter';
import {Notice} from '@/components/Notice';
import {useAirspace} from '@/hooks/useAirspace';
import {useFormatters} from '@/hooks/useFormatters';
import {BottomSheet} from '@/modals/BottomSheet';

import {
  type FlySheetProps,
  NON_MODAL_SHEET_PROPS,
  ZONE_PEEK_RADIUS_NM,
} from '../flySheet';
import {NearbyZoneList} from './NearbyZoneList';

export function ZonePeekSheet({
  aircraft,
  onClose,
}: FlySheetProps): ReactElement {
  const {t} = useTranslation('fly');
  const {formatDistance} = useFormatters();
  const {index} = useAirspace();
  return (
    <BottomSheet
      {...NON_MODAL_SHEET_PROPS}
      title={t('zones.title', {
        distance: formatDistance(ZONE_PEEK_RADIUS_NM, 0),
      })}
      onClose={onClose}>
      {index && aircraft ? (
        <NearbyZoneList index={index} aircraft={aircraft} />
      ) : (
        <Notice message={t(index ? 'location.notChecked' : 'gap.NO_ZONES')} />
      )}
      <DataFooter className="pb-0" />
    </BottomSheet>
  );
}
