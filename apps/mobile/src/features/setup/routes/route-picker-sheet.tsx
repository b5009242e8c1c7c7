import type { Route } from '@bus/contract';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { type PickerProps, PickerSheet } from '../../../ui/picker-sheet';
import { useSearch } from '../../../ui/use-search';
import { AddRecordButton } from '../common/add-record-button';
import { formatRouteSummary } from './route-stops';
import { useListRoutesInfiniteQuery } from './routes-api';

export function RoutePickerSheet(props: PickerProps<Route>): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListRoutesInfiniteQuery(search.query);
  return (
    <PickerSheet
      {...props}
      title={t('network.trips.route')}
      searchLabel={t('network.routes.search')}
      search={search}
      query={query}
      describeItem={(route) => ({ title: route.name, subtitle: formatRouteSummary(route.stops) })}
      emptyState={
        <EmptyState
          icon={RouteIcon}
          title={t('network.routes.emptyTitle')}
          message={t('network.routes.emptyMessage')}
          action={
            <AddRecordButton
              label={t('network.routes.add')}
              href="/setup/routes/new"
              onClose={props.onClose}
            />
          }
        />
      }
    />
  );
}
