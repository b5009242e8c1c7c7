import { type Permission, PERMISSIONS, type User } from '@bus/contract';

export const PERMISSION_GROUPS = ['tickets', 'departures', 'money', 'company'] as const;
type PermissionGroup = (typeof PERMISSION_GROUPS)[number];

const GROUP_BY_PERMISSION: Record<Permission, PermissionGroup> = {
  'tickets.sell': 'tickets',
  'tickets.print': 'tickets',
  'tickets.cancel': 'tickets',
  'tickets.reschedule': 'tickets',
  'refunds.approve': 'tickets',
  'boarding.manage': 'departures',
  'manifests.view': 'departures',
  'departures.manage': 'departures',
  'costs.manage': 'money',
  'deposits.record': 'money',
  'deposits.confirm': 'money',
  'reports.viewAll': 'money',
  'setup.manage': 'company',
  'users.manage': 'company',
};

export function listGroupPermissions(group: PermissionGroup): Permission[] {
  return PERMISSIONS.filter((permission) => GROUP_BY_PERMISSION[permission] === group);
}

export function hasAllPermissions(user: User, permissions: Permission[]): boolean {
  return permissions.every((permission) => user.permissions.includes(permission));
}
