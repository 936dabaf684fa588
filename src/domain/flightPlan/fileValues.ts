import {parseCoordinates} from '@/domain/coordinates/parseCoordinates';

import {filePointSchema, ImportError, type FilePoint} from './flightPlan';

type OptionalText = string | null | undefined;

/** Tools on a Polish system can write a decimal comma. `null` for blank or non-numeric text. */
export function parseDecimal(text: OptionalText): number | null {
  const value = text?.trim() ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** `index` identifies an unnamed point in an error. */
export function createDecimalPoint(
  label: string | null,
  index: number,
  latText: OptionalText,
  lonText: OptionalText,
): FilePoint {
  const result = filePointSchema.safeParse({
    label,
    lat: parseDecimal(latText),
    lon: parseDecimal(lonText),
  });
  if (!result.success) {
    throw createCoordinateError(label, index, Boolean(latText && lonText));
  }
  return result.data;
}

/** For a position in degrees, minutes and seconds with hemisphere letters. */
export function createDmsPoint(
  label: string | null,
  index: number,
  positionText: OptionalText,
): FilePoint {
  const result = parseCoordinates(positionText ?? '');
  if (!result.ok) {
    throw createCoordinateError(label, index, Boolean(positionText));
  }
  return {label, ...result.position};
}

export function repeatForLegs(
  points: FilePoint[],
  altitudeFt: number | null,
): (number | null)[] {
  return points.slice(1).map(() => altitudeFt);
}

function createCoordinateError(
  label: string | null,
  index: number,
  hasText: boolean,
): ImportError {
  return new ImportError({
    code: hasText ? 'invalidCoordinates' : 'missingCoordinates',
    point: label ?? String(index + 1),
  });
}
