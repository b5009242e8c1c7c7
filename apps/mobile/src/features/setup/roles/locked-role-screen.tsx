import type { Permission, Role } from '@bus/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { IconTile } from '../../../ui/icon';
import { Card, Column, Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Screen, ScreenContent } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { describeRole } from './describe-role';
import { listGroupPermissions, PERMISSION_GROUPS } from './permissions';

function PermissionRow({ permission, isAllowed }: { permission: Permission; isAllowed: boolean }): ReactNode {
  const { t } = useTranslation();
  const label = t(`accounts.permissions.${permission}.label`);
  return (
    <Row
      gap="md"
      accessible
      aria-label={t(isAllowed ? 'accounts.roles.allowed' : 'accounts.roles.notAllowed', {
        permission: label,
      })}
    >
      <IconTile icon={isAllowed ? Check : X} tone={isAllowed ? 'success' : 'neutral'} size={32} isRound />
      <Column isFlexible>
        <Text variant={isAllowed ? 'detailStrong' : 'detail'} color={isAllowed ? 'text' : 'secondaryText'}>
          {label}
        </Text>
        {isAllowed && (
          <Text variant="caption" color="secondaryText">
            {t(`accounts.permissions.${permission}.hint`)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** Shows a role that is built in, or that has a permission which the signed-in user lacks. */
export function LockedRoleScreen({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();

  function copyRole(): void {
    router.replace({ pathname: '/setup/roles/new', params: { permissions: role.permissions.join(',') } });
  }

  return (
    <Screen
      {...describeRole(role)}
      footer={<Button icon={Copy} label={t('accounts.roles.copy')} onPress={copyRole} />}
    >
      <ScreenContent>
        <Notice
          tone="primary"
          icon={Lock}
          message={t(role.isBuiltIn ? 'accounts.roles.builtInNotice' : 'accounts.roles.lockedNotice')}
        />
        {PERMISSION_GROUPS.map((group) => (
          <Column key={group} gap="sm">
            <SectionHeader title={t(`accounts.permissionGroups.${group}`)} />
            <Card>
              {listGroupPermissions(group).map((permission) => (
                <PermissionRow
                  key={permission}
                  permission={permission}
                  isAllowed={role.permissions.includes(permission)}
                />
              ))}
            </Card>
          </Column>
        ))}
      </ScreenContent>
    </Screen>
  );
}
