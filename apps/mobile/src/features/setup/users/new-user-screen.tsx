import type { Role } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../../state/use-actor';
import { useListRolesInfiniteQuery } from '../roles/roles-api';
import { RecordLoader } from '../shared/record-loader';
import { SetupFormScreen } from '../shared/setup-form-screen';
import { UserFields } from './user-fields';
import { convertToUserInput, type UserValues, validateUserValues } from './user-values';
import { useCreateUserMutation } from './users-api';

const DEFAULT_ROLE_NAME = 'agent';

function buildInitialValues(roles: Role[]): Required<UserValues> {
  return {
    displayName: '',
    username: '',
    password: '',
    email: '',
    role: roles.find((role) => role.name === DEFAULT_ROLE_NAME) ?? null,
    counter: null,
    refundLimitCents: '0',
    commissionRate: '0',
    isActive: true,
  };
}

export function NewUserScreen(): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const rolesQuery = useListRolesInfiniteQuery({ query: DEFAULT_ROLE_NAME });
  const [createUser] = useCreateUserMutation();
  return (
    <RecordLoader title={t('accounts.users.newTitle')} query={rolesQuery}>
      {({ pages }) => (
        <SetupFormScreen
          title={t('accounts.users.newTitle')}
          initialValues={buildInitialValues(pages.flatMap((page) => page.items))}
          validate={(values) => validateUserValues(values, actor.user)}
          onSave={(values) =>
            createUser({ ...convertToUserInput(values), password: values.password }).unwrap()
          }
          duplicateMessages={{ username: t('accounts.users.duplicate') }}
        >
          {() => <UserFields />}
        </SetupFormScreen>
      )}
    </RecordLoader>
  );
}
