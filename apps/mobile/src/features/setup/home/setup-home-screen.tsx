import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Banknote from 'lucide-react-native/icons/banknote';
import Building2 from 'lucide-react-native/icons/building-2';
import BusFront from 'lucide-react-native/icons/bus-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import Percent from 'lucide-react-native/icons/percent';
import RouteIcon from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor, useHasPermission } from '../../../state/use-actor';
import { IconTile } from '../../../ui/icon';
import { ListCard } from '../../../ui/layout';
import { ListRow, SectionHeader } from '../../../ui/list-row';
import { Screen, ScreenContent } from '../../../ui/screen';
import { UnfinishedSetup } from './setup-checklist';

interface SetupLink {
  titleKey: ParseKeys;
  helpKey: ParseKeys;
  icon: LucideIcon;
  href: string;
}

const NETWORK_LINKS: SetupLink[] = [
  { titleKey: 'network.stops.title', helpKey: 'network.home.stops', icon: MapPin, href: '/setup/stops' },
  {
    titleKey: 'network.routes.title',
    helpKey: 'network.home.routes',
    icon: RouteIcon,
    href: '/setup/routes',
  },
  {
    titleKey: 'network.layouts.title',
    helpKey: 'network.home.layouts',
    icon: Armchair,
    href: '/setup/layouts',
  },
  { titleKey: 'network.fares.title', helpKey: 'network.home.fares', icon: Banknote, href: '/setup/fares' },
  { titleKey: 'network.trips.title', helpKey: 'network.home.trips', icon: BusFront, href: '/setup/trips' },
  {
    titleKey: 'network.counters.title',
    helpKey: 'network.home.counters',
    icon: Store,
    href: '/setup/counters',
  },
];

const STAFF_LINKS: SetupLink[] = [
  {
    titleKey: 'network.home.usersTitle',
    helpKey: 'network.home.users',
    icon: UsersRound,
    href: '/setup/users',
  },
  {
    titleKey: 'network.home.rolesTitle',
    helpKey: 'network.home.roles',
    icon: ShieldCheck,
    href: '/setup/roles',
  },
];

const COMPANY_LINKS: SetupLink[] = [
  {
    titleKey: 'network.home.cancelRulesTitle',
    helpKey: 'network.home.cancelRules',
    icon: Percent,
    href: '/setup/cancel-rules',
  },
  {
    titleKey: 'network.home.companyTitle',
    helpKey: 'network.home.company',
    icon: Building2,
    href: '/setup/company',
  },
];

function LinkSection({ title, links }: { title: string; links: SetupLink[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {links.map(({ titleKey, helpKey, icon, href }) => (
          <ListRow
            key={href}
            leading={<IconTile icon={icon} size={36} />}
            title={t(titleKey)}
            subtitle={t(helpKey)}
            onPress={() => router.push(href)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SetupHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useActor();
  const canManageSetup = useHasPermission('setup.manage');
  const canManageUsers = useHasPermission('users.manage');
  return (
    <Screen title={t('setup.title')} subtitle={company.name}>
      <ScreenContent>
        <UnfinishedSetup />
        {canManageSetup && <LinkSection title={t('network.home.networkSection')} links={NETWORK_LINKS} />}
        <LinkSection
          title={t('network.home.companySection')}
          links={[...(canManageUsers ? STAFF_LINKS : []), ...(canManageSetup ? COMPANY_LINKS : [])]}
        />
      </ScreenContent>
    </Screen>
  );
}
