import type { StaffMember } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PickerProps, PickerSheet } from '../../ui/picker-sheet';
import { useSearch } from '../../ui/use-search';
import { useListStaffInfiniteQuery } from './staff-api';

export function StaffPickerSheet(props: PickerProps<StaffMember> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListStaffInfiniteQuery({ query: search.query });
  return (
    <PickerSheet
      {...props}
      query={query}
      search={search}
      searchLabel={t('common.search')}
      describeItem={(member) => ({
        title: member.name,
        subtitle: member.counterName ?? t('session.noCounter'),
      })}
    />
  );
}
