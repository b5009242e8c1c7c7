import { type PassengerLookup, phoneSchema } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useField } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import type { PassengerValues } from './checkout-values';
import { useFindReturningPassengerQuery } from './sales-api';

type Match = PassengerLookup['passenger'];

/**
 * Fills in the name and gender last used with the passenger's phone, and returns whether there is such a match.
 * It replaces only what it filled in itself, never what the agent entered.
 */
export function useReturningPassenger(fieldName: string): boolean {
  const [{ value: passenger }, , { setValue }] = useField<PassengerValues>(fieldName);
  const phone = phoneSchema.safeParse(useDebouncedValue(passenger.phone)).data;
  const match = useFindReturningPassengerQuery(phone ?? skipToken).currentData?.passenger ?? null;
  const appliedMatch = useRef<Match>(null);

  const applyMatch = useEffectEvent((newMatch: Match) => {
    const isNameEntered = passenger.name !== '' && passenger.name !== appliedMatch.current?.name;
    if (isNameEntered || newMatch === appliedMatch.current) return;
    const isGenderEntered = passenger.gender !== null && passenger.gender !== appliedMatch.current?.gender;
    appliedMatch.current = newMatch;
    void setValue({
      ...passenger,
      name: newMatch?.name ?? '',
      gender: isGenderEntered ? passenger.gender : (newMatch?.gender ?? null),
    });
  });
  useEffect(() => applyMatch(match), [match]);

  return match !== null;
}
