import type { Role } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PickerProps, PickerSheet } from '../../../ui/picker-sheet';
import { useSearch } from '../../../ui/use-search';
import { describeRole } from './describe-role';
import { useListRolesInfiniteQuery } from './roles-api';

export function RolePickerSheet(props: PickerProps<Role>): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListRolesInfiniteQuery({ query: search.query });
  return (
    <PickerSheet
      {...props}
      title={t('accounts.users.role')}
      searchLabel={t('accounts.roles.search')}
      search={search}
      query={query}
      describeItem={describeRole}
    />
  );
}
