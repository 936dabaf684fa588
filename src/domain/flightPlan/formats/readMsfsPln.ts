import {createDmsPoint, parseDecimal, repeatForLegs} from '../fileValues';
import type {FilePoint, FileRoute} from '../flightPlan';
import {findAll, getText, type XmlElement} from '../xml';

/** `N53° 58' 45.00",E10° 17' 20.00",+005000.00`: the third field is an altitude. */
function createWorldPoint(
  label: string | null,
  index: number,
  worldPosition: string | null,
): FilePoint {
  return createDmsPoint(label, index, worldPosition?.split(',', 2).join(' '));
}

/** The 2024 edition leaves departure and destination out of the waypoints. */
function readUnlistedAerodrome(
  plan: XmlElement,
  end: 'Departure' | 'Destination',
  endWaypoint: XmlElement | undefined,
): FilePoint[] {
  const identifier = getText(plan, `${end}ID`);
  const isListed =
    getText(endWaypoint, 'ATCWaypointType') === 'Airport' ||
    endWaypoint?.attributes.id === identifier;
  return identifier === null || isListed
    ? []
    : [createWorldPoint(identifier, 0, getText(plan, `${end}LLA`))];
}

export function readMsfsPln(root: XmlElement): FileRoute[] {
  return findAll(root, 'FlightPlan.FlightPlan').map(plan => {
    const waypoints = findAll(plan, 'ATCWaypoint');
    const points = [
      ...readUnlistedAerodrome(plan, 'Departure', waypoints[0]),
      ...waypoints.map((waypoint, index) =>
        createWorldPoint(
          waypoint.attributes.id || getText(waypoint, 'ICAO', 'ICAOIdent'),
          index,
          getText(waypoint, 'WorldPosition'),
        ),
      ),
      ...readUnlistedAerodrome(
        plan,
        'Destination',
        waypoints[waypoints.length - 1],
      ),
    ];
    return {
      name: getText(plan, 'Title'),
      points,
      legAltitudesFt: repeatForLegs(
        points,
        parseDecimal(getText(plan, 'CruisingAlt')),
      ),
      hasAlternate: false,
    };
  });
}
