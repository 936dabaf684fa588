import {parseArgs} from 'node:util';

import {resolveArgumentPath} from './paths';
import {SetupError} from './runMain';

const USAGE =
  'Usage: npm run dev -- [--live | --dataset DIRECTORY | --fake-api] [--backend-only]';

const FLAGS = {
  live: {type: 'boolean'},
  dataset: {type: 'string'},
  'fake-api': {type: 'boolean'},
  'backend-only': {type: 'boolean'},
} as const;

export type DataSource =
  {mode: 'sample' | 'live' | 'fake-api'} | {mode: 'dataset'; directory: string};

export interface StartOptions {
  dataSource: DataSource;
  isBackendOnly: boolean;
}

function parseFlags(
  args: string[],
): ReturnType<typeof parseArgs<{options: typeof FLAGS}>>['values'] {
  try {
    return parseArgs({args, options: FLAGS}).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. ${USAGE}`);
  }
}

export function parseStartOptions(args: string[]): StartOptions {
  const flags = parseFlags(args);
  const dataSources: DataSource[] = [
    ...(['live', 'fake-api'] as const)
      .filter(mode => flags[mode])
      .map(mode => ({mode})),
    ...(flags.dataset === undefined
      ? []
      : [
          {
            mode: 'dataset' as const,
            directory: resolveArgumentPath(flags.dataset),
          },
        ]),
  ];
  if (dataSources.length > 1) {
    throw new SetupError(`Choose one data mode. ${USAGE}`);
  }
  return {
    dataSource: dataSources[0] ?? {mode: 'sample'},
    isBackendOnly: flags['backend-only'] ?? false,
  };
}
