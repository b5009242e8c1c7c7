import type { CoachLayout } from '@bus/contract';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { type PickerProps, PickerSheet } from '../../../ui/picker-sheet';
import { useSearch } from '../../../ui/use-search';
import { AddRecordButton } from '../common/add-record-button';
import { useListLayoutsInfiniteQuery } from './layouts-api';

export function LayoutPickerSheet(props: PickerProps<CoachLayout>): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListLayoutsInfiniteQuery(search.query);
  return (
    <PickerSheet
      {...props}
      title={t('network.layouts.pickerTitle')}
      searchLabel={t('network.layouts.search')}
      search={search}
      query={query}
      describeItem={(layout) => ({
        title: layout.name,
        subtitle: t('network.layouts.seatCount', { count: layout.seatCount }),
      })}
      emptyState={
        <EmptyState
          icon={Armchair}
          title={t('network.layouts.emptyTitle')}
          message={t('network.layouts.emptyMessage')}
          action={
            <AddRecordButton
              label={t('network.layouts.add')}
              href="/setup/layouts/new"
              onClose={props.onClose}
            />
          }
        />
      }
    />
  );
}
