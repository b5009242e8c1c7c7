import { type DateRange, MIN_TICKET_QUERY_LENGTH, normalizeText } from '@bus/contract';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../state/connection-slice';
import { useHasPermission } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Button, LinkButton } from '../../ui/button';
import { formatDateRange } from '../../ui/date-range';
import { DateRangeSheet } from '../../ui/date-range-sheet';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { useSearch } from '../../ui/use-search';
import { ScanTicketButton } from './scan-ticket-button';
import { TicketResultCard } from './ticket-result-card';
import { useSearchTicketsInfiniteQuery } from './ticket-search-api';

const DATE_PRESETS = ['today', 'tomorrow', 'next7Days', 'last7Days'] as const;

function NoTickets(): ReactNode {
  const { t } = useTranslation();
  const canSell = useHasPermission('tickets.sell');
  return (
    <EmptyState
      icon={Ticket}
      title={t('ticketSearch.emptyTitle')}
      message={t('ticketSearch.emptyMessage')}
      action={
        canSell && (
          <Button variant="tinted" label={t('tickets.newSale')} onPress={() => router.navigate('/sell')} />
        )
      }
    />
  );
}

export function TicketSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useSelector(selectIsOnline);
  const search = useSearch();
  const [range, setRange] = useState<DateRange | null>(null);
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const [scannedPnr, setScannedPnr] = useState<string | null>(null);

  const isSearching = normalizeText(search.query).length >= MIN_TICKET_QUERY_LENGTH;
  const query = useSearchTicketsInfiniteQuery({ query: isSearching ? search.query : '', ...range });

  // A scanned ticket opens as soon as the search finds it.
  const scannedTicketId = query.currentData?.pages[0]?.items.find(({ pnr }) => pnr === scannedPnr)?.id;
  useEffect(() => {
    if (scannedTicketId === undefined) return;
    setScannedPnr(null);
    router.navigate(`/tickets/${scannedTicketId}`);
  }, [scannedTicketId]);

  function searchScannedPnr(pnr: string): void {
    search.setText(pnr);
    setScannedPnr(pnr);
  }

  function formatListCaption(): string {
    if (isSearching) return t('ticketSearch.results');
    return search.query === ''
      ? t('ticketSearch.recent')
      : t('ticketSearch.tooShort', { minLength: MIN_TICKET_QUERY_LENGTH });
  }

  const noMatches = (
    <EmptyState
      icon={SearchX}
      title={t('ticketSearch.noMatchesTitle')}
      message={t(isOnline ? 'ticketSearch.noMatchesMessage' : 'ticketSearch.offlineMessage')}
      action={
        range && (
          <Button variant="tinted" label={t('ticketSearch.clearDates')} onPress={() => setRange(null)} />
        )
      }
    />
  );

  return (
    <Screen
      isTab
      title={t('ticketSearch.title')}
      headerAccessory={<ScanTicketButton onScan={searchScannedPnr} />}
    >
      <PagedList
        query={query}
        renderItem={(ticket) => <TicketResultCard ticket={ticket} />}
        emptyState={isSearching || range || !isOnline ? noMatches : <NoTickets />}
        header={
          <>
            <SearchField label={t('ticketSearch.field')} value={search.text} onChangeText={search.setText} />
            <Row>
              <Text variant="caption" color="secondaryText" isFlexible>
                {formatListCaption()}
              </Text>
              <LinkButton
                icon={CalendarDays}
                label={range ? formatDateRange(range, today) : t('ticketSearch.anyDate')}
                onPress={() => setIsRangeSheetOpen(true)}
              />
            </Row>
          </>
        }
      />
      {isRangeSheetOpen && (
        <DateRangeSheet
          title={t('ticketSearch.dates')}
          range={range}
          presets={DATE_PRESETS}
          onSelect={setRange}
          onClear={() => setRange(null)}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
