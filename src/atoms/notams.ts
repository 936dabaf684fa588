import {z} from 'zod';

import {
  INITIAL_READ_STATE,
  notamReadStateSchema,
} from '@/domain/notam/readState';

import {createPersistedAtom} from './persistedAtoms';

export const notamReadStateAtom = createPersistedAtom(
  'notamReadState',
  notamReadStateSchema,
  INITIAL_READ_STATE,
);

/** The aerodrome by which NOTAMs are filtered while no route exists. */
export const notamAerodromeIdAtom = createPersistedAtom(
  'notamAerodromeId',
  z.string().nullable(),
  null,
);
