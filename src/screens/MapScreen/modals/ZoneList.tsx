import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ZoneRow} from '@/components/airspace/ZoneRow';
import {Notice} from '@/components/Notice';
import {
  findZonesAt,
  isInformationZone,
  sortZonesForSheet,
} from '@/domain/airspace';
import type {Position} from '@/domain/geo';
import {useAirspace} from '@/hooks/useAirspace';
import {useArePlansOutdated} from '@/hooks/useArePlansOutdated';
import {useNotamAreaGap} from '@/hooks/useNotamAreaGap';
import {usePlanView} from '@/hooks/usePlanView';

interface Props {
  position: Position;
  onZonePress: (zoneId: string) => void;
}

/** Every zone at `position`, whatever the map's filters hide. */
export function ZoneList({position, onZonePress}: Props): ReactElement {
  const {t} = useTranslation(['map', 'airspace']);
  const {index} = useAirspace();
  const view = usePlanView();
  const arePlansOutdated = useArePlansOutdated();
  const notamGap = useNotamAreaGap();
  if (index === null) {
    return <Notice message={t('zoneSheet.notLoaded')} />;
  }
  const zones = sortZonesForSheet(findZonesAt(index, position));
  const isCovered = zones.some(zone => zone.type === 'FIR');

  return (
    <>
      {!isCovered && <Notice message={t('zoneSheet.outsideCoverage')} />}
      {isCovered && arePlansOutdated && (
        <Notice className="mb-2" message={t('airspace:route.outdatedPlan')} />
      )}
      {isCovered && notamGap !== null && (
        <Notice className="mb-2" message={t('airspace:route.noNotams')} />
      )}
      {isCovered && zones.every(isInformationZone) && (
        <Notice tone="neutral" message={t('zoneSheet.noZones')} />
      )}
      {zones
        .filter(zone => zone.type !== 'FIR')
        .map((zone, rowIndex) => (
          <View
            key={zone.id}
            className={rowIndex > 0 ? 'border-t border-border' : undefined}>
            <ZoneRow
              zone={zone}
              view={view}
              onPress={() => onZonePress(zone.id)}
            />
          </View>
        ))}
    </>
  );
}
