import {atom} from 'jotai';
import {z} from 'zod';

import {createPersistedAtom} from './persistedAtoms';

const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** The token is gone, but the account's queued reports still wait for its next sign-in. */
  isSessionExpired: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

/** The token itself is only in the keychain. */
export const accountAtom = createPersistedAtom(
  'account',
  accountSchema.nullable(),
  null,
);

/** `null` when signed out, or when the session has expired. */
export const signedInUserIdAtom = atom(get => {
  const account = get(accountAtom);
  return account === null || account.isSessionExpired ? null : account.userId;
});
