import {
  formatAmount,
  type Role,
  type User,
  type UserDetail,
  type UserInput,
  userInputSchema,
} from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { parseHundredths } from '../../../ui/form/parse-hundredths';
import { getAmountError, validateWithSchema } from '../../../ui/form/validation';
import { hasAllPermissions } from '../roles/permissions';

const BASIS_POINTS_PER_UNIT = 10_000;

export interface UserValues {
  displayName: string;
  username: string;
  /** Only the form of a new user has this field. */
  password?: string;
  email: string;
  role: Pick<Role, 'id' | 'name' | 'permissions'> | null;
  counter: { id: string; name: string } | null;
  /** As typed, in whole currency units. */
  refundLimitCents: string;
  /** As typed, in percent. */
  commissionRate: string;
  isActive: boolean;
}

export function convertToUserValues(user: UserDetail, currency: string): UserValues {
  return {
    displayName: user.displayName,
    username: user.username,
    email: user.email ?? '',
    role: { id: user.roleId, name: user.roleName, permissions: user.permissions },
    counter: user.counterId === null ? null : { id: user.counterId, name: user.counterName ?? '' },
    refundLimitCents: formatAmount(user.refundLimitCents, currency),
    commissionRate: String(Math.round(user.commissionRate * BASIS_POINTS_PER_UNIT) / 100),
    isActive: user.isActive,
  };
}

export function convertToUserInput(values: UserValues): Omit<UserInput, 'password' | 'isActive'> {
  return {
    displayName: values.displayName,
    username: values.username,
    email: values.email.trim() || null,
    roleId: values.role?.id ?? '',
    counterId: values.counter?.id ?? null,
    refundLimitCents: parseHundredths(values.refundLimitCents),
    commissionRate: parseHundredths(values.commissionRate) / BASIS_POINTS_PER_UNIT,
  };
}

export function validateUserValues(values: UserValues, signedInUser: User): FormikErrors<UserValues> {
  const { roleId: roleError, ...errors } = validateWithSchema<UserValues & { roleId: string }>(
    userInputSchema.partial({ password: true }),
    { ...convertToUserInput(values), password: values.password },
    t('accounts.users.fieldErrors', { returnObjects: true }),
  );
  const amountError = getAmountError(values.refundLimitCents);
  if (amountError !== undefined) errors.refundLimitCents = amountError;
  if (values.role === null) errors.role = roleError;
  else if (!hasAllPermissions(signedInUser, values.role.permissions))
    errors.role = t('accounts.users.roleNotGrantable');
  return errors;
}
