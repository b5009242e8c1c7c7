import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../state/core-state';
import { useActor } from '../../state/use-actor';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenContent } from '../../ui/screen';
import { LanguageRow } from '../language/language-row';
import { formatRoleName } from '../session/format-role-name';
import { signOut } from '../session/sign-out';
import { MoreMenu } from './more-menu';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user, company, counter } = useActor();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen isTab title={t('navigation.more')}>
      <ScreenContent>
        <ListRow
          leading={<IconTile icon={UserRound} size={48} isRound />}
          title={user.displayName}
          subtitle={`${counter?.name ?? t('session.noCounter')} · ${company.name}`}
          trailing={<Badge tone="primary" label={formatRoleName(user.roleName)} />}
        />
        <MoreMenu />
        <LanguageRow />
        <Button
          variant="dangerTinted"
          icon={LogOut}
          label={t('session.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ScreenContent>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('session.signOutTitle')}
          message={t('session.signOutMessage')}
          confirmLabel={t('session.confirmSignOut')}
          onConfirm={() => dispatch(signOut('requested'))}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
