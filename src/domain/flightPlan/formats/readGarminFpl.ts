import {groupBy} from '@/domain/collections/groupBy';

import {createDecimalPoint, parseDecimal} from '../fileValues';
import {ImportError, type FilePoint, type FileRoute} from '../flightPlan';
import {findAll, getText, type XmlElement} from '../xml';

/** A route point names its table entry by the same three fields, prefixed with `waypoint-`. */
function getWaypointKey(element: XmlElement, prefix: '' | 'waypoint-'): string {
  return ['identifier', 'type', 'country-code']
    .map(field => getText(element, prefix + field) ?? '')
    .join('|');
}

function readPoints(
  routePoints: XmlElement[],
  entriesByKey: Map<string, XmlElement[]>,
): FilePoint[] {
  const referencesByKey = groupBy(routePoints, routePoint =>
    getWaypointKey(routePoint, 'waypoint-'),
  );

  return routePoints.map((routePoint, index) => {
    const key = getWaypointKey(routePoint, 'waypoint-');
    const label =
      getText(routePoint, 'extensions', 'label') ??
      getText(routePoint, 'waypoint-identifier');
    const entries = entriesByKey.get(key) ?? [];
    const references = referencesByKey.get(key)!;
    const readEntry = (entry?: XmlElement): FilePoint =>
      createDecimalPoint(
        label,
        index,
        getText(entry, 'lat'),
        getText(entry, 'lon'),
      );

    // Some tools write one entry per route point, so two points of the same name pair up in order.
    if (entries.length === references.length) {
      return readEntry(entries[references.indexOf(routePoint)]);
    }
    const point = readEntry(entries[0]);
    if (
      entries
        .map(readEntry)
        .some(({lat, lon}) => lat !== point.lat || lon !== point.lon)
    ) {
      throw new ImportError({
        code: 'ambiguousPoint',
        point: label ?? String(index + 1),
      });
    }
    return point;
  });
}

export function readGarminFpl(root: XmlElement): FileRoute[] {
  const entriesByKey = groupBy(
    findAll(root, 'waypoint-table', 'waypoint'),
    entry => getWaypointKey(entry, ''),
  );
  const cruiseAltitudeFt = parseDecimal(
    getText(root, 'flight-data', 'altitude-ft'),
  );

  return findAll(root, 'route').map(route => {
    const routePoints = findAll(route, 'route-point');
    return {
      name: getText(route, 'route-description') ?? getText(route, 'route-name'),
      points: readPoints(routePoints, entriesByKey),
      legAltitudesFt: routePoints
        .slice(0, -1)
        .map(
          point =>
            parseDecimal(getText(point, 'extensions', 'leg-altitude-ft')) ??
            cruiseAltitudeFt,
        ),
      hasAlternate: false,
    };
  });
}
