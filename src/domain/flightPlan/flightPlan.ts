import {z} from 'zod';

import {positionSchema} from '@/domain/route/route';

export const MAX_FILE_MEGABYTES = 5;

export const filePointSchema = positionSchema.extend({
  label: z.string().nullable(),
});

/** A route as its file states it: not matched, and not checked against the planner's limits. */
export interface FileRoute {
  name: string | null;
  points: FilePoint[];
  /** `null` where the file gives no planned altitude. */
  legAltitudesFt: (number | null)[];
  hasAlternate: boolean;
}

export type FilePoint = z.infer<typeof filePointSchema>;

export type ImportProblem =
  | {
      code:
        | 'unreadableFile'
        | 'fileTooLarge'
        | 'emptyFile'
        | 'notXml'
        | 'iniPlan'
        | 'unsupportedEncoding'
        | 'entityDeclaration'
        | 'emptyPlan'
        | 'trackOnly'
        | 'waypointsOnly'
        | 'tooFewPoints';
    }
  | {code: 'malformedXml'; line: number}
  | {code: 'unknownFormat'; rootName: string}
  | {
      code: 'missingCoordinates' | 'invalidCoordinates' | 'ambiguousPoint';
      point: string;
    }
  | {code: 'tooManyPoints'; pointCount: number};

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(`Flight plan import failed: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportError({code: 'fileTooLarge'});
  }
}

/** Any failure but an `ImportError` comes from reading the file. */
export function getImportProblem(error: unknown): ImportProblem {
  return error instanceof ImportError
    ? error.problem
    : {code: 'unreadableFile'};
}
