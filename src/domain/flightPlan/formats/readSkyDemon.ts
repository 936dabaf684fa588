import {createDmsPoint, parseDecimal} from '../fileValues';
import type {FileRoute} from '../flightPlan';
import {findAll, getLocalName, listChildren, type XmlElement} from '../xml';

/** Feet or `FL55`. A leg's `MSL` stands for the route's level, and gives `null`. */
function parseLevelFt(level: string | undefined): number | null {
  const flightLevel = /^FL ?(\d+)$/i.exec(level ?? '');
  return flightLevel ? Number(flightLevel[1]) * 100 : parseDecimal(level);
}

export function readSkyDemon(root: XmlElement): FileRoute[] {
  const namesByPosition = new Map(
    findAll(root, 'WaypointNameHints', 'Hint').map(({attributes}) => [
      attributes.Location,
      attributes.Name,
    ]),
  );

  return listChildren(root)
    .filter(element =>
      ['PrimaryRoute', 'Route'].includes(getLocalName(element)),
    )
    .map(route => {
      const legs = findAll(route, 'RhumbLineRoute');
      const positions =
        legs.length === 0
          ? []
          : [route.attributes.Start, ...legs.map(leg => leg.attributes.To)];
      return {
        name: null,
        points: positions.map((position, index) =>
          createDmsPoint(
            namesByPosition.get(position) ?? null,
            index,
            position,
          ),
        ),
        legAltitudesFt: legs.map(
          leg =>
            parseLevelFt(leg.attributes.Level) ??
            parseLevelFt(route.attributes.Level),
        ),
        hasAlternate: findAll(route, 'Alternate').length > 0,
      };
    });
}
