import {createDecimalPoint, parseDecimal} from '../fileValues';
import {ImportError, type FileRoute} from '../flightPlan';
import {findAll, getText, type XmlElement} from '../xml';

/**
 * SkyDemon's extension gives the level of the leg that starts at a point. `ele` is ignored: depending
 * on the tool it is the planned altitude, the aerodrome's elevation or the terrain.
 */
function readLevelFt(point: XmlElement): number | null {
  const attributes = findAll(point, 'extensions', 'level')[0]?.attributes;
  const value = parseDecimal(attributes?.value);
  return value !== null && attributes.type === 'F' ? value * 100 : value;
}

export function readGpx(root: XmlElement): FileRoute[] {
  const routes = findAll(root, 'rte');
  if (routes.length === 0 && findAll(root, 'trk').length > 0) {
    throw new ImportError({code: 'trackOnly'});
  }
  if (routes.length === 0 && findAll(root, 'wpt').length > 0) {
    throw new ImportError({code: 'waypointsOnly'});
  }
  return routes.map(route => {
    const points = findAll(route, 'rtept');
    return {
      name: getText(route, 'name') ?? getText(root, 'metadata', 'name'),
      points: points.map((point, index) =>
        createDecimalPoint(
          getText(point, 'name') ?? getText(point, 'sym'),
          index,
          point.attributes.lat,
          point.attributes.lon,
        ),
      ),
      legAltitudesFt: points.slice(0, -1).map(readLevelFt),
      hasAlternate: false,
    };
  });
}
