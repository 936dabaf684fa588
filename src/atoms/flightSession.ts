import {z} from 'zod';

import {flightSessionSchema} from '@/domain/flightTracking/session';

import {createPersistedAtom} from './persistedAtoms';

export const storedFlightSessionAtom = createPersistedAtom(
  'flightSession',
  flightSessionSchema.nullable(),
  null,
);

/** When Fly mode last recorded movement or a choice of the pilot. */
export const flightActiveMsAtom = createPersistedAtom(
  'flightActiveMs',
  z.number(),
  0,
);
