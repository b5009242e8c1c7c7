import { normalizeText, type Stop } from '@bus/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorNotice } from '../../../ui/notice';
import { type PickerProps, PickerSheet } from '../../../ui/picker-sheet';
import { useSearch } from '../../../ui/use-search';
import { useListStopsInfiniteQuery } from '../../trip-search/trip-search-api';
import { useCreateStopMutation } from './stops-api';

/** Picks a stop, or creates one with the name that was searched for. */
export function SetupStopPickerSheet(props: PickerProps<Stop> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListStopsInfiniteQuery({ query: search.query });
  const [createStop, creation] = useCreateStopMutation();
  const name = normalizeText(search.text);
  const stops = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const isNewName = name !== '' && !stops.some((stop) => stop.name.toLowerCase() === name.toLowerCase());

  async function addStop(): Promise<void> {
    const { data: stop } = await createStop({ name, isBoardingPoint: true, isDroppingPoint: true });
    if (stop === undefined) return;
    props.onClose();
    props.onSelect(stop);
  }

  return (
    <PickerSheet
      {...props}
      searchLabel={t('network.stops.searchOrAdd')}
      search={search}
      query={query}
      describeItem={(stop) => ({ title: stop.name })}
      header={
        isNewName && (
          <>
            <Button
              variant="tinted"
              icon={Plus}
              label={t('network.stops.addNamed', { name })}
              isLoading={creation.isLoading}
              onPress={addStop}
            />
            {creation.originalArgs?.name === name && <ErrorNotice error={creation.error} />}
          </>
        )
      }
      emptyState={
        <EmptyState
          icon={MapPin}
          title={t('network.stops.emptyTitle')}
          message={t('network.stops.pickerEmptyMessage')}
        />
      }
    />
  );
}
