import type { Role } from '@bus/contract';
import { t } from 'i18next';
import { formatRoleName } from '../../session/format-role-name';

export function describeRole(role: Role): { title: string; subtitle: string } {
  const permissionCount = t('accounts.roles.permissionCount', { count: role.permissions.length });
  const userCount = t('accounts.roles.userCount', { count: role.userCount });
  return { title: formatRoleName(role.name), subtitle: `${permissionCount} · ${userCount}` };
}
