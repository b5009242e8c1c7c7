import { type Role, type RoleInput, roleInputSchema } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../../state/use-actor';
import { validateWithSchema } from '../../../ui/form/validation';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { LockedRoleScreen } from './locked-role-screen';
import { hasAllPermissions } from './permissions';
import { RoleFields } from './role-fields';
import {
  useCreateRoleMutation,
  useDeleteRoleMutation,
  useGetRoleQuery,
  useUpdateRoleMutation,
} from './roles-api';

function RoleForm({ role, initialValues }: { role?: Role; initialValues: RoleInput }): ReactNode {
  const { t } = useTranslation();
  const [createRole] = useCreateRoleMutation();
  const [updateRole] = useUpdateRoleMutation();
  const [deleteRole] = useDeleteRoleMutation();
  return (
    <SetupFormScreen
      title={t(role ? 'accounts.roles.editTitle' : 'accounts.roles.newTitle')}
      subtitle={role && t('accounts.roles.userCount', { count: role.userCount })}
      initialValues={initialValues}
      validate={(values) =>
        validateWithSchema(roleInputSchema, values, t('accounts.roles.fieldErrors', { returnObjects: true }))
      }
      onSave={(values) => (role ? updateRole({ ...values, id: role.id }) : createRole(values)).unwrap()}
      duplicateMessages={{ name: t('accounts.roles.duplicate') }}
      deletion={
        role && {
          label: t('accounts.roles.delete'),
          title: t('accounts.roles.deleteTitle', { name: role.name }),
          message: t('accounts.roles.deleteMessage'),
          onDelete: () => deleteRole(role.id).unwrap(),
        }
      }
    >
      {() => <RoleFields />}
    </SetupFormScreen>
  );
}

/** The `permissions` parameter lists, with commas, the permissions of the role being copied. */
export function NewRoleScreen(): ReactNode {
  const { user } = useActor();
  const copiedPermissions = useLocalSearchParams<{ permissions?: string }>().permissions?.split(',') ?? [];
  const permissions = user.permissions.filter((permission) => copiedPermissions.includes(permission));
  return <RoleForm initialValues={{ name: '', permissions }} />;
}

export function EditRoleScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useActor();
  const { roleId } = useLocalSearchParams<{ roleId: string }>();
  const query = useGetRoleQuery(roleId);
  return (
    <RecordLoader title={t('accounts.users.role')} query={query}>
      {(role) => {
        if (role.isBuiltIn || !hasAllPermissions(user, role.permissions))
          return <LockedRoleScreen role={role} />;
        return <RoleForm role={role} initialValues={{ name: role.name, permissions: role.permissions }} />;
      }}
    </RecordLoader>
  );
}
