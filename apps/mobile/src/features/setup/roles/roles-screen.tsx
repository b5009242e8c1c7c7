import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/badge';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { useSearch } from '../../../ui/use-search';
import { SetupListScreen } from '../common/setup-list-screen';
import { describeRole } from './describe-role';
import { useListRolesInfiniteQuery } from './roles-api';

export function RolesScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListRolesInfiniteQuery({ query: search.query });
  return (
    <SetupListScreen
      title={t('accounts.roles.title')}
      addLabel={t('accounts.roles.add')}
      onAdd={() => router.push('/setup/roles/new')}
      searchLabel={t('accounts.roles.search')}
      search={search}
      query={query}
      renderItem={(role) => (
        <ListRow
          {...describeRole(role)}
          leading={<IconTile icon={Shield} />}
          trailing={role.isBuiltIn ? <Badge icon={Lock} label={t('accounts.roles.builtIn')} /> : undefined}
          onPress={() => router.push(`/setup/roles/${role.id}`)}
        />
      )}
    />
  );
}
