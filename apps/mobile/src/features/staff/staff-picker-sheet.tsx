import type { StaffMember } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../ui/list-row';
import { PickerSheet } from '../../ui/picker-sheet';
import { useSearch } from '../../ui/use-search';
import { useListStaffInfiniteQuery } from './staff-api';

interface StaffPickerSheetProps {
  title: string;
  selectedId?: string;
  /** A first option that selects nobody, such as "All agents". */
  clearOption?: { label: string; onSelect: () => void };
  onSelect: (member: StaffMember) => void;
  onClose: () => void;
}

export function StaffPickerSheet({ clearOption, ...props }: StaffPickerSheetProps): ReactNode {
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
      header={
        clearOption &&
        search.text === '' && (
          <OptionRow
            title={clearOption.label}
            isSelected={props.selectedId === undefined}
            onPress={() => {
              props.onClose();
              clearOption.onSelect();
            }}
          />
        )
      }
    />
  );
}
