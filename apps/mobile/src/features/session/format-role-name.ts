import { t } from 'i18next';

/** Translates a built-in role. A company's own role keeps the name that it was given. */
export function formatRoleName(name: string): string {
  return name === 'agent' || name === 'supervisor' || name === 'admin' ? t(`common.roles.${name}`) : name;
}
