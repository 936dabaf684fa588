import {atom} from 'jotai';

import type {Position} from '@/domain/geo';
import type {Geometry} from '@/generated';

export type MapFocus =
  | {kind: 'zone'; zoneId: string}
  | {kind: 'point'; position: Position; label: string}
  | {kind: 'geometry'; geometry: Geometry; label: string}
  | {kind: 'ownPosition'; position: Position}
  | {kind: 'route'};

/** What the Map screen centres and highlights. Each new object moves the camera once. */
export const mapFocusAtom = atom<MapFocus | null>(null);

/** The position on the route that the pilot tapped in the profile. */
export const markedPositionAtom = atom<Position | null>(null);
