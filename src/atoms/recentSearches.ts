import {z} from 'zod';

import {createPersistedAtom} from './persistedAtoms';

/** `SearchItem` ids, newest first. */
export const recentSearchIdsAtom = createPersistedAtom(
  'recentSearchIds',
  z.array(z.string()),
  [],
);
