import { normalizeText, type Route, type RouteFares } from '@bus/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { List } from '../../../ui/list';
import { OptionRow } from '../../../ui/list-row';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';

interface OriginPickerSheetProps {
  route: Route;
  origins: RouteFares['origins'];
  selectedIndex: number;
  onSelect: (stopIndex: number) => void;
  onClose: () => void;
}

/** Picks the stop whose fares to show, and says how many fares each stop has. */
export function OriginPickerSheet({
  route,
  origins,
  selectedIndex,
  onSelect,
  onClose,
}: OriginPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const stops = route.stops
    .slice(0, -1)
    .map((stop, stopIndex) => ({ ...stop, stopIndex }))
    .filter((stop) => stop.name.toLowerCase().includes(normalizeText(searchText).toLowerCase()));
  return (
    <Sheet title={t('network.fares.origin')} onClose={onClose} isFullHeight>
      <List
        items={stops}
        getKey={(stop) => stop.stopId}
        header={
          <SearchField label={t('tripSearch.searchStops')} value={searchText} onChangeText={setSearchText} />
        }
        emptyState={
          <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHelp')} />
        }
        renderItem={({ stopId, stopIndex, name }) => (
          <OptionRow
            title={name}
            subtitle={t('network.fares.progress', {
              pricedCount: origins.find((origin) => origin.fromStopId === stopId)?.pricedSegmentCount ?? 0,
              count: route.stops.length - stopIndex - 1,
            })}
            isSelected={stopIndex === selectedIndex}
            onPress={() => {
              onSelect(stopIndex);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
