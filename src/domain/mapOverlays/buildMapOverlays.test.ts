import {isInGeometry, type Position} from '@/domain/geo';
import {
  createAerodromePoint,
  createCoordinatePoint,
} from '@/domain/route/routePoint';
import type {Zone, ZoneType} from '@/generated';

import {
  createActivationsResponse,
  createAerodromesResponse,
  createNavPointsResponse,
  createZonesResponse,
} from '../../../dev/fakeApi/fixtures';
import {getAerodrome} from '../../../dev/sampleData/aerodromes';
import {
  countPolygons,
  findLabelCollisions,
  getLabelRects,
} from '../../../test/fixtures/overlayChecks';
import {
  createOverlayInput,
  type OverlaySources,
} from '../../../test/fixtures/overlayInput';
import {
  buildMapOverlays,
  MAX_MARKER_COUNT,
  MAX_POLYGON_COUNT,
} from './buildMapOverlays';
import {
  DEFAULT_LAYER_SETTINGS,
  ZONE_TYPE_GROUPS,
  type LayerSettings,
} from './layerSettings';
import type {MapOverlays, OverlayInput} from './overlayTypes';
import {POLAND_CAMERA, type MapCamera} from './viewport';

const NOW_MS = Date.parse('2027-01-12T10:00:00Z');
const CENTER = {lat: 52, lon: 20};
const SAMPLE: OverlaySources = {
  nowMs: NOW_MS,
  zones: createZonesResponse(NOW_MS).zones,
  usePlans: [createActivationsResponse(NOW_MS, 'AUP').plan!],
  aerodromes: createAerodromesResponse(NOW_MS).aerodromes,
  navPoints: createNavPointsResponse(NOW_MS).navPoints,
};
const EMPTY: OverlaySources = {
  ...SAMPLE,
  zones: [],
  usePlans: [{...SAMPLE.usePlans[0], activations: [], zones: []}],
  aerodromes: [],
  navPoints: [],
};

function createCamera(zoom: number, center: Position = CENTER): MapCamera {
  return {center, zoom, headingDeg: 0};
}

function createZone(
  id: string,
  type: ZoneType,
  radiusDeg = 0.2,
  fields: Partial<Zone> = {},
): Zone {
  const ring = Array.from({length: 181}, (_, index) => {
    const angle = ((index % 180) * Math.PI) / 90;
    return [
      CENTER.lon + 1.6 * radiusDeg * Math.cos(angle),
      CENTER.lat + radiusDeg * Math.sin(angle),
    ];
  });
  return {
    ...SAMPLE.zones[0],
    id,
    name: id,
    type,
    lowerFt: 0,
    upperFt: 3000,
    activeFromUtc: null,
    activeUntilUtc: null,
    geometry: {type: 'Polygon', coordinates: [ring]},
    ...fields,
  };
}

function createZones(count: number, type: ZoneType): Zone[] {
  return Array.from({length: count}, (_, index) =>
    createZone(`${type}${index}`, type),
  );
}

function build(
  sources: Partial<OverlaySources>,
  camera: MapCamera,
  overrides: Partial<OverlayInput> = {},
): MapOverlays {
  return buildMapOverlays({
    ...createOverlayInput({...EMPTY, ...sources}, camera),
    ...overrides,
  });
}

function withLayers(
  settings: Partial<LayerSettings>,
): Pick<OverlayInput, 'layerSettings'> {
  return {layerSettings: {...DEFAULT_LAYER_SETTINGS, ...settings}};
}

const getZoneIds = ({zones}: MapOverlays): string[] =>
  zones.map(({zone}) => zone.id).sort();
const getMarkerKeys = ({markers}: MapOverlays): string[] =>
  markers.map(({key}) => key);

describe('zones', () => {
  it('draws one zone of each type', () => {
    const types = Object.values(ZONE_TYPE_GROUPS).flat();
    const zones = types.map(type => createZone(type, type));
    expect(getZoneIds(build({zones}, createCamera(9)))).toEqual(
      [...types].sort(),
    );
  });

  it('culls a zone outside the viewport', () => {
    expect(
      build(
        {zones: [createZone('ctr', 'CTR')]},
        createCamera(9, {lat: 50, lon: 16}),
      ).zones,
    ).toEqual([]);
  });

  it('shows active and unknown zones, but no inactive one, in the country view', () => {
    const zones = [
      createZone('active', 'P'),
      createZone('unknown', 'D'),
      createZone('inactive', 'TRA'),
    ];
    expect(getZoneIds(build({zones}, POLAND_CAMERA))).toEqual([
      'active',
      'unknown',
    ]);
  });

  it('simplifies an outline more at a lower zoom', () => {
    const zones = [createZone('ctr', 'CTR')];
    const countVertices = (zoom: number): number =>
      build({zones}, createCamera(zoom)).zones[0].shapes[0].outline.length;
    expect(countVertices(6)).toBeLessThan(countVertices(10) / 2);
  });

  it('keeps the identity of an outline across a pan', () => {
    const zones = [createZone('ctr', 'CTR')];
    const getOutline = (center: Position): unknown =>
      build({zones}, createCamera(8.5, center)).zones[0].shapes[0].outline;
    expect(getOutline(CENTER)).toBe(getOutline({lat: 52.1, lon: 20.1}));
  });

  it('keeps a zone that is smaller than a point', () => {
    const [{shapes}] = build(
      {zones: [createZone('p', 'P', 0.001)]},
      POLAND_CAMERA,
    ).zones;
    expect(shapes[0].outline.length).toBeGreaterThanOrEqual(4);
  });
});

describe('polygon limit', () => {
  it('leaves out advisories first', () => {
    const zones = [
      ...createZones(5, 'OTHER'),
      ...createZones(50, 'TRA'),
      ...createZones(400, 'P'),
    ];
    const overlays = build({zones}, createCamera(9));
    expect(countPolygons(overlays)).toBe(MAX_POLYGON_COUNT);
    expect(overlays.zones.some(({zone}) => zone.type === 'OTHER')).toBe(false);
    expect(overlays.omittedZoneCount).toBe(5);
  });

  it('leaves out a large inactive zone before a small active one', () => {
    const zones = [
      createZone('inactive', 'TRA', 0.5),
      createZone('small', 'P', 0.01),
      ...createZones(449, 'P'),
    ];
    const zoneIds = getZoneIds(build({zones}, createCamera(9)));
    expect(zoneIds).toContain('small');
    expect(zoneIds).not.toContain('inactive');
  });

  it('leaves out the smallest of the active zones', () => {
    const zones = [createZone('small', 'P', 0.01), ...createZones(450, 'P')];
    expect(getZoneIds(build({zones}, createCamera(9)))).not.toContain('small');
  });

  it('never leaves out a conflicting zone', () => {
    const zones = [createZone('small', 'P', 0.01), ...createZones(450, 'P')];
    expect(
      getZoneIds(
        build({zones}, createCamera(9), {conflictZoneIds: new Set(['small'])}),
      ),
    ).toContain('small');
  });

  it('counts SIGMET areas against the limit', () => {
    const zones = createZones(450, 'P');
    const overlays = build({zones}, createCamera(9), {
      areas: [{key: 'ts', geometry: zones[0].geometry, label: 'SIGMET TS'}],
    });
    expect(overlays.areas).toHaveLength(1);
    expect(countPolygons(overlays)).toBe(MAX_POLYGON_COUNT);
  });
});

describe('filters', () => {
  const zones = [
    createZone('ctr', 'CTR'),
    createZone('tma', 'TMA', 0.3, {lowerFt: 3500, upperFt: 9500}),
  ];

  it('hides a zone type', () => {
    expect(
      getZoneIds(
        build({zones}, createCamera(9), withLayers({hiddenZoneTypes: ['CTR']})),
      ),
    ).toEqual(['tma']);
  });

  it('compares the ceiling with the floor of a zone, inclusively', () => {
    expect(
      getZoneIds(
        build({zones}, createCamera(9), withLayers({ceilingFt: 3400})),
      ),
    ).toEqual(['ctr']);
    expect(
      getZoneIds(
        build({zones}, createCamera(9), withLayers({ceilingFt: 3500})),
      ),
    ).toEqual(['ctr', 'tma']);
  });

  it('draws conflicting and selected zones of a hidden type', () => {
    const overrides = {
      ...withLayers({hiddenZoneTypes: ['CTR', 'TMA']}),
      conflictZoneIds: new Set(['ctr']),
      selectedZoneId: 'tma',
    };
    expect(getZoneIds(build({zones}, createCamera(9), overrides))).toEqual([
      'ctr',
      'tma',
    ]);
  });

  it('hides a point layer', () => {
    const camera = createCamera(9.5, getAerodrome('EPKK'));
    expect(getMarkerKeys(build(SAMPLE, camera))).toContain(
      'navPoint:epkk-november',
    );
    expect(
      getMarkerKeys(
        build(SAMPLE, camera, withLayers({hiddenPointLayers: ['VFR']})),
      ),
    ).not.toContain('navPoint:epkk-november');
  });
});

describe('markers', () => {
  it('shows only large aerodromes in the country view', () => {
    const markerKeys = getMarkerKeys(build(SAMPLE, POLAND_CAMERA));
    expect(markerKeys).toContain('aerodrome:epwa');
    expect(markerKeys).not.toContain('aerodrome:epka');
  });

  it('shows a pinned aerodrome in the country view', () => {
    expect(
      getMarkerKeys(
        build(SAMPLE, POLAND_CAMERA, {pinnedAerodromeIds: new Set(['epka'])}),
      ),
    ).toContain('aerodrome:epka');
  });

  it('puts weather and fuel badges on their aerodrome', () => {
    const station = {icao: 'EPKK', label: 'VMC', tone: 'success'} as const;
    const {markers} = build(SAMPLE, createCamera(8, getAerodrome('EPKK')), {
      stations: [station],
      fuelAerodromeIds: new Set(['epkk']),
    });
    expect(markers.find(({key}) => key === 'aerodrome:epkk')).toMatchObject({
      station,
      hasFuel: true,
    });
  });

  it('replaces the marker of an aerodrome that is a route point', () => {
    const aerodrome = getAerodrome('EPKA');
    const markerKeys = getMarkerKeys(
      build(SAMPLE, createCamera(9, aerodrome), {
        routePoints: [createAerodromePoint(aerodrome)],
      }),
    );
    expect(markerKeys).toContain('routePoint:0');
    expect(markerKeys).not.toContain('aerodrome:epka');
  });

  it('gives a handle only to a leg that is long enough on the screen', () => {
    const routePoints = [51.7, 52.2, 52.25].map(lat =>
      createCoordinatePoint({lat, lon: 20}),
    );
    expect(
      getMarkerKeys(build({}, createCamera(8.5), {routePoints})).filter(key =>
        key.startsWith('legHandle'),
      ),
    ).toEqual(['legHandle:0']);
  });

  it('moves a leg handle off an aerodrome', () => {
    const aerodrome = getAerodrome('EPPC');
    const routePoints = [-0.4, 0.4].map(offsetDeg =>
      createCoordinatePoint({
        lat: aerodrome.lat + offsetDeg,
        lon: aerodrome.lon,
      }),
    );
    const overlays = build(
      {aerodromes: [aerodrome]},
      createCamera(8, aerodrome),
      {routePoints},
    );
    expect(getMarkerKeys(overlays)).toEqual(
      expect.arrayContaining(['aerodrome:eppc', 'legHandle:0']),
    );
  });

  it('keeps a label off the route', () => {
    const routePoints = [20, 20.4].map(lon =>
      createCoordinatePoint({lat: 52, lon}, 'A'),
    );
    const input = {...createOverlayInput(EMPTY, createCamera(9)), routePoints};
    const [firstLabel] = getLabelRects(buildMapOverlays(input), input.viewport);
    expect(firstLabel.rect.right).toBeLessThan(input.viewport.size.width / 2);
  });

  it('labels an unknown zone with a question mark, inside the zone', () => {
    const zone = createZone('d', 'D', 0.2, {name: 'EPD33 TORUŃ'});
    const [label] = build({zones: [zone]}, createCamera(9)).markers;
    expect(label).toMatchObject({lines: ['EPD33 ?', '0–3000']});
    expect(isInGeometry(label.position, zone.geometry)).toBe(true);
  });

  it('keeps the marker limit', () => {
    const navPoints = Array.from({length: 900}, (_, index) => ({
      ...SAMPLE.navPoints.find(({kind}) => kind === 'VFR')!,
      id: `point${index}`,
      lat: 51.4 + 0.04 * Math.floor(index / 30),
      lon: 19.4 + 0.04 * (index % 30),
    }));
    const {markers} = build({navPoints}, createCamera(9));
    expect(markers.length).toBeGreaterThan(100);
    expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });

  it.each([
    [6, 0],
    [7.5, 0],
    [9, 0],
    [9, 135],
  ])('lets no labels overlap at zoom %d and heading %d', (zoom, headingDeg) => {
    const input = createOverlayInput(SAMPLE, {
      center: getAerodrome('EPWA'),
      zoom,
      headingDeg,
    });
    const overlays = buildMapOverlays(input);
    expect(overlays.markers.length).toBeGreaterThan(5);
    expect(findLabelCollisions(overlays, input.viewport)).toEqual([]);
  });
});
