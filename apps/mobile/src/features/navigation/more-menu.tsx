import type { Permission } from '@bus/contract';
import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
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

const OPERATIONS_ITEMS: MenuItem[] = [];

const MONEY_ITEMS: MenuItem[] = [];

const SETTINGS_ITEMS: MenuItem[] = [];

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
