import {createDecimalPoint, parseDecimal, repeatForLegs} from '../fileValues';
import type {FileRoute} from '../flightPlan';
import {findAll, getText, type XmlElement} from '../xml';

export function readLittleNavmap(root: XmlElement): FileRoute[] {
  return findAll(root, 'Flightplan').map(plan => {
    const points = findAll(plan, 'Waypoints', 'Waypoint').map(
      (waypoint, index) => {
        const position = findAll(waypoint, 'Pos')[0]?.attributes;
        return createDecimalPoint(
          getText(waypoint, 'Ident'),
          index,
          position?.Lat,
          position?.Lon,
        );
      },
    );
    return {
      name: null,
      points,
      // A point's own Alt is a computed climb or descent altitude, not a leg altitude.
      legAltitudesFt: repeatForLegs(
        points,
        parseDecimal(getText(plan, 'Header', 'CruisingAlt')),
      ),
      hasAlternate: findAll(plan, 'Alternates', 'Alternate').length > 0,
    };
  });
}
