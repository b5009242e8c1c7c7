import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { useSearch } from '../../../ui/use-search';
import { SetupListScreen } from '../common/setup-list-screen';
import { UserRow } from './user-row';
import { useListUsersInfiniteQuery } from './users-api';

export function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListUsersInfiniteQuery({ query: search.query });
  // The list always contains the signed-in user, so one row is its empty state.
  const hasOnlyActor = search.query === '' && query.currentData?.pages[0]?.items.length === 1;
  return (
    <SetupListScreen
      title={t('accounts.users.title')}
      addLabel={t('accounts.users.add')}
      onAdd={() => router.push('/setup/users/new')}
      searchLabel={t('accounts.users.search')}
      search={search}
      query={query}
      header={
        hasOnlyActor && (
          <EmptyState
            icon={UsersRound}
            title={t('accounts.users.onlyUserTitle')}
            message={t('accounts.users.onlyUserMessage')}
          />
        )
      }
      renderItem={(user) => <UserRow user={user} onPress={() => router.push(`/setup/users/${user.id}`)} />}
    />
  );
}
