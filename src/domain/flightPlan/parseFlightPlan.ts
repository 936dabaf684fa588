import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

import {assertFileSize, ImportError, type FileRoute} from './flightPlan';
import {readGarminFpl} from './formats/readGarminFpl';
import {readGpx} from './formats/readGpx';
import {readKml} from './formats/readKml';
import {readLittleNavmap} from './formats/readLittleNavmap';
import {readMsfsPln} from './formats/readMsfsPln';
import {readSkyDemon} from './formats/readSkyDemon';
import {getLocalName, parseRootElement, type XmlElement} from './xml';

const READERS_BY_ROOT_NAME = new Map<string, (root: XmlElement) => FileRoute[]>(
  [
    ['DivelementsFlightPlanner', readSkyDemon],
    ['flight-plan', readGarminFpl],
    ['gpx', readGpx],
    ['LittleNavmap', readLittleNavmap],
    ['SimBase.Document', readMsfsPln],
    ['kml', readKml],
  ],
);

function assertXmlText(text: string): void {
  if (text === '') {
    throw new ImportError({code: 'emptyFile'});
  }
  if (!text.startsWith('<')) {
    throw new ImportError({
      code: /^\[flightplan\]/i.test(text) ? 'iniPlan' : 'notXml',
    });
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new ImportError({code: 'unsupportedEncoding'});
  }
  if (text.includes('<!ENTITY')) {
    throw new ImportError({code: 'entityDeclaration'});
  }
}

/** Returns the file's non-empty routes, in file order. Throws `ImportError`. */
export function parseFlightPlan(bytes: Uint8Array): FileRoute[] {
  assertFileSize(bytes.length);
  const text = legacyHookDecode(bytes).trim();
  assertXmlText(text);

  const root = parseRootElement(text);
  const readRoutes = READERS_BY_ROOT_NAME.get(getLocalName(root));
  if (readRoutes === undefined) {
    throw new ImportError({
      code: 'unknownFormat',
      rootName: getLocalName(root),
    });
  }
  const routes = readRoutes(root).filter(route => route.points.length > 0);
  if (routes.length === 0) {
    throw new ImportError({code: 'emptyPlan'});
  }
  return routes;
}
