import type { Counter } from '@bus/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { PickerSheet } from '../../../ui/picker-sheet';
import { useSearch } from '../../../ui/use-search';
import { useListCountersInfiniteQuery } from './counters-api';

interface CounterPickerSheetProps {
  selectedId?: string;
  /** Shown above the counters, for a choice that is not one of them. */
  header?: ReactNode;
  onSelect: (counter: Counter) => unknown;
  onClose: () => void;
}

export function CounterPickerSheet(props: CounterPickerSheetProps): ReactNode {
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
        <EmptyState icon={Store} title={t('network.counters.emptyTitle')} message={t('network.addInSetup')} />
      }
    />
  );
}
