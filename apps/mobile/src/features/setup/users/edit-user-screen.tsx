import type { UserDetail } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../../state/use-actor';
import { CheckboxRow } from '../../../ui/checkbox-row';
import { Notice } from '../../../ui/notice';
import { Screen, ScreenContent } from '../../../ui/screen';
import { hasAllPermissions } from '../roles/permissions';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { ResetCodeAction } from './reset-code-action';
import { UserFields } from './user-fields';
import { UserRow } from './user-row';
import { convertToUserInput, convertToUserValues, type UserValues, validateUserValues } from './user-values';
import { useDeleteUserMutation, useGetUserQuery, useUpdateUserMutation } from './users-api';

function LockedUserScreen({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={user.displayName} subtitle={user.username}>
      <ScreenContent>
        <UserRow user={user} />
        <Notice tone="primary" icon={Lock} message={t('accounts.users.locked')} />
      </ScreenContent>
    </Screen>
  );
}

function EditUserForm({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const [updateUser] = useUpdateUserMutation();
  const [deleteUser] = useDeleteUserMutation();

  function saveUser(values: UserValues): Promise<UserDetail> {
    // An unchanged isActive is omitted, so that saving cannot undo another admin's concurrent deactivation.
    const isActive = values.isActive === user.isActive ? undefined : values.isActive;
    return updateUser({ ...convertToUserInput(values), id: user.id, isActive }).unwrap();
  }

  return (
    <SetupFormScreen
      title={t('accounts.users.editTitle')}
      subtitle={user.displayName}
      initialValues={convertToUserValues(user, actor.company.currency)}
      validate={(values) => validateUserValues(values, actor.user)}
      onSave={saveUser}
      duplicateMessages={{ username: t('accounts.users.duplicate') }}
      deletion={{
        label: t('accounts.users.delete'),
        title: t('accounts.users.deleteTitle', { name: user.displayName }),
        message: t('accounts.users.deleteMessage'),
        onDelete: () => deleteUser(user.id).unwrap(),
      }}
    >
      {({ values, setFieldValue }) => (
        <>
          <UserFields />
          <CheckboxRow
            label={t('accounts.users.active')}
            hint={t('accounts.users.activeHint')}
            isChecked={values.isActive}
            onChange={(isActive) => setFieldValue('isActive', isActive)}
          />
          {user.isActive && <ResetCodeAction user={user} />}
        </>
      )}
    </SetupFormScreen>
  );
}

export function EditUserScreen(): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  // The form compares its values with the user as first loaded.
  const query = useGetUserQuery(userId, { refetchOnFocus: false, refetchOnReconnect: false });
  return (
    <RecordLoader title={t('accounts.users.editTitle')} query={query}>
      {(user) =>
        hasAllPermissions(actor.user, user.permissions) ? (
          <EditUserForm user={user} />
        ) : (
          <LockedUserScreen user={user} />
        )
      }
    </RecordLoader>
  );
}
