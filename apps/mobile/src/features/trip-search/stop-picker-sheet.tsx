import type { StopListQuery, StopReference } from '@bus/contract';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/choice-group';
import { Row } from '../../ui/layout';
import { PickerSheet } from '../../ui/picker-sheet';
import { useSearch } from '../../ui/use-search';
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
  const search = useSearch();
  const query = useListStopsInfiniteQuery({ query: search.query, pointType });

  return (
    <PickerSheet
      title={title}
      searchLabel={t('tripSearch.searchStops')}
      search={search}
      query={query}
      selectedId={selectedId}
      describeItem={(stop) => ({ title: stop.name })}
      onSelect={({ id, name }) => onSelect({ id, name })}
      onClose={onClose}
      header={
        search.text === '' &&
        recentStops.length > 0 && (
          <Row canWrap role="radiogroup" aria-label={t('tripSearch.recent')}>
            {recentStops.map((stop) => (
              <Chip
                key={stop.id}
                icon={History}
                label={stop.name}
                isSelected={stop.id === selectedId}
                onPress={() => {
                  onSelect(stop);
                  onClose();
                }}
              />
            ))}
          </Row>
        )
      }
    />
  );
}
