import {atom} from 'jotai';
import {z} from 'zod';

import {ALTITUDE_UNITS, DISTANCE_UNITS, SPEED_UNITS} from '@/domain/units';

import {createPersistedAtom} from './persistedAtoms';

// Each field falls back on its own, so one unreadable value resets no other setting.
const settingsSchema = z.object({
  disclaimerAcceptedAt: z.iso.datetime().nullable().catch(null),
  isOnboardingComplete: z.boolean().catch(false),
  selectedPlan: z.enum(['AUP', 'UUP', 'NEXT_AUP']).nullable().catch(null),
  mode: z.enum(['PLAN', 'FLY']).catch('PLAN'),
  diagnosticsOptIn: z.boolean().catch(true),
  language: z.enum(['system', 'en', 'pl']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  distanceUnit: z.enum(DISTANCE_UNITS).catch('NM'),
  speedUnit: z.enum(SPEED_UNITS).catch('kt'),
  altitudeUnit: z.enum(ALTITUDE_UNITS).catch('ft'),
});

export type Settings = z.infer<typeof settingsSchema>;

const storedSettingsAtom = createPersistedAtom(
  'settings',
  settingsSchema,
  settingsSchema.parse({}),
);

/** Writing merges the given fields into the settings. */
export const settingsAtom = atom(
  get => get(storedSettingsAtom),
  (_get, set, changes: Partial<Settings>) =>
    set(storedSettingsAtom, settings => ({...settings, ...changes})),
);
