import {
  type Position,
  getBoundingBoxCenter,
  getGeometryBoundingBox,
} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';
import {createAerodromePoint, createNavPoint} from '@/domain/route/routePoint';
import type {Aerodrome, NavPoint, Zone, ZoneType} from '@/generated';

import {createKey, createWordKeys} from './searchKeys';

export type SearchCategory = 'AERODROME' | 'POINT' | ZoneType;

export const POINT_CATEGORIES: readonly SearchCategory[] = [
  'AERODROME',
  'POINT',
];

interface SearchItemBase {
  /** Unique across kinds, and stable across dataset versions. */
  id: string;
  category: SearchCategory;
  label: string;
  position: Position;
  /** A query equal to one of these is an exact match. */
  exactKeys: string[];
  /** A query that is a prefix of one of these is a match. */
  keys: string[];
  /** Match one word of a query only, such as "EPKK" in "EPKK NOVEMBER". */
  contextKeys: string[];
}

export interface AerodromeItem extends SearchItemBase {
  kind: 'aerodrome';
  aerodrome: Aerodrome;
  point: RoutePoint;
}

export interface NavPointItem extends SearchItemBase {
  kind: 'navPoint';
  navPoint: NavPoint;
  parentAerodromes: Aerodrome[];
  point: RoutePoint;
}

export interface ZoneItem extends SearchItemBase {
  kind: 'zone';
  zone: Zone;
  /** The aerodrome whose ICAO code is in the zone's name. */
  aerodrome: Aerodrome | null;
}

export type PointItem = AerodromeItem | NavPointItem;
export type SearchItem = PointItem | ZoneItem;

const ZONE_TYPE_SYNONYMS: Partial<Record<ZoneType, string[]>> = {
  MATZ: ['MCTR', 'CTR'],
  TSA: ['TS', 'EPTSA'],
  TRA: ['TR', 'EPTRA'],
};
const PHONETIC_LETTER_PATTERN =
  /^(al(f|ph)a|bravo|charlie|delta|echo|foxtrot|golf|hotel|india|juliett?|kilo|lima|mike|november|oscar|papa|quebec|romeo|sierra|tango|uniform|victor|whiske?y|xray|yankee|zulu)$/;
const ZONE_NAME_PREFIX_PATTERN =
  /^(?:EP(?:TSA?|TRA?|[DRP])(?= ?\d)|(?:M?CTR|M?TMA|M?ATZ|TSA|TRA|MRT)(?![A-Z]))/i;

export function isPointItem(item: SearchItem): item is PointItem {
  return item.kind !== 'zone';
}

export function createAerodromeItem(aerodrome: Aerodrome): AerodromeItem {
  const point = createAerodromePoint(aerodrome);
  const codeKey = createKey(point.label);
  return {
    kind: 'aerodrome',
    id: `aerodrome:${aerodrome.id}`,
    category: 'AERODROME',
    label: point.label,
    position: point,
    exactKeys: [codeKey, createKey(aerodrome.name)],
    keys: [codeKey, ...createWordKeys(aerodrome.name)],
    contextKeys: [],
    aerodrome,
    point,
  };
}

export function createNavPointItem(
  navPoint: NavPoint,
  parentAerodromes: Aerodrome[],
): NavPointItem {
  const point = createNavPoint(navPoint);
  const codeKey = createKey(navPoint.code);
  // Charts and typed routes shorten NOVEMBER to N.
  const letterKeys =
    navPoint.kind === 'VFR' && PHONETIC_LETTER_PATTERN.test(codeKey)
      ? [codeKey[0]]
      : [];
  return {
    kind: 'navPoint',
    id: `navPoint:${navPoint.id}`,
    category: 'POINT',
    label: point.label,
    position: point,
    exactKeys: [codeKey, createKey(point.label), ...letterKeys],
    keys: [codeKey, ...createWordKeys(navPoint.name), ...letterKeys],
    contextKeys: parentAerodromes.flatMap(({icao, name}) =>
      createWordKeys(`${icao ?? ''} ${name}`),
    ),
    navPoint,
    parentAerodromes,
    point,
  };
}

/** "EPTS2B" is also found as "TSA 2B" and "TS 2B". */
export function createZoneItem(
  zone: Zone,
  aerodrome: Aerodrome | null,
): ZoneItem {
  const nameWithoutType = zone.name.replace(ZONE_NAME_PREFIX_PATTERN, '');
  const typeNames = [
    zone.sourceTypeName ?? zone.type,
    ...(ZONE_TYPE_SYNONYMS[zone.type] ?? []),
  ];
  const exactKeys = [
    zone.name,
    zone.designator ?? zone.name,
    ...typeNames.map(typeName => `${typeName} ${nameWithoutType}`),
  ].map(createKey);
  return {
    kind: 'zone',
    id: `zone:${zone.id}`,
    category: zone.type,
    label: zone.name,
    position: getBoundingBoxCenter(getGeometryBoundingBox(zone.geometry)),
    exactKeys,
    keys: [
      ...exactKeys,
      ...createWordKeys(zone.name),
      ...createWordKeys(aerodrome?.name ?? ''),
    ],
    contextKeys: [],
    zone,
    aerodrome,
  };
}
