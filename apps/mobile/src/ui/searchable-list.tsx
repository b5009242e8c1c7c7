import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { PagedList } from './list';
import { SearchField } from './search-field';
import type { Search } from './use-search';

export interface SearchableListProps<Item extends { id: string }> extends ComponentProps<
  typeof PagedList<Item>
> {
  searchLabel: string;
  search: Search;
}

/** A PagedList under a search field. `emptyState` shows only while nothing is searched for. */
export function SearchableList<Item extends { id: string }>({
  searchLabel,
  search,
  header,
  emptyState,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const noMatchesState = (
    <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHelp')} />
  );
  return (
    <PagedList
      {...listProps}
      header={
        <>
          <SearchField label={searchLabel} value={search.text} onChangeText={search.setText} />
          {header}
        </>
      }
      emptyState={search.query === '' && emptyState ? emptyState : noMatchesState}
    />
  );
}
