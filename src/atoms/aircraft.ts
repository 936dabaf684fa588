import {atom} from 'jotai';
import {v4 as createUuid} from 'uuid';

import {type Aircraft, aircraftSchema} from '@/domain/aircraft/aircraft';
import type {AircraftValues} from '@/domain/aircraft/aircraftForm';

import {createPersistedListAtom} from './persistedAtoms';

/** Includes deleted aircraft, which routes may still refer to. */
export const fleetAtom = createPersistedListAtom('aircraft', aircraftSchema);

export const aircraftListAtom = atom(get =>
  get(fleetAtom).filter(aircraft => !aircraft.isDeleted),
);

export const addAircraftAtom = atom(
  null,
  (_get, set, values: AircraftValues): Aircraft => {
    const aircraft = {
      ...values,
      id: createUuid(),
      createdAt: new Date().toISOString(),
      isDeleted: false,
    };
    set(fleetAtom, fleet => [...fleet, aircraft]);
    return aircraft;
  },
);

export const updateAircraftAtom = atom(
  null,
  (_get, set, id: string, changes: Partial<Omit<Aircraft, 'id'>>): void =>
    set(fleetAtom, fleet =>
      fleet.map(aircraft =>
        aircraft.id === id ? {...aircraft, ...changes} : aircraft,
      ),
    ),
);
