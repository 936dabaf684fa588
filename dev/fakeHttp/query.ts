import type {Request} from 'express';

/** The upper-case values of a comma-separated query parameter; undefined if it is absent. */
export function readCodeList(
  request: Request,
  name: string,
): string[] | undefined {
  const value = request.query[name];
  return typeof value === 'string' ? value.toUpperCase().split(',') : undefined;
}
