import {z} from 'zod';

import {createPersistedAtom} from './persistedAtoms';

/** Smallest first. */
export const PROFILE_SIZES = ['COLLAPSED', 'NORMAL', 'EXPANDED'] as const;
export type ProfileSize = (typeof PROFILE_SIZES)[number];

export const profileSizeAtom = createPersistedAtom<ProfileSize>(
  'profileSize',
  z.enum(PROFILE_SIZES),
  'NORMAL',
);
