import type { UserDetail } from '@bus/contract';
import Ban from 'lucide-react-native/icons/ban';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../../state/use-actor';
import { Badge } from '../../../ui/badge';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { formatRoleName } from '../../session/format-role-name';

export function UserRow({ user, onPress }: { user: UserDetail; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const isActor = useActor().user.id === user.id;
  return (
    <ListRow
      leading={<IconTile icon={UserRound} tone={user.isActive ? 'primary' : 'neutral'} isRound />}
      title={isActor ? t('accounts.users.ownName', { name: user.displayName }) : user.displayName}
      subtitle={`${formatRoleName(user.roleName)} · ${user.counterName ?? t('session.noCounter')}`}
      trailing={
        user.isActive ? undefined : <Badge tone="danger" icon={Ban} label={t('accounts.users.disabled')} />
      }
      onPress={onPress}
    />
  );
}
