import type { StaffMember } from '@bus/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/list';
import { OptionRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useListStaffInfiniteQuery } from './staff-api';

interface StaffPickerSheetProps {
  title: string;
  selectedId?: string;
  /** A first option that selects nobody, such as "All agents". */
  clearOption?: { label: string; onSelect: () => void };
  onSelect: (member: StaffMember) => void;
  onClose: () => void;
}

export function StaffPickerSheet({
  title,
  selectedId,
  clearOption,
  onSelect,
  onClose,
}: StaffPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListStaffInfiniteQuery({ query: useDebouncedValue(searchText) });
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <PagedList
        query={query}
        header={
          <>
            <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
            {clearOption && searchText === '' && (
              <OptionRow
                title={clearOption.label}
                isSelected={selectedId === undefined}
                onPress={() => {
                  clearOption.onSelect();
                  onClose();
                }}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHelp')} />
        }
        renderItem={(member) => (
          <OptionRow
            title={member.name}
            subtitle={member.counterName ?? t('session.noCounter')}
            isSelected={member.id === selectedId}
            onPress={() => {
              onSelect(member);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
