import {getDestination, NM_PER_DEGREE} from '@/domain/geo';
import {doRectsOverlap} from '@/domain/mapOverlays';
import {EMPTY_TERRAIN} from '@/domain/terrain';
import type {NavPoint} from '@/generated';

import {
  analyzeFlight,
  createActivation,
  createStrip,
  createTerrain,
  createUsePlan,
  createZone,
  CROSSED_TYPES,
  type FlightOptions,
  getNorthOfOrigin,
  ORIGIN,
} from '../../../test/fixtures/airspace';
import {placeProfileLabels} from './labels';
import {findPointsAlongRoute, getRouteLocation} from './routeLocations';
import {getTicks, type ProfileScale, shiftAltitudeFt} from './scale';
import {buildProfileShapes, type ProfileShapes} from './shapes';
import {getTerrainProfile} from './terrainProfile';

/** 10 pt per NM and 1 pt per 25 ft. */
const SCALE: ProfileScale = {
  width: 500,
  height: 200,
  distanceNm: 50,
  maxAltitudeFt: 5000,
};
const TWO_LEGS = {
  positions: [ORIGIN, getNorthOfOrigin(25), getNorthOfOrigin(50)],
  altitudesFt: [2000, 2000],
};

function buildShapes(options: FlightOptions): ProfileShapes {
  return buildProfileShapes(analyzeFlight(options), SCALE);
}

describe('terrain', () => {
  it('is sampled every 0.5 NM', () => {
    expect(
      getTerrainProfile(
        analyzeFlight({positions: [ORIGIN, getNorthOfOrigin(49.99)]}),
      ).elevationsFt,
    ).toHaveLength(100);
  });

  it('keeps a narrow peak in the 300 samples of a long route', () => {
    const terrain = createTerrain(lat =>
      Math.abs(lat - 52.002) < 0.002 ? 5000 : 500,
    );
    const positions = [{lat: 50.2, lon: 20.5}, {lat: 52.8, lon: 20.5}, ORIGIN];
    const {elevationsFt} = getTerrainProfile(
      analyzeFlight({terrain, positions, altitudesFt: [2000, 2000]}),
    );
    expect(elevationsFt).toHaveLength(300);
    expect(Math.max(...(elevationsFt as number[]))).toBeCloseTo(5000, -1);
    expect(Math.min(...(elevationsFt as number[]))).toBeCloseTo(500, -1);
  });

  it('has the 500 ft line 500 ft above it', () => {
    const {terrainLines, minHeightLines} = buildShapes({});
    expect(terrainLines[0][5].y - minHeightLines[0][5].y).toBeCloseTo(20);
  });

  it('is marked unknown, with no line and no MSA, where it is missing', () => {
    expect(buildShapes({terrain: EMPTY_TERRAIN})).toMatchObject({
      terrainLines: [],
      msaBars: [],
      unknownTerrain: [{left: 0, right: expect.closeTo(500)}],
    });
  });
});

describe('zone blocks', () => {
  it('appear for every zone type', () => {
    const zones = CROSSED_TYPES.map(type => createZone({id: type, type}));
    expect(
      new Set(buildShapes({zones}).zones.map(({zone}) => zone.type)),
    ).toEqual(new Set(CROSSED_TYPES));
  });

  it('continue across a route point as one block', () => {
    expect(
      buildShapes({...TWO_LEGS, zones: [createZone({type: 'CTR'})]}).zones,
    ).toMatchObject([
      {
        entryNm: expect.closeTo(20, 2),
        exitNm: expect.closeTo(30, 2),
        isConflict: true,
      },
    ]);
  });

  it("show an activation's band inside its zone", () => {
    const activations = [
      createActivation('08:00', '09:00', {
        lowerFt: 3500,
        lowerRef: 'AMSL',
        upperFt: 4500,
        upperRef: 'AMSL',
      }),
    ];
    const [outline, band] = buildShapes({
      zones: [createZone()],
      usePlans: [createUsePlan({activations})],
    }).zones;
    expect(outline.state).toBe('INACTIVE');
    expect([band.state, band.ceiling[0].y, band.floor[0].y]).toEqual([
      'ACTIVE',
      expect.closeTo(20),
      expect.closeTo(60),
    ]);
  });

  it('follow the terrain with an AGL limit', () => {
    const terrain = createTerrain(lat =>
      (lat - ORIGIN.lat) * NM_PER_DEGREE < 25 ? 500 : 1500,
    );
    const [{ceiling}] = buildShapes({
      terrain,
      zones: [createZone({type: 'R', upperFt: 1000, upperRef: 'AGL'})],
    }).zones;
    expect([ceiling[0].y, ceiling[ceiling.length - 1].y]).toEqual([
      expect.closeTo(140, 0),
      expect.closeTo(100, 0),
    ]);
  });
});

describe('labels', () => {
  function placeLabels(options: FlightOptions) {
    return placeProfileLabels({
      shapes: buildShapes({...TWO_LEGS, ...options}),
      scale: SCALE,
      routePointLabels: ['EPKA', 'EPPC', 'EPKP'],
      distanceTicks: [10, 20, 30, 40].map(routeNm => ({
        routeNm,
        text: `${routeNm} NM`,
      })),
      pointsOnRoute: [],
      unknownTerrainText: 'No terrain data',
      getMsaText: msaFt => `MSA ${msaFt}`,
      getZoneLines: ({zone}) => [zone.name, 'GND–FL195'],
      measureText: text => text.length * 6,
    });
  }

  it('give a zone with room its name and limits', () => {
    expect(placeLabels({zones: [createZone({type: 'CTR'})]})).toContainEqual(
      expect.objectContaining({kind: 'CTR', lines: ['EPTS1', 'GND–FL195']}),
    );
  });

  it('name a conflict that is narrower than its name', () => {
    expect(
      placeLabels({
        zones: [createZone({type: 'P', geometry: createStrip(20, 21)})],
      }).map(({kind}) => kind),
    ).toContain('P');
  });

  it('never overlap each other or the planned altitude among 70 zones', () => {
    const zones = Array.from({length: 70}, (_, index) =>
      createZone({
        id: `${index}`,
        type: CROSSED_TYPES[index % 14],
        lowerFt: (index % 4) * 1000,
        geometry: createStrip(index * 0.6, index * 0.6 + 1 + (index % 11)),
      }),
    );
    const labels = placeLabels({zones});
    const altitudeLine = {left: 0, right: 500, top: 119, bottom: 121};
    expect(labels.length).toBeGreaterThan(15);
    expect(
      labels.filter(label =>
        [altitudeLine, ...labels].some(
          other => other !== label && doRectsOverlap(label, other),
        ),
      ),
    ).toEqual([]);
  });
});

describe('places on the route', () => {
  it('lists each zone at a route point once', () => {
    const zones = [
      createZone({id: 'here'}),
      createZone({id: 'elsewhere', geometry: createStrip(40, 45)}),
    ];
    expect(
      getRouteLocation(
        analyzeFlight({...TWO_LEGS, zones}),
        25,
        0.5,
      ).crossings.map(({zone}) => zone.id),
    ).toEqual(['here']);
  });

  it('finds the position on a later leg', () => {
    expect(
      getRouteLocation(analyzeFlight(TWO_LEGS), 40, 0).position.lat,
    ).toBeCloseTo(getNorthOfOrigin(40).lat, 6);
  });

  it('shows navigation points within 2 NM of the route', () => {
    const navPoints = [1.9, 2.1].map(
      offsetNm =>
        ({
          code: `${offsetNm}`,
          ...getDestination(getNorthOfOrigin(30), 90, offsetNm),
        }) as NavPoint,
    );
    expect(findPointsAlongRoute(navPoints, TWO_LEGS.positions)).toMatchObject([
      {navPoint: {code: '1.9'}, routeNm: expect.closeTo(30, 2)},
    ]);
  });
});

describe('scale', () => {
  it.each([
    [2000, 240, 2200],
    [2000, -5000, 500],
    [19000, 5000, 19500],
  ])('shifts %i ft by %i ft to %i ft', (altitudeFt, deltaFt, expectedFt) => {
    expect(shiftAltitudeFt(altitudeFt, deltaFt)).toBe(expectedFt);
  });

  it('chooses round ticks that leave the minimum gap', () => {
    expect(getTicks(7000, 135, 26)).toEqual([2000, 4000, 6000]);
  });
});
