import type {Position} from '@/domain/geo';
import type {NavPoint} from '@/generated';

/** The one sheet that is open over the map. */
export type MapSheet =
  | {kind: 'zones'; position: Position; selectedZoneId: string | null}
  | {kind: 'navPoint'; navPoint: NavPoint}
  | {kind: 'routePoint'; pointIndex: number}
  | {kind: 'saveUserPoint'; position: Position}
  | {kind: 'renameUserPoint'; navPoint: NavPoint}
  | {kind: 'deleteUserPoint'; navPoint: NavPoint};

/** Of the window's height; the map stays usable above the zone sheet. */
export const ZONE_SHEET_HEIGHT_FRACTION = 0.58;
