import {userPointSchema} from '@/domain/route/userPoint';

import {createPersistedListAtom} from './persistedAtoms';

export const userPointsAtom = createPersistedListAtom(
  'userPoints',
  userPointSchema,
);
