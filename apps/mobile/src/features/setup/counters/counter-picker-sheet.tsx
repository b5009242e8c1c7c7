import type { Counter } from '@bus/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { type PickerProps, PickerSheet } from '../../../ui/picker-sheet';
import { useSearch } from '../../../ui/use-search';
import { AddRecordButton } from '../common/add-record-button';
import { useListCountersInfiniteQuery } from './counters-api';

export function CounterPickerSheet(props: PickerProps<Counter>): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListCountersInfiniteQuery(search.query);
  return (
    <PickerSheet
      {...props}
      title={t('network.counters.pickerTitle')}
      searchLabel={t('network.counters.search')}
      search={search}
      query={query}
      describeItem={(counter) => ({ title: counter.name, subtitle: counter.stopName })}
      emptyState={
        <EmptyState
          icon={Store}
          title={t('network.counters.emptyTitle')}
          message={t('network.counters.emptyMessage')}
          action={
            <AddRecordButton
              label={t('network.counters.add')}
              href="/setup/counters/new"
              onClose={props.onClose}
            />
          }
        />
      }
    />
  );
}
