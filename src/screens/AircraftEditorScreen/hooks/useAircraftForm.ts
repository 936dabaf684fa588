import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useState} from 'react';
import {type UseFormReturn, useForm} from 'react-hook-form';

import {addAircraftAtom, fleetAtom, updateAircraftAtom} from '@/atoms/aircraft';
import {activeRouteAtom, editRouteAtom} from '@/atoms/route';
import type {Aircraft} from '@/domain/aircraft/aircraft';
import {
  type AircraftFormInput,
  type AircraftValues,
  createAircraftFormSchema,
} from '@/domain/aircraft/aircraftForm';
import {formatInputValue} from '@/domain/units';
import {useFormatters} from '@/hooks/useFormatters';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface AircraftForm {
  /** Undefined for a new aircraft. */
  aircraft: Aircraft | undefined;
  form: UseFormReturn<AircraftFormInput, unknown, AircraftValues>;
  hasUnsavedChanges: boolean;
  saveAircraft: () => void;
  deleteAircraft: () => void;
}

export function useAircraftForm(aircraftId: string | undefined): AircraftForm {
  const navigation = useAppNavigation();
  const aircraft = useAtomValue(fleetAtom).find(({id}) => id === aircraftId);
  const route = useAtomValue(activeRouteAtom);
  const addAircraft = useSetAtom(addAircraftAtom);
  const updateAircraft = useSetAtom(updateAircraftAtom);
  const editRoute = useSetAtom(editRouteAtom);
  const [isFinished, setIsFinished] = useState(false);
  const units = useFormatters();
  const form = useForm({
    resolver: zodResolver(createAircraftFormSchema(units)),
    defaultValues: {
      registration: aircraft?.registration ?? '',
      type: aircraft?.type ?? '',
      cruiseKt: formatInputValue(aircraft?.cruiseKt, units.speedUnit),
      defaultAltFt: formatInputValue(
        aircraft?.defaultAltFt,
        units.altitudeUnit,
      ),
      silhouette: aircraft?.silhouette ?? 'high-wing',
    },
  });

  // Leaves one render later, when the discard prompt is already disabled.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function storeValues(values: AircraftValues): void {
    if (isFinished) {
      return;
    }
    if (aircraft) {
      updateAircraft(aircraft.id, values);
    } else {
      const {id} = addAircraft(values);
      // A route with legs keeps its speed and altitudes until the pilot selects the aircraft.
      if (route.aircraftId === null && route.legAltitudesFt.length === 0) {
        editRoute({type: 'setAircraft', aircraftId: id});
      }
    }
    setIsFinished(true);
  }

  function deleteAircraft(): void {
    if (aircraft) {
      updateAircraft(aircraft.id, {isDeleted: true});
      if (
        route.aircraftId === aircraft.id &&
        route.legAltitudesFt.length === 0
      ) {
        editRoute({type: 'setAircraft', aircraftId: null});
      }
      setIsFinished(true);
    }
  }

  return {
    aircraft,
    form,
    hasUnsavedChanges: form.formState.isDirty && !isFinished,
    saveAircraft: form.handleSubmit(storeValues),
    deleteAircraft,
  };
}
