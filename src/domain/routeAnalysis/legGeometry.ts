import {
  findZoneCrossings,
  isInformationZone,
  type ZoneCrossing,
  type ZoneIndex,
} from '@/domain/airspace';
import {
  createLegCache,
  getDistanceNm,
  type LegEnds,
  mergeRanges,
} from '@/domain/geo';
import {
  calculateLegTerrain,
  type LegTerrain,
  type Terrain,
} from '@/domain/terrain';

export type LegAirspace = {
  /** Without FIR and FIS sectors. */
  crossings: ZoneCrossing[];
  fisCrossings: ZoneCrossing[];
  /** There is no airspace data outside the FIR. */
  leavesFir: boolean;
};

/** What depends on a leg's ends alone, and not on its altitude or time. */
export type LegGeometry = {
  /** null: the zones have never loaded. */
  airspace: LegAirspace | null;
  terrain: LegTerrain;
};

export type LegGeometryFinder = (
  legs: readonly LegEnds[],
  index: ZoneIndex | null,
  terrain: Terrain,
) => LegGeometry[];

const FIR_TOLERANCE_NM = 0.1;

function findLegAirspace(index: ZoneIndex, {from, to}: LegEnds): LegAirspace {
  const crossings = findZoneCrossings(index, from, to);
  const insideFirNm = mergeRanges(
    crossings.filter(({zone}) => zone.type === 'FIR'),
  ).reduce((sumNm, {entryNm, exitNm}) => sumNm + exitNm - entryNm, 0);
  return {
    crossings: crossings.filter(({zone}) => !isInformationZone(zone)),
    fisCrossings: crossings.filter(({zone}) => zone.type === 'FIS'),
    leavesFir: getDistanceNm(from, to) - insideFirNm > FIR_TOLERANCE_NM,
  };
}

/** The returned function calculates only the legs whose ends changed since its last call. */
export function createLegGeometryFinder(): LegGeometryFinder {
  const getAirspaces = createLegCache(findLegAirspace);
  const getTerrains = createLegCache((terrain: Terrain, {from, to}) =>
    calculateLegTerrain(terrain, from, to),
  );
  return (legs, index, terrain) => {
    const airspaces = index && getAirspaces(index, legs);
    return getTerrains(terrain, legs).map((legTerrain, legIndex) => ({
      airspace: airspaces?.[legIndex] ?? null,
      terrain: legTerrain,
    }));
  };
}
