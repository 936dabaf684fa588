export default {
  title: 'Import route',
  chooseFile: 'Choose file',
  chooseAnother: 'Another file',
  confirm: 'Use this route',
  introTitle: 'Bring a route from another planner',
  introMessage: 'You see its points and altitudes before anything changes.',
  formatsTitle: 'Supported files',
  failureTitle: 'This file cannot be imported',
  routeUnchanged: 'Your current route is unchanged.',
  severalRoutes_one: 'The file holds {{count}} route.',
  severalRoutes_other: 'The file holds {{count}} routes. Choose one.',
  numberedRoute: 'Route {{number}}',
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points',
  replacesRoute: 'Replaces {{title}}. Undo in the planner brings it back.',
  alternateSkipped:
    'The alternate aerodrome is not part of the route, and is not imported.',
  noAltitudes:
    'The file has no planned altitudes. Every leg gets {{altitude}}.',
  matchingUnavailable:
    'Aerodromes and points have not been downloaded, so matches were not checked.',
  matched: 'Matched',
  newUserPoint: 'New user point',
  fileLabel: '“{{label}}” in the file',
  merged: 'Repeated point merged: {{labels}}',
  altitudeReplaced: '{{altitude}} in the file is outside the limits',
  altitudeMissing: 'No altitude in the file',
  exportGpx: 'Export as GPX',
  exportFpl: 'Export as Garmin FPL',
  exportFailed: 'The route could not be shared.',
  problem: {
    unreadableFile:
      'The file could not be opened. If it is in cloud storage, download it first.',
    fileTooLarge:
      'The file is larger than {{maxMegabytes}} MB. A flight plan is usually a few kilobytes.',
    emptyFile: 'The file is empty.',
    notXml:
      'This is not a flight plan file. Export the route as GPX, FPL, KML (not KMZ), PLN, LNMPLN or a SkyDemon flight plan.',
    iniPlan:
      'This is a Flight Simulator 2004 plan in the INI layout. Save it as an XML .pln file or as GPX.',
    unsupportedEncoding:
      'The text encoding of the file is not supported. Save it as UTF-8.',
    entityDeclaration:
      'The file declares XML entities, which no flight plan needs. Export it again from the planner.',
    malformedXml:
      'The file is damaged or incomplete at line {{line}}. Export it again.',
    unknownFormat:
      'This XML file (“{{rootName}}”) is not a supported flight plan format.',
    emptyPlan: 'The flight plan is empty: it has no route points.',
    trackOnly:
      'The file holds a recorded track, not a route. Export the planned route instead.',
    waypointsOnly:
      'The file holds separate waypoints, but no route that joins them.',
    missingCoordinates:
      'Point {{point}} has no coordinates in the file. Export the plan in a format with coordinates, such as GPX.',
    invalidCoordinates: 'The coordinates of point {{point}} are not valid.',
    ambiguousPoint:
      'The file gives several positions for point {{point}}. Export the plan as GPX.',
    tooFewPoints:
      'The route has only one distinct point. It needs at least {{minPoints}}.',
    tooManyPoints:
      'The route has too many points: {{pointCount}}. The limit is {{maxPoints}}.',
  },
};
