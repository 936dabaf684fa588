import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {DataFooter} from '@/components/DataFooter';
import {formatCoordinates} from '@/domain/coordinates/formatCoordinates';
import type {Position} from '@/domain/geo';
import {getElevationFt} from '@/domain/terrain';
import {useFormatters} from '@/hooks/useFormatters';
import {useTerrain} from '@/hooks/useTerrain';
import {BottomSheet} from '@/modals/BottomSheet';

import type {MapEditing} from '../hooks/useMapEditing';
import type {MapSheets} from '../hooks/useMapSheets';
import {ZONE_SHEET_HEIGHT_FRACTION} from '../mapSheet';
import {ZoneList} from './ZoneList';

interface Props {
  position: Position;
  sheets: MapSheets;
  editing: MapEditing;
}

export function ZoneSheet({position, sheets, editing}: Props): ReactElement {
  const {t} = useTranslation('map');
  const {formatAltitude} = useFormatters();
  const elevationFt = getElevationFt(useTerrain(), position);
  const terrainText =
    elevationFt === null
      ? null
      : t('zoneSheet.terrain', {elevation: formatAltitude(elevationFt)});
  const leg = editing.findLeg(position);

  function appendPoint(): void {
    editing.appendPoint(editing.resolvePoint(position));
    sheets.closeSheet();
  }

  function insertPoint(legIndex: number): void {
    editing.insertPoint(editing.resolvePoint(position), legIndex);
    sheets.closeSheet();
  }

  return (
    <BottomSheet
      isVisible
      hasBackdrop={false}
      maxHeightFraction={ZONE_SHEET_HEIGHT_FRACTION}
      title={t('zoneSheet.title')}
      subtitle={[formatCoordinates(position), terrainText]
        .filter(Boolean)
        .join(' · ')}
      onClose={sheets.closeSheet}
      footer={
        <View className="flex-row gap-2 pt-2">
          <Button
            className="shrink grow"
            size="small"
            variant="secondary"
            icon={leg ? undefined : Plus}
            label={t('actions.addToRoute')}
            onPress={appendPoint}
          />
          {leg && (
            <Button
              className="grow"
              size="small"
              variant="secondary"
              label={t('actions.insert')}
              onPress={() => insertPoint(leg.index)}
            />
          )}
          <Button
            className="shrink grow"
            size="small"
            variant="neutral"
            label={t('actions.savePoint')}
            onPress={() => sheets.openSheet({kind: 'saveUserPoint', position})}
          />
        </View>
      }>
      <ZoneList
        position={position}
        onZonePress={selectedZoneId =>
          sheets.openSheet({kind: 'zones', position, selectedZoneId})
        }
      />
      <DataFooter className="pb-0" />
    </BottomSheet>
  );
}
