import { z } from 'zod';

const AGENT_PERMISSIONS = [
  'tickets.sell',
  'tickets.print',
  'tickets.cancel',
  'tickets.reschedule',
  'boarding.manage',
] as const;

const SUPERVISOR_PERMISSIONS = [
  ...AGENT_PERMISSIONS,
  'refunds.approve',
  'manifests.view',
  'departures.manage',
  'costs.manage',
  'deposits.record',
  'reports.viewAll',
] as const;

export const PERMISSIONS = [
  ...SUPERVISOR_PERMISSIONS,
  'deposits.confirm',
  'setup.manage',
  'users.manage',
] as const;

export const permissionSchema = z.enum(PERMISSIONS);
export type Permission = z.infer<typeof permissionSchema>;

export const PERMISSIONS_BY_BUILT_IN_ROLE = new Map<string, readonly Permission[]>([
  ['agent', AGENT_PERMISSIONS],
  ['supervisor', SUPERVISOR_PERMISSIONS],
  ['admin', PERMISSIONS],
]);
