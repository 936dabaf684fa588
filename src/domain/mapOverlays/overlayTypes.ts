import type {
  ActivityState,
  AirspaceZone,
  PlanView,
  ZoneIndex,
} from '@/domain/airspace';
import type {Position} from '@/domain/geo';
import type {RoutePoint} from '@/domain/route/route';
import type {Aerodrome, Geometry, NavPoint, ZoneType} from '@/generated';

import type {LayerSettings} from './layerSettings';
import type {MarkerLayout} from './markerLayout';
import type {PolygonShape} from './simplifyGeometry';
import type {EdgeInsets, Viewport} from './viewport';

/** A weather badge on the aerodrome with this ICAO code. */
export interface StationOverlay {
  icao: string;
  label: string;
  tone: 'success' | 'caution' | 'danger' | 'neutral';
}

/** A labelled area that is not a zone, such as a SIGMET. */
export interface AreaOverlay {
  key: string;
  geometry: Geometry;
  label: string;
}

export interface OverlayInput {
  viewport: Viewport;
  /** The edges of the view that controls cover; labels of zones and areas stay out of them. */
  coveredInsets: EdgeInsets;
  layerSettings: LayerSettings;
  /** `null` until the zones are loaded. */
  zoneIndex: ZoneIndex | null;
  planView: PlanView;
  /** These zones and the selected one are drawn whatever the filters and the zoom. */
  conflictZoneIds: ReadonlySet<string>;
  selectedZoneId: string | null;
  /** A position that the screen marks; labels of zones and areas avoid it. */
  selectedPosition: Position | null;
  aerodromes: readonly Aerodrome[];
  /** Drawn before other aerodromes, whatever the filters and the zoom. */
  pinnedAerodromeIds: ReadonlySet<string>;
  fuelAerodromeIds: ReadonlySet<string>;
  /** Includes user points. */
  navPoints: readonly NavPoint[];
  stations: readonly StationOverlay[];
  areas: readonly AreaOverlay[];
  /** Drawn with a heavy edge and without a label. */
  highlightedGeometry: Geometry | null;
  routePoints: readonly RoutePoint[];
  /** Adds a handle for inserting a point to each leg that is long enough on the screen. */
  isRouteEditable: boolean;
  formatZoneLimits: (zone: AirspaceZone) => string;
}

export interface ZoneOverlay {
  zone: AirspaceZone;
  state: ActivityState;
  isSelected: boolean;
  shapes: PolygonShape[];
}

export interface AreaShapes {
  key: string;
  isHighlighted: boolean;
  shapes: PolygonShape[];
}

interface MarkerBase {
  /** Stable across viewports. */
  key: string;
  position: Position;
  layout: MarkerLayout;
}

export interface RoutePointMarker extends MarkerBase {
  kind: 'routePoint';
  pointIndex: number;
  label: string;
}

export interface LegHandleMarker extends MarkerBase {
  kind: 'legHandle';
  legIndex: number;
}

export interface AerodromeMarker extends MarkerBase {
  kind: 'aerodrome';
  aerodrome: Aerodrome;
  label: string;
  station: StationOverlay | null;
  hasFuel: boolean;
}

export interface NavPointMarker extends MarkerBase {
  kind: 'navPoint';
  navPoint: NavPoint;
  label: string;
}

export interface AreaLabelMarker extends MarkerBase {
  kind: 'areaLabel';
  /** `null` for an area that is not a zone. */
  zoneType: ZoneType | null;
  isInactive: boolean;
  lines: string[];
}

export type MarkerOverlay =
  | RoutePointMarker
  | LegHandleMarker
  | AerodromeMarker
  | NavPointMarker
  | AreaLabelMarker;

export interface MapOverlays {
  zones: ZoneOverlay[];
  areas: AreaShapes[];
  markers: MarkerOverlay[];
  /** Zones in view that the polygon limit left out. */
  omittedZoneCount: number;
}
