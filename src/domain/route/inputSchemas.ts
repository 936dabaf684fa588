import {z} from 'zod';

import {
  parseAltitudeFt,
  parseSpeedKt,
} from '@/domain/coordinates/parseQuantity';

import {isValidAltitude, isValidCruiseSpeed} from './limits';

// Schemas of typed text, shared by every form. Messages are translation keys.

export const altitudeInputSchema = z
  .string()
  .transform(parseAltitudeFt)
  .pipe(
    z.number('altitudeInvalid').refine(isValidAltitude, 'altitudeOutOfRange'),
  );

export const speedInputSchema = z
  .string()
  .transform(parseSpeedKt)
  .pipe(z.number('speedInvalid').refine(isValidCruiseSpeed, 'speedOutOfRange'));

/** Blank text means no override. */
function makeOptional(
  schema: z.ZodType<number, string>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export const overridesFormSchema = z.object({
  cruiseKt: makeOptional(speedInputSchema),
  altitudeFt: makeOptional(altitudeInputSchema),
});
