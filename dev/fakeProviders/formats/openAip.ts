import {METERS_PER_FOOT} from '@/domain/geo';
import type {
  Aerodrome,
  AerodromeKind,
  AltitudeReference,
  Frequency,
  FuelType,
  NavPoint,
  Runway,
  RunwaySurface,
  Zone,
  ZoneType,
} from '@/generated';

// prettier-ignore
const ZONE_TYPE_CODES: Record<ZoneType, number> = {
  OTHER: 0, R: 1, D: 2, P: 3, CTR: 4, TMZ: 5, RMZ: 6, TMA: 7, TRA: 8, TSA: 9, FIR: 10, ADIZ: 12, ATZ: 13, MRT: 30, FIS: 33, MATZ: 36,
};
const OTHER_TYPE_CODES: Record<string, number> = {
  'Warning area': 18,
  'Gliding sector': 21,
  'Sporting area': 28,
};
// prettier-ignore
const AERODROME_TYPE_CODES: Record<AerodromeKind, number> = {
  GLIDER: 1, CIVIL: 2, INTERNATIONAL: 3, MILITARY: 5, ULTRALIGHT: 6, HELIPORT: 7, CLOSED: 8, WATER: 10, LANDING_STRIP: 11,
};
// prettier-ignore
const SURFACE_CODES: Record<RunwaySurface, number> = {
  ASPHALT: 0, CONCRETE: 1, GRASS: 2, SAND: 3, WATER: 4, GRAVEL: 12, EARTH: 13, UNKNOWN: 22,
};
const FREQUENCY_TYPE_CODES: Record<string, number> = {
  Ground: 9,
  Tower: 14,
  ATIS: 15,
  Radio: 16,
};
const NAVAID_TYPE_CODES: Record<string, number> = {
  DME: 0,
  NDB: 2,
  VOR: 3,
  'VOR-DME': 4,
};
const FUEL_CODES: Record<FuelType, number> = {
  MOGAS: 0,
  AVGAS_100LL: 1,
  JET_A1: 3,
  DIESEL: 5,
  UL91: 6,
};
const UNITS = {meters: 0, feet: 1, flightLevel: 6, kilohertz: 1, megahertz: 2};
const DATUM_CODES: Record<AltitudeReference, number> = {AGL: 0, AMSL: 1, FL: 2};
const UNCLASSIFIED_CODE = 8;
const OTHER_FREQUENCY_CODE = 17;

function encodeLimit(ft: number, ref: AltitudeReference): object {
  const height =
    ref === 'FL'
      ? {value: ft / 100, unit: UNITS.flightLevel}
      : {value: ft, unit: UNITS.feet};
  return {...height, referenceDatum: DATUM_CODES[ref]};
}

function encodeFrequency({label, mhz}: Frequency): object {
  const service = label.slice(label.lastIndexOf(' ') + 1);
  return {
    value: mhz,
    unit: UNITS.megahertz,
    name: label,
    type: FREQUENCY_TYPE_CODES[service] ?? OTHER_FREQUENCY_CODE,
  };
}

/** openAIP has one entry for each direction. */
function encodeRunway({
  designator,
  lengthM,
  surface,
  trueHeadingDeg,
}: Runway): object[] {
  return designator.split('/').map((direction, index) => ({
    designator: direction,
    trueHeading: ((trueHeadingDeg ?? 0) + index * 180) % 360,
    surface: {mainComposite: SURFACE_CODES[surface]},
    dimension: {length: {value: lengthM, unit: UNITS.meters}},
  }));
}

function encodePointFeature(
  {id, lat, lon}: Aerodrome | NavPoint,
  properties: object,
): object {
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lon, lat]},
    properties: {_id: id, country: 'PL', ...properties},
  };
}

export function encodeAirspace(zone: Zone): object {
  return {
    type: 'Feature',
    geometry: zone.geometry,
    properties: {
      _id: zone.id,
      name: zone.name,
      country: 'PL',
      type:
        OTHER_TYPE_CODES[zone.sourceTypeName ?? ''] ??
        ZONE_TYPE_CODES[zone.type],
      icaoClass: zone.class ? 'ABCDEFG'.indexOf(zone.class) : UNCLASSIFIED_CODE,
      activity: zone.activity === 'PARACHUTING' ? 1 : 0,
      onDemand: false,
      onRequest: false,
      byNotam: false,
      lowerLimit: encodeLimit(zone.lowerFt, zone.lowerRef),
      upperLimit: encodeLimit(zone.upperFt, zone.upperRef),
      frequencies: zone.frequencies.map(encodeFrequency),
      activeFrom: zone.activeFromUtc ?? undefined,
      activeUntil: zone.activeUntilUtc ?? undefined,
    },
  };
}

export function encodeAirport(aerodrome: Aerodrome, fuels: FuelType[]): object {
  return encodePointFeature(aerodrome, {
    name: aerodrome.name.toUpperCase(),
    icaoCode: aerodrome.icao ?? undefined,
    type: AERODROME_TYPE_CODES[aerodrome.kind],
    elevation: {
      value: Math.round((aerodrome.elevationFt ?? 0) * METERS_PER_FOOT),
      unit: UNITS.meters,
      referenceDatum: DATUM_CODES.AMSL,
    },
    frequencies: aerodrome.frequencies.map(encodeFrequency),
    runways: aerodrome.runways.flatMap(encodeRunway),
    telephoneServices: aerodrome.phones.map(phoneNumber => ({
      name: 'Operations',
      phoneNumber,
    })),
    services: {fuelTypes: fuels.map(fuel => FUEL_CODES[fuel])},
  });
}

export function encodeReportingPoint(point: NavPoint): object {
  return encodePointFeature(point, {
    name: point.name,
    compulsory: point.compulsory,
    airports: point.aerodromeIds,
  });
}

export function encodeNavaid(point: NavPoint): object {
  return encodePointFeature(point, {
    name: point.name,
    identifier: point.code,
    type: NAVAID_TYPE_CODES[point.navaidType ?? ''],
    frequency: {
      value: point.frequency?.split(' ')[0],
      unit: point.navaidType === 'NDB' ? UNITS.kilohertz : UNITS.megahertz,
    },
  });
}
