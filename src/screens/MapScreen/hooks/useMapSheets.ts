import {useState, type RefObject} from 'react';
import {useWindowDimensions} from 'react-native';

import type {MapControl} from '@/components/maps/AirspaceMap';
import {
  findZonesAt,
  isInformationZone,
  sortZonesForSheet,
} from '@/domain/airspace';
import type {Position} from '@/domain/geo';
import {
  createProjection,
  getPositionAt,
  isEquipmentZone,
} from '@/domain/mapOverlays';
import {useAirspace} from '@/hooks/useAirspace';

import {ZONE_SHEET_HEIGHT_FRACTION, type MapSheet} from '../mapSheet';

const REVEAL_DURATION_MS = 250;
const REVEAL_MARGIN_PT = 48;

export interface MapSheets {
  sheet: MapSheet | null;
  openSheet: (sheet: MapSheet) => void;
  /** Also selects the lowest zone at `position`, and keeps `position` visible above the sheet. */
  openZoneSheet: (position: Position) => void;
  closeSheet: () => void;
}

export function useMapSheets(
  map: RefObject<MapControl | null>,
  topInset: number,
): MapSheets {
  const [sheet, setSheet] = useState<MapSheet | null>(null);
  const {index} = useAirspace();
  const sheetTop =
    useWindowDimensions().height * (1 - ZONE_SHEET_HEIGHT_FRACTION);

  function revealPosition(position: Position): void {
    const viewport = map.current?.getViewport();
    if (!viewport) {
      return;
    }
    const {y} = createProjection(viewport)(position);
    if (y > sheetTop - REVEAL_MARGIN_PT) {
      const {width, height} = viewport.size;
      const targetY = (topInset + sheetTop) / 2;
      const center = getPositionAt(viewport, {
        x: width / 2,
        y: height / 2 + y - targetY,
      });
      map.current?.moveCamera({center}, REVEAL_DURATION_MS);
    }
  }

  function openZoneSheet(position: Position): void {
    const zones = index
      ? findZonesAt(
          index,
          position,
          zone => !isInformationZone(zone) && !isEquipmentZone(zone.type),
        )
      : [];
    setSheet({
      kind: 'zones',
      position,
      selectedZoneId: sortZonesForSheet(zones).at(-1)?.id ?? null,
    });
    revealPosition(position);
  }

  return {
    sheet,
    openSheet: setSheet,
    openZoneSheet,
    closeSheet: () => setSheet(null),
  };
}
