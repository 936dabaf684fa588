import {z} from 'zod';

import {
  altitudeInputSchema,
  speedInputSchema,
} from '@/domain/route/inputSchemas';

import {SILHOUETTES} from './aircraft';

export const MAX_REGISTRATION_LENGTH = 12;
export const MAX_TYPE_LENGTH = 40;

/** Messages are translation keys. */
export const aircraftFormSchema = z.object({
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
  cruiseKt: speedInputSchema,
  defaultAltFt: altitudeInputSchema,
  silhouette: z.enum(SILHOUETTES),
});

export type AircraftFormInput = z.input<typeof aircraftFormSchema>;
export type AircraftValues = z.output<typeof aircraftFormSchema>;
