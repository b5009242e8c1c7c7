import type { Permission } from '@bus/contract';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../../state/use-actor';
import { CheckboxRow } from '../../../ui/checkbox-row';
import { FormTextField } from '../../../ui/form/form-text-field';
import { Card, Column } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/list-row';
import { listGroupPermissions, PERMISSION_GROUPS } from './permissions';

function PermissionCheckbox({ permission }: { permission: Permission }): ReactNode {
  const { t } = useTranslation();
  const [{ value: permissions }, , { setValue }] = useField<Permission[]>('permissions');
  const isGrantable = useHasPermission(permission);
  const otherPermissions = permissions.filter((candidate) => candidate !== permission);
  return (
    <CheckboxRow
      label={t(`accounts.permissions.${permission}.label`)}
      hint={isGrantable ? t(`accounts.permissions.${permission}.hint`) : t('accounts.roles.notGrantable')}
      isChecked={permissions.includes(permission)}
      isDisabled={!isGrantable}
      onChange={(isChecked) => setValue(isChecked ? [...otherPermissions, permission] : otherPermissions)}
    />
  );
}

export function RoleFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <FormTextField name="name" label={t('accounts.roles.name')} />
      </Card>
      {PERMISSION_GROUPS.map((group) => (
        <Column key={group} gap="sm">
          <SectionHeader title={t(`accounts.permissionGroups.${group}`)} />
          {listGroupPermissions(group).map((permission) => (
            <PermissionCheckbox key={permission} permission={permission} />
          ))}
        </Column>
      ))}
    </>
  );
}
