import type { SetupSummary } from '@bus/contract';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../../state/use-actor';
import { useListRoutesInfiniteQuery } from '../routes/routes-api';
import { findOnlyItem } from '../common/find-only-item';

export interface SetupStep {
  title: string;
  isDone: boolean;
  recordCount?: number;
  listHref: string;
  /** What to do next while the step is not done. Absent if the user may not do it. */
  action?: { label: string; href: string };
}

export function useSetupSteps(summary: SetupSummary): SetupStep[] {
  const { t } = useTranslation();
  const canManageUsers = useHasPermission('users.manage');
  const { stopCount, routeCount, layoutCount, counterCount, hasFares } = summary;
  const { currentData: routes } = useListRoutesInfiniteQuery('', { skip: hasFares || routeCount !== 1 });
  const onlyRoute = routes && findOnlyItem(routes);
  const faresHref = onlyRoute ? `/setup/routes/${onlyRoute.id}/fares` : '/setup/fares';
  const addUserAction = canManageUsers
    ? { label: t('network.checklist.addUser'), href: '/setup/users/new' }
    : undefined;

  return [
    {
      title: t('network.checklist.stops'),
      isDone: stopCount >= 2,
      recordCount: stopCount,
      listHref: '/setup/stops',
      action: {
        label: t(stopCount === 0 ? 'network.stops.add' : 'network.checklist.addSecondStop'),
        href: '/setup/stops/new',
      },
    },
    {
      title: t('network.checklist.route'),
      isDone: routeCount > 0,
      recordCount: routeCount,
      listHref: '/setup/routes',
      action: { label: t('network.routes.add'), href: '/setup/routes/new' },
    },
    {
      title: t('network.checklist.layout'),
      isDone: layoutCount > 0,
      recordCount: layoutCount,
      listHref: '/setup/layouts',
      action: { label: t('network.layouts.add'), href: '/setup/layouts/new' },
    },
    {
      title: t('network.checklist.faresAndTrips'),
      isDone: hasFares && summary.hasTrips,
      listHref: hasFares ? '/setup/trips' : '/setup/fares',
      action: hasFares
        ? { label: t('network.trips.add'), href: '/setup/trips/new' }
        : { label: t('network.checklist.setFares'), href: faresHref },
    },
    {
      title: t('network.checklist.countersAndStaff'),
      isDone: summary.hasCounterStaff,
      listHref: '/setup/counters',
      action:
        counterCount === 0
          ? { label: t('network.counters.add'), href: '/setup/counters/new' }
          : addUserAction,
    },
  ];
}
