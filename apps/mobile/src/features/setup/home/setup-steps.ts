import type { SetupSummary } from '@bus/contract';
import { t } from 'i18next';

export interface SetupStep {
  title: string;
  isDone: boolean;
  recordCount?: number;
  listHref: string;
  /** What to do next while the step is not done. */
  action: { label: string; href: string };
}

export function listSetupSteps(summary: SetupSummary): SetupStep[] {
  const { stopCount, routeCount, layoutCount, counterCount, hasFares } = summary;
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
        : { label: t('network.checklist.setFares'), href: '/setup/fares' },
    },
    {
      title: t('network.checklist.countersAndStaff'),
      isDone: summary.hasCounterStaff,
      listHref: '/setup/counters',
      action:
        counterCount === 0
          ? { label: t('network.counters.add'), href: '/setup/counters/new' }
          : { label: t('network.checklist.addUser'), href: '/setup/users/new' },
    },
  ];
}
