import {z} from 'zod';

import {
  createAltitudeInputSchema,
  createSpeedInputSchema,
} from '@/domain/route/inputSchemas';
import type {Units} from '@/domain/units';

import {type Aircraft, SILHOUETTES} from './aircraft';

const MAX_REGISTRATION_LENGTH = 12;
const MAX_TYPE_LENGTH = 40;

export type AircraftValues = Omit<Aircraft, 'id' | 'createdAt' | 'isDeleted'>;

export type AircraftFormInput = Omit<
  AircraftValues,
  'cruiseKt' | 'defaultAltFt'
> & {cruiseKt: string; defaultAltFt: string};

/** Messages are translation keys. */
export function createAircraftFormSchema({
  speedUnit,
  altitudeUnit,
}: Units): z.ZodType<AircraftValues, AircraftFormInput> {
  return z.object({
    registration: z
      .string()
      .trim()
      .toUpperCase()
      .min(1, 'registrationRequired')
      .max(MAX_REGISTRATION_LENGTH, 'registrationTooLong'),
    type: z
      .string()
      .trim()
      .min(1, 'typeRequired')
      .max(MAX_TYPE_LENGTH, 'typeTooLong'),
    cruiseKt: createSpeedInputSchema(speedUnit),
    defaultAltFt: createAltitudeInputSchema(altitudeUnit),
    silhouette: z.enum(SILHOUETTES),
  });
}
