import type {ViewportSize} from '@playwright/test';

export const VIEWPORTS = {
  phone: {width: 390, height: 844},
  small: {width: 360, height: 640},
  tablet: {width: 1180, height: 820},
  landscape: {width: 844, height: 390},
  /** Shows most of a scrolling screen at once. */
  tall: {width: 360, height: 1800},
} satisfies Record<string, ViewportSize>;

type ViewportName = keyof typeof VIEWPORTS;

/** Reads a comma-separated list of `options` from the environment variable `variable`. */
export function readFilter<Option extends string>(
  variable: string,
  options: readonly Option[],
  defaults: readonly Option[] = options,
): readonly Option[] {
  const names = process.env[variable]?.split(',') ?? defaults;
  return names.map(name => {
    const option = options.find(candidate => candidate === name);
    if (option === undefined) {
      throw new Error(
        `${variable} contains "${name}"; expected any of ${options.join(', ')}`,
      );
    }
    return option;
  });
}

export const LANGUAGES = readFilter('LANGUAGES', ['en', 'pl']);
export const THEMES = readFilter('THEMES', ['light', 'dark']);
export const VIEWPORT_NAMES = readFilter(
  'VIEWPORTS',
  Object.keys(VIEWPORTS) as ViewportName[],
  ['phone', 'small', 'tablet'],
);
