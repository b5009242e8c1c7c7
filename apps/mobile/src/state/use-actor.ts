import { type Actor, formatMoney, type Permission } from '@bus/contract';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectActor } from './session-slice';

export function useActor(): Actor {
  const actor = useSelector(selectActor);
  if (actor === null) throw new Error('useActor requires a signed-in user');
  return actor;
}

/** A list means any one of its permissions. */
export function useHasPermission(required: Permission | readonly Permission[]): boolean {
  const { permissions } = useActor().user;
  return [required].flat().some((permission) => permissions.includes(permission));
}

/** Returns a formatter for the company's currency. */
export function useMoneyFormatter(): (amountCents: number) => string {
  const { currency } = useActor().company;
  return useCallback((amountCents) => formatMoney(amountCents, currency), [currency]);
}
