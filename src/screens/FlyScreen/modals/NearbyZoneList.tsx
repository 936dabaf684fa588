import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ZoneRow} from '@/components/airspace/ZoneRow';
import {Notice} from '@/components/Notice';
import {
  findZonesNear,
  isInformationZone,
  type ZoneIndex,
} from '@/domain/airspace';
import type {AircraftState} from '@/domain/flightTracking';
import {getDistanceToBoundaryNm} from '@/domain/geo';
import {findUnlocatedReservations} from '@/domain/routeAnalysis';
import {useArePlansOutdated} from '@/hooks/useArePlansOutdated';
import {useFormatters} from '@/hooks/useFormatters';
import {useNotamAreaGap} from '@/hooks/useNotamAreaGap';

import {ZONE_PEEK_RADIUS_NM} from '../flySheet';
import {usePresentPlanView} from '../hooks/usePresentPlanView';

interface Props {
  index: ZoneIndex;
  aircraft: AircraftState;
}

/** Nearest first, at every level, whatever the map's filters hide. FIS sectors come last. */
export function NearbyZoneList({
  index,
  aircraft: {position, altitudeFt},
}: Props): ReactElement {
  const {t} = useTranslation(['fly', 'airspace']);
  const areNotamsMissing = useNotamAreaGap() !== null;
  const arePlansOutdated = useArePlansOutdated();
  const {formatDistance} = useFormatters();
  const view = usePresentPlanView();
  const nearbyZones = findZonesNear(index, position, ZONE_PEEK_RADIUS_NM);
  const fir = nearbyZones.find(
    ({zone, isInside}) => zone.type === 'FIR' && isInside,
  )?.zone;
  const isCovered =
    fir !== undefined &&
    getDistanceToBoundaryNm(position, fir.geometry) > ZONE_PEEK_RADIUS_NM;
  const zones = nearbyZones.filter(({zone}) => !isInformationZone(zone));
  const fisSectors = nearbyZones.filter(({zone}) => zone.type === 'FIS');
  const unlocatedDesignators = new Set(
    findUnlocatedReservations(
      [{altitudeFt: altitudeFt ?? Infinity}],
      view.window,
      index,
      view.timeline,
    ).map(({designator}) => designator),
  );

  return (
    <>
      {!isCovered && <Notice className="mb-2" message={t('gap.OUTSIDE_FIR')} />}
      {arePlansOutdated && (
        <Notice className="mb-2" message={t('airspace:route.outdatedPlan')} />
      )}
      {areNotamsMissing && (
        <Notice className="mb-2" message={t('airspace:route.noNotams')} />
      )}
      {isCovered && zones.length === 0 && (
        <Notice
          className="mb-2"
          tone="neutral"
          message={t('zones.none', {
            distance: formatDistance(ZONE_PEEK_RADIUS_NM, 0),
          })}
        />
      )}
      {[...zones, ...fisSectors].map(({zone, distanceNm}) => (
        <View key={zone.id} className="border-t border-border">
          <ZoneRow zone={zone} view={view} distanceNm={distanceNm} />
        </View>
      ))}
      {unlocatedDesignators.size > 0 && (
        <Notice
          message={t('zones.unlocated', {
            zones: [...unlocatedDesignators].join(', '),
          })}
        />
      )}
    </>
  );
}
