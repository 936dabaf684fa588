import type {TFunction} from 'i18next';

import {
  MAX_FILE_MEGABYTES,
  type ImportProblem,
} from '@/domain/flightPlan/flightPlan';
import {MAX_POINT_COUNT, MIN_POINT_COUNT} from '@/domain/route/limits';

export function describeImportProblem(
  t: TFunction<'flightPlan'>,
  problem: ImportProblem,
): string {
  const limits = {
    maxMegabytes: MAX_FILE_MEGABYTES,
    minPoints: MIN_POINT_COUNT,
    maxPoints: MAX_POINT_COUNT,
  };
  return t(`problem.${problem.code}`, {replace: {...limits, ...problem}});
}
