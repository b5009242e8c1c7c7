import type { Actor, Counter, Permission } from '@bus/contract';
import { AppError } from '../../errors';

export function hasPermission(actor: Actor, permission: Permission): boolean {
  return actor.user.permissions.includes(permission);
}

/** A list means any one of its permissions. */
export function requirePermission(actor: Actor, required: Permission | readonly Permission[]): void {
  const alternatives = [required].flat();
  if (!alternatives.some((permission) => hasPermission(actor, permission))) {
    throw new AppError('PERMISSION_DENIED', `Permission ${alternatives.join(' or ')} is required`);
  }
}

/** Guards against privilege escalation: `permissions` belong to a role or user that the actor grants or changes. */
export function requireAllPermissions(actor: Actor, permissions: readonly Permission[]): void {
  for (const permission of permissions) requirePermission(actor, permission);
}

export function requireCounter(actor: Actor): Counter {
  if (actor.counter === null)
    throw new AppError('COUNTER_REQUIRED', `User (${actor.user.id}) has no counterId`);
  return actor.counter;
}
