import type { StopListQuery, StopReference } from '@bus/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/choice-group';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { OptionRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import History from 'lucide-react-native/icons/history';
import { useListStopsInfiniteQuery } from './trip-search-api';

interface StopPickerSheetProps {
  title: string;
  pointType?: StopListQuery['pointType'];
  selectedId?: string;
  recentStops?: StopReference[];
  onSelect: (stop: StopReference) => void;
  onClose: () => void;
}

export function StopPickerSheet({
  title,
  pointType,
  selectedId,
  recentStops = [],
  onSelect,
  onClose,
}: StopPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListStopsInfiniteQuery({ query: useDebouncedValue(searchText), pointType });

  function selectStop({ id, name }: StopReference): void {
    onSelect({ id, name });
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <PagedList
        query={query}
        header={
          <>
            <SearchField
              label={t('tripSearch.searchStops')}
              value={searchText}
              onChangeText={setSearchText}
            />
            {searchText === '' && recentStops.length > 0 && (
              <Row canWrap role="radiogroup" aria-label={t('tripSearch.recent')}>
                {recentStops.map((stop) => (
                  <Chip
                    key={stop.id}
                    icon={History}
                    label={stop.name}
                    isSelected={stop.id === selectedId}
                    onPress={() => selectStop(stop)}
                  />
                ))}
              </Row>
            )}
          </>
        }
        emptyState={
          <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHelp')} />
        }
        renderItem={(stop) => (
          <OptionRow title={stop.name} isSelected={stop.id === selectedId} onPress={() => selectStop(stop)} />
        )}
      />
    </Sheet>
  );
}
