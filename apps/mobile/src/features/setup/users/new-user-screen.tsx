import type { Counter, Role, UserDetail } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../../state/use-actor';
import { useListCountersInfiniteQuery } from '../counters/counters-api';
import { hasAllPermissions } from '../roles/permissions';
import { useListRolesInfiniteQuery } from '../roles/roles-api';
import { findOnlyItem } from '../common/find-only-item';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { UserFields } from './user-fields';
import { convertToUserInput, type UserValues, validateUserValues } from './user-values';
import { useCreateUserMutation } from './users-api';

const DEFAULT_ROLE_NAME = 'agent';

function NewUserForm({ roles, counter }: { roles: Role[]; counter?: Counter }): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const [createUser] = useCreateUserMutation();
  const defaultRole = roles.find(
    (role) => role.name === DEFAULT_ROLE_NAME && hasAllPermissions(actor.user, role.permissions),
  );
  return (
    <SetupFormScreen<Required<UserValues>, UserDetail>
      title={t('accounts.users.newTitle')}
      initialValues={{
        displayName: '',
        username: '',
        password: '',
        email: '',
        role: defaultRole ?? null,
        counter: counter ?? null,
        refundLimitCents: '0',
        commissionRate: '0',
        isActive: true,
      }}
      validate={(values) => validateUserValues(values, actor.user)}
      onSave={(values) => createUser({ ...convertToUserInput(values), password: values.password }).unwrap()}
      duplicateMessages={{ username: t('accounts.users.duplicate') }}
    >
      {() => <UserFields />}
    </SetupFormScreen>
  );
}

/** Preselects the agent role and the company's only counter. */
export function NewUserScreen(): ReactNode {
  const { t } = useTranslation();
  const rolesQuery = useListRolesInfiniteQuery({ query: DEFAULT_ROLE_NAME });
  const countersQuery = useListCountersInfiniteQuery('');
  return (
    <RecordLoader title={t('accounts.users.newTitle')} query={rolesQuery}>
      {({ pages }) => (
        <RecordLoader title={t('accounts.users.newTitle')} query={countersQuery}>
          {(counters) => (
            <NewUserForm roles={pages.flatMap((page) => page.items)} counter={findOnlyItem(counters)} />
          )}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
