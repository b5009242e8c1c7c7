import { DEPARTURE_LIST_PERMISSIONS, DEPOSIT_VIEW_PERMISSIONS, type Permission } from '@bus/contract';
import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Printer from 'lucide-react-native/icons/printer';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../state/use-actor';
import { IconTile } from '../../ui/icon';
import { ListCard } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

interface MenuItem {
  labelKey: ParseKeys;
  icon: LucideIcon;
  href: string;
  /** Any one of these shows the item. Without the list, every user sees it. */
  permissions?: Permission[];
}

const OPERATIONS_ITEMS: MenuItem[] = [
  {
    labelKey: 'departures.title',
    icon: BusFront,
    href: '/departures',
    permissions: DEPARTURE_LIST_PERMISSIONS,
  },
];

const MONEY_ITEMS: MenuItem[] = [
  {
    labelKey: 'refunds.title',
    icon: Undo2,
    href: '/refunds',
    permissions: ['tickets.cancel', 'refunds.approve'],
  },
  { labelKey: 'balances.ownTitle', icon: Wallet, href: '/account' },
  { labelKey: 'deposits.title', icon: Landmark, href: '/deposits', permissions: DEPOSIT_VIEW_PERMISSIONS },
  { labelKey: 'balances.title', icon: HandCoins, href: '/balances', permissions: ['reports.viewAll'] },
];

const SETTINGS_ITEMS: MenuItem[] = [
  { labelKey: 'printing.settings.title', icon: Printer, href: '/printer' },
  { labelKey: 'accounts.passwords.change', icon: KeyRound, href: '/change-password' },
  { labelKey: 'setup.title', icon: Settings2, href: '/setup', permissions: ['setup.manage', 'users.manage'] },
];

function MenuSection({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const { user } = useActor();
  const visibleItems = items.filter(
    ({ permissions }) => permissions?.some((permission) => user.permissions.includes(permission)) ?? true,
  );
  if (visibleItems.length === 0) return null;
  return (
    <ListCard>
      {visibleItems.map(({ labelKey, icon, href }) => (
        <ListRow
          key={href}
          leading={<IconTile icon={icon} size={36} />}
          title={t(labelKey)}
          onPress={() => router.push(href)}
        />
      ))}
    </ListCard>
  );
}

export function MoreMenu(): ReactNode {
  return (
    <>
      <MenuSection items={OPERATIONS_ITEMS} />
      <MenuSection items={MONEY_ITEMS} />
      <MenuSection items={SETTINGS_ITEMS} />
    </>
  );
}
