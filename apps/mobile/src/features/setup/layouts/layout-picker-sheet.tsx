import type { CoachLayout } from '@bus/contract';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { PickerSheet } from '../../../ui/picker-sheet';
import { useSearch } from '../../../ui/use-search';
import { useListLayoutsInfiniteQuery } from './layouts-api';

interface LayoutPickerSheetProps {
  selectedId?: string;
  /** Shown above the layouts, for a choice that is not one of them. */
  header?: ReactNode;
  onSelect: (layout: CoachLayout) => unknown;
  onClose: () => void;
}

export function LayoutPickerSheet(props: LayoutPickerSheetProps): ReactNode {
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
          message={t('network.addInSetup')}
        />
      }
    />
  );
}
