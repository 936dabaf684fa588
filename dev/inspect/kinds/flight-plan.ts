import {readFileSync} from 'node:fs';

import {
  getImportProblem,
  ImportError,
  type FileRoute,
} from '@/domain/flightPlan/flightPlan';
import {parseFlightPlan} from '@/domain/flightPlan/parseFlightPlan';
import {previewImport} from '@/domain/flightPlan/previewImport';
import {buildSearchIndex} from '@/domain/search/searchIndex';
import {i18n} from '@/i18n';
import {describeImportProblem} from '@/i18n/describeImportProblem';

import {resolveInputPath} from '../inputPath';

function assertImportableRoute(routes: FileRoute[]): void {
  const emptyIndex = buildSearchIndex({
    aerodromes: [],
    navPoints: [],
    zones: [],
  });
  const previews = routes.map(route => previewImport(route, emptyIndex));
  if (!previews[0].ok && previews.every(preview => !preview.ok)) {
    throw new ImportError(previews[0].problem);
  }
}

export default function inspectFlightPlan(path: string): {
  routes: Pick<FileRoute, 'points' | 'legAltitudesFt'>[];
} {
  try {
    const routes = parseFlightPlan(readFileSync(resolveInputPath(path)));
    assertImportableRoute(routes);
    return {
      routes: routes.map(({points, legAltitudesFt}) => ({
        points,
        legAltitudesFt,
      })),
    };
  } catch (error) {
    throw new Error(
      describeImportProblem(
        i18n.getFixedT('en', 'flightPlan'),
        getImportProblem(error),
      ),
    );
  }
}
