import {XMLBuilder} from 'fast-xml-parser';

import {getRouteTitle, type Route, type RoutePoint} from '@/domain/route/route';
import {foldText} from '@/domain/text';

export type ExportFormat = 'GPX' | 'FPL';

export interface ExportedFile {
  name: string;
  mimeType: string;
  text: string;
}

type ExportedRoute = Pick<Route, 'name' | 'points' | 'legAltitudesFt'>;

const COORDINATE_DIGITS = 6;
const MAX_FPL_NAME_LENGTH = 25;

function buildXml(document: object): string {
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    format: true,
    suppressEmptyNode: true,
  });
  return builder.build({
    '?xml': {'@version': '1.0', '@encoding': 'UTF-8'},
    ...document,
  });
}

/** Upper-case ASCII words, which file names and Garmin's name field allow. */
function toAsciiWords(text: string): string[] {
  return (
    foldText(text)
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? ['ROUTE']
  );
}

function buildGpx({name, points, legAltitudesFt}: ExportedRoute): string {
  return buildXml({
    gpx: {
      '@version': '1.1',
      '@creator': 'Trawers',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@xmlns:skd': 'http://www.skydemon.aero/gpxextensions',
      rte: {
        name,
        rtept: points.map((point, index) => ({
          '@lat': point.lat.toFixed(COORDINATE_DIGITS),
          '@lon': point.lon.toFixed(COORDINATE_DIGITS),
          name: point.label,
          extensions:
            index < legAltitudesFt.length
              ? {'skd:level': {'@type': 'A', '@value': legAltitudesFt[index]}}
              : undefined,
        })),
      },
    },
  });
}

/** Any point but an ICAO aerodrome is a numbered user waypoint, so that two of one name stay distinct. */
function getFplIdentity(
  point: RoutePoint,
  index: number,
): {identifier: string; type: string} {
  if (point.refKind === 'AERODROME' && /^[A-Z]{4}$/.test(point.label)) {
    return {identifier: point.label, type: 'AIRPORT'};
  }
  const prefix = toAsciiWords(point.label).join('').slice(0, 4);
  return {
    identifier: prefix + String(index + 1).padStart(2, '0'),
    type: 'USER WAYPOINT',
  };
}

function buildFpl({name, points, legAltitudesFt}: ExportedRoute): string {
  const waypoints = points.map((point, index) => {
    const {identifier, type} = getFplIdentity(point, index);
    return {
      identifier,
      type,
      'country-code': type === 'AIRPORT' ? identifier.slice(0, 2) : '',
      lat: point.lat.toFixed(COORDINATE_DIGITS),
      lon: point.lon.toFixed(COORDINATE_DIGITS),
      comment: '',
    };
  });
  return buildXml({
    'flight-plan': {
      '@xmlns': 'http://www8.garmin.com/xmlschemas/FlightPlan/v1',
      '@xmlns:trawers': 'urn:trawers:flight-plan:1',
      'waypoint-table': {
        waypoint: [
          ...new Map(
            waypoints.map(waypoint => [waypoint.identifier, waypoint]),
          ).values(),
        ],
      },
      route: {
        'route-name': toAsciiWords(name)
          .join(' ')
          .slice(0, MAX_FPL_NAME_LENGTH),
        'route-description': name,
        'flight-plan-index': 1,
        'route-point': waypoints.map((waypoint, index) => ({
          'waypoint-identifier': waypoint.identifier,
          'waypoint-type': waypoint.type,
          'waypoint-country-code': waypoint['country-code'],
          // The format has no fields for a full label or a leg altitude.
          extensions: {
            'trawers:label': points[index].label,
            'trawers:leg-altitude-ft': legAltitudesFt[index],
          },
        })),
      },
    },
  });
}

export function exportRoute(
  route: ExportedRoute,
  format: ExportFormat,
): ExportedFile {
  const namedRoute = {...route, name: route.name || getRouteTitle(route)};
  const baseName = toAsciiWords(namedRoute.name).join('-');
  return format === 'GPX'
    ? {
        name: `${baseName}.gpx`,
        mimeType: 'application/gpx+xml',
        text: buildGpx(namedRoute),
      }
    : {
        name: `${baseName}.fpl`,
        mimeType: 'application/xml',
        text: buildFpl(namedRoute),
      };
}
