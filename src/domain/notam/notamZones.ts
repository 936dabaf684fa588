import {
  type AirspaceZone,
  type NotamAnnouncement,
  type NotamOutline,
  type Plan,
  UNLIMITED_FT,
  type VerticalLimits,
} from '@/domain/airspace';
import type {Geometry, Notam, ZoneType} from '@/generated';

import {getNotamCategory} from './category';
import {listEffectivePeriods} from './schedule';

/** Restrictions (R) and warnings (W), except triggers, deactivations and cancellations. */
const AREA_Q_CODE_PATTERN = /^Q[RW][A-Z](?!TT|CD|CN)[A-Z]{2}$/;
const USE_PLAN_PATTERN = /ACCORDING\s+TO\s+(?:THE\s+)?(?:AUP|AIRSPACE\s+USE)/;
/** Item E names its subject before the first coordinate, and other zones after `EXC`. */
const HEADING_END_PATTERN = /\bEXC|\d{6}/;
/** `EPD25` of `EPD25A`; an ATZ has none. */
const DESIGNATOR_STEM_PATTERN = /^EP[A-Z]+\d+/;
/** A wider Q-line circle says too little about where the activity is. */
const MAX_APPROXIMATE_RADIUS_NM = 10;

const ZONE_TYPES_BY_SUBJECT: Partial<Record<string, ZoneType>> = {
  RP: 'P',
  RD: 'D',
  RR: 'R',
  RT: 'R',
};

function isRestriction({qCode}: Notam): boolean {
  return qCode?.[1] === 'R';
}

function isActivation({qCode}: Notam): boolean {
  return qCode?.endsWith('CA') ?? false;
}

function followsUsePlan(notam: Notam): boolean {
  return isRestriction(notam) && USE_PLAN_PATTERN.test(notam.text);
}

/** The zones that a restriction is about, without those that it only mentions. */
function listSubjectDesignators(notam: Notam): string[] {
  if (!isRestriction(notam)) {
    return [];
  }
  const heading = notam.text.split(HEADING_END_PATTERN)[0].replace(/\s/g, '');
  return notam.zoneDesignators.filter(designator => {
    const stem = DESIGNATOR_STEM_PATTERN.exec(designator)?.[0];
    return stem !== undefined && heading.includes(stem);
  });
}

/** A missing limit is the surface, or unlimited. */
function getLimits({lower, upper}: Notam): VerticalLimits {
  return {
    lowerFt: lower?.ft ?? 0,
    lowerRef: lower?.ref ?? 'AGL',
    upperFt: upper?.ft ?? UNLIMITED_FT,
    upperRef: upper?.ref ?? 'FL',
  };
}

function getOutline({exactGeometry, qCircle}: Notam): NotamOutline {
  if (exactGeometry) {
    return 'EXACT';
  }
  return qCircle && qCircle.radiusNm <= MAX_APPROXIMATE_RADIUS_NM
    ? 'APPROXIMATE'
    : 'WIDE';
}

function getZoneType(notam: Notam, designator: string | null): ZoneType {
  if (!isRestriction(notam)) {
    return 'OTHER';
  }
  const subject = notam.qCode?.slice(1, 3) ?? '';
  return followsUsePlan(notam) || designator?.startsWith('EPTR')
    ? 'TRA'
    : (ZONE_TYPES_BY_SUBJECT[subject] ?? 'TRA');
}

function createNotamZone(
  notam: Notam,
  geometry: Geometry,
  designator: string | null,
  id: string,
): AirspaceZone {
  const outline = getOutline(notam);
  return {
    ...getLimits(notam),
    id,
    name: designator ?? `NOTAM ${notam.id}`,
    designator,
    type: getZoneType(notam, designator),
    sourceTypeName: null,
    class: null,
    activity: null,
    geometry,
    frequencies: [],
    remarks: null,
    activeFromUtc: null,
    activeUntilUtc: null,
    notam: {
      id: notam.id,
      qCode: notam.qCode,
      outline,
      periods:
        outline === 'EXACT' && followsUsePlan(notam)
          ? null
          : listEffectivePeriods(notam),
    },
  };
}

function createAnnouncement(notam: Notam): NotamAnnouncement {
  return {
    id: notam.id,
    limits: getLimits(notam),
    periods:
      isActivation(notam) && !followsUsePlan(notam)
        ? listEffectivePeriods(notam)
        : [],
  };
}

/** By designator, the ids under which `plans` reserve zones that are not in `zones`. */
function findUnlocatedZoneIds(
  zones: readonly AirspaceZone[],
  plans: readonly Plan[],
): Map<string | null, string> {
  const locatedIds = new Set(zones.map(zone => zone.id));
  return new Map(
    plans
      .flatMap(plan => [...plan.reservationsByZoneId])
      .filter(([zoneId]) => !locatedIds.has(zoneId))
      .map(([zoneId, [{designator}]]) => [designator, zoneId]),
  );
}

/**
 * Adds the areas of the restriction and warning NOTAMs that are unexpired at `timeMs`. A NOTAM
 * that only announces zones of `zones` is attached to them. An area that `plans` reserve without
 * geometry takes the id of those reservations.
 */
export function addNotamZones(
  zones: readonly AirspaceZone[],
  notams: readonly Notam[],
  plans: readonly Plan[],
  timeMs: number,
): AirspaceZone[] {
  const listedDesignators = new Set(zones.map(zone => zone.designator));
  const unlocatedZoneIds = findUnlocatedZoneIds(zones, plans);
  const announcementsByDesignator = new Map<
    string | null,
    NotamAnnouncement[]
  >();
  const notamZones: AirspaceZone[] = [];
  for (const notam of notams) {
    if (
      !AREA_Q_CODE_PATTERN.test(notam.qCode ?? '') ||
      getNotamCategory(notam, timeMs) === null
    ) {
      continue;
    }
    const designators = listSubjectDesignators(notam);
    const isAnnouncement =
      designators.length > 0 &&
      designators.every(designator => listedDesignators.has(designator)) &&
      (isActivation(notam) || !notam.exactGeometry);
    if (isAnnouncement) {
      designators.forEach(designator =>
        announcementsByDesignator.set(designator, [
          ...(announcementsByDesignator.get(designator) ?? []),
          createAnnouncement(notam),
        ]),
      );
    } else if (notam.geometry) {
      const designator = designators.length === 1 ? designators[0] : null;
      const reservedId = notam.exactGeometry
        ? unlocatedZoneIds.get(designator)
        : undefined;
      const id = reservedId ?? `notam-${notam.id}`;
      notamZones.push(createNotamZone(notam, notam.geometry, designator, id));
      if (reservedId !== undefined) {
        unlocatedZoneIds.delete(designator);
      }
    }
  }
  const announcedZones = zones.map(zone => {
    const announcements = announcementsByDesignator.get(zone.designator);
    return announcements ? {...zone, announcements} : zone;
  });
  return [...announcedZones, ...notamZones];
}
