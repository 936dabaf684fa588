/** Markers are always drawn above polygons and polylines. */
export const PATH_Z_INDICES = {
  faintZone: 1,
  zone: 2,
  selectedZone: 3,
  routeCasing: 4,
  route: 5,
  live: 6,
};

export const MARKER_Z_INDICES = {
  areaLabel: 1,
  navPoint: 2,
  aerodrome: 3,
  legHandle: 4,
  routePoint: 5,
  live: 6,
};
