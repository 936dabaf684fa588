import {z} from 'zod';

import type {AltitudeUnit, SpeedUnit, Units} from '@/domain/units';
import {parseAltitudeFt, parseSpeedKt} from '@/domain/units/parseQuantity';

import {isValidAltitude, isValidCruiseSpeed} from './limits';

// Schemas of typed text, shared by every form. Messages are translation keys.

export function createAltitudeInputSchema(
  unit: AltitudeUnit,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => parseAltitudeFt(text, unit))
    .pipe(
      z.number('altitudeInvalid').refine(isValidAltitude, 'altitudeOutOfRange'),
    );
}

export function createSpeedInputSchema(
  unit: SpeedUnit,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => parseSpeedKt(text, unit))
    .pipe(
      z.number('speedInvalid').refine(isValidCruiseSpeed, 'speedOutOfRange'),
    );
}

/** Blank text means no override. */
function makeOptional(
  schema: z.ZodType<number, string>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createOverridesFormSchema({
  speedUnit,
  altitudeUnit,
}: Units): z.ZodType<
  {cruiseKt: number | null; altitudeFt: number | null},
  {cruiseKt: string; altitudeFt: string}
> {
  return z.object({
    cruiseKt: makeOptional(createSpeedInputSchema(speedUnit)),
    altitudeFt: makeOptional(createAltitudeInputSchema(altitudeUnit)),
  });
}
