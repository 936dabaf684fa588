import {isSamePosition} from '@/domain/route/routePoint';

import {createDecimalPoint, repeatForLegs} from '../fileValues';
import {ImportError, type FilePoint, type FileRoute} from '../flightPlan';
import {findDescendants, getText, type XmlElement} from '../xml';

const TUPLE_LENGTH = 3;
/** A longer line is refused later, so its points need no names. */
const MAX_NAMED_POINT_COUNT = 200;

/** Tuples are `lon,lat[,altitude]`. The standard separates them with white space; some tools use commas. */
function readCoordinates(
  geometry: XmlElement,
  label: string | null,
): FilePoint[] {
  const tuples = (getText(geometry, 'coordinates') ?? '')
    .replace(/,\s+/g, ',')
    .split(/\s+/)
    .flatMap(group => {
      const values = group.split(',').filter(value => value !== '');
      return Array.from(
        {length: Math.ceil(values.length / TUPLE_LENGTH)},
        (_, index) =>
          values.slice(index * TUPLE_LENGTH, (index + 1) * TUPLE_LENGTH),
      );
    });
  return tuples.map(([lon, lat], index) =>
    createDecimalPoint(label, index, lat, lon),
  );
}

/** A line has no point names; they come from the point placemarks at the same positions. */
function addLabels(points: FilePoint[], namedPoints: FilePoint[]): FilePoint[] {
  if (points.length > MAX_NAMED_POINT_COUNT) {
    return points;
  }
  return points.map(point => ({
    ...point,
    label:
      namedPoints.find(named => isSamePosition(named, point))?.label ?? null,
  }));
}

export function readKml(root: XmlElement): FileRoute[] {
  const placemarks = findDescendants(root, 'Placemark');
  const namedPoints = placemarks.flatMap(placemark =>
    findDescendants(placemark, 'Point').flatMap(point =>
      readCoordinates(point, getText(placemark, 'name')),
    ),
  );
  const lines = placemarks.flatMap(placemark =>
    findDescendants(placemark, 'LineString').map(line => ({
      line,
      name: getText(placemark, 'name'),
    })),
  );

  if (lines.length === 0 && findDescendants(root, 'Track').length > 0) {
    throw new ImportError({code: 'trackOnly'});
  }
  if (lines.length === 0 && namedPoints.length > 0) {
    throw new ImportError({code: 'waypointsOnly'});
  }
  const documentName =
    lines.length === 1 ? getText(root, 'Document', 'name') : null;
  return lines.map(({line, name}) => {
    const points = addLabels(readCoordinates(line, null), namedPoints);
    // The third value of a tuple is a drawing height, not a planned altitude.
    return {
      name: documentName ?? name,
      points,
      legAltitudesFt: repeatForLegs(points, null),
      hasAlternate: false,
    };
  });
}
