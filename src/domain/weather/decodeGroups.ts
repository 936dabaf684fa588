import {decodeToken} from './decodeToken';
import {findGroup} from './groups';
import type {Group, GroupKind} from './groups';

/** For each kind, the earlier groups of the same section that it would repeat or contradict. */
const CONFLICTING_KINDS: Partial<Record<GroupKind, GroupKind[]>> = {
  WIND: ['WIND'],
  // Four bare digits after the cloud groups are a damaged group, such as a QNH without its Q.
  VISIBILITY: [
    'CAVOK',
    'VISIBILITY',
    'CLOUD',
    'NO_CLOUD',
    'VERTICAL_VISIBILITY',
    'TEMPERATURE',
    'PRESSURE',
  ],
  TEMPERATURE: ['TEMPERATURE'],
  PRESSURE: ['PRESSURE'],
};

/** Decodes the tokens of one section: an observation, a base forecast or a change group. */
export function decodeGroups(tokens: readonly string[]): Group[] {
  const groups: Group[] = [];
  for (const token of tokens) {
    groups.push(applyContext({...decodeToken(token), token}, groups));
  }
  return groups;
}

function applyContext(group: Group, earlierGroups: readonly Group[]): Group {
  const previousGroup = earlierGroups[earlierGroups.length - 1];
  if (
    group.kind === 'VISIBILITY' &&
    previousGroup?.kind === 'VISIBILITY' &&
    group.visibilityM < previousGroup.visibilityM
  ) {
    return {...group, kind: 'MINIMUM_VISIBILITY', direction: null};
  }
  const hasConflict = CONFLICTING_KINDS[group.kind]?.some(kind =>
    findGroup(earlierGroups, kind),
  );
  return hasConflict ? {kind: 'UNRECOGNIZED', token: group.token} : group;
}
