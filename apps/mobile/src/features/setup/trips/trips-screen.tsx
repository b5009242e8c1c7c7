import { getTimestampTime, type ScheduledTrip } from '@bus/contract';
import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCoach, formatDate } from '../../../i18n/format';
import { DateStrip } from '../../../ui/date-strip';
import { EmptyState } from '../../../ui/empty-state';
import { Icon } from '../../../ui/icon';
import { Card, Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useSearch } from '../../../ui/use-search';
import { DepartureStatusBadge } from '../../departures/departure-status';
import { SetupListScreen } from '../common/setup-list-screen';
import { useListScheduledTripsInfiniteQuery } from './trips-api';
import { useDateParam } from './use-date-param';

function TripRow({ trip }: { trip: ScheduledTrip }): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable onPress={() => router.push(`/setup/trips/${trip.id}`)}>
      <Card align="center" style={{ flexDirection: 'row', paddingVertical: SPACING.md }}>
        <Text variant="bodyStrong" isNumeric>
          {getTimestampTime(trip.departAt)}
        </Text>
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={3}>
            {trip.routeName}
          </Text>
          <Row canWrap>
            <Text variant="caption" color="secondaryText">
              {formatCoach(trip)}
            </Text>
            {trip.status !== 'scheduled' && <DepartureStatusBadge status={trip.status} delayMinutes={0} />}
          </Row>
        </Column>
        {trip.laterTripCount === 0 ? (
          <Icon icon={ChevronRight} color="secondaryText" />
        ) : (
          <View role="img" aria-label={t('network.trips.repeats')}>
            <Icon icon={Repeat} color="secondaryText" size={18} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const date = useDateParam();
  const search = useSearch();
  const query = useListScheduledTripsInfiniteQuery({ date, query: search.query });
  return (
    <SetupListScreen
      title={t('network.trips.title')}
      subtitle={formatDate(date)}
      searchLabel={t('network.trips.search')}
      search={search}
      query={query}
      addLabel={t('network.trips.add')}
      onAdd={() => router.push(`/setup/trips/new?date=${date}`)}
      header={<DateStrip date={date} onChange={(newDate) => router.setParams({ date: newDate })} />}
      emptyState={
        <EmptyState
          icon={BusFront}
          title={t('network.trips.emptyTitle')}
          message={t('network.trips.emptyMessage')}
        />
      }
      renderItem={(trip) => <TripRow trip={trip} />}
    />
  );
}
