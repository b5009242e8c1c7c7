import {
  addDays,
  ALL_DEPARTURES_PERMISSIONS,
  type Departure,
  MINUTE_MS,
  type StopReference,
} from '@bus/contract';
import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { formatCoach, formatDate } from '../../i18n/format';
import { useActor, useHasPermission } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Button, LinkButton } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { Chip } from '../../ui/choice-group';
import { DateStrip } from '../../ui/date-strip';
import { EmptyState } from '../../ui/empty-state';
import { Card, Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { SectionHeader } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { StopPickerSheet } from '../trip-search/stop-picker-sheet';
import { DepartureStatusBadge, DepartureTime } from './departure-status';
import { useListDeparturesInfiniteQuery } from './departures-api';

function DepartureCard({
  departure,
  title,
  date,
}: {
  departure: Departure;
  title: string;
  date: string;
}): ReactNode {
  const { t } = useTranslation();
  const { id, stopId, passengerCount, seatCount } = departure;
  return (
    <Touchable onPress={() => router.push(`/trips/${id}?stopId=${stopId}`)}>
      <Card gap="sm">
        <Row gap="md" align="flex-start">
          <DepartureTime times={departure} baseDate={date} />
          <Column isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatCoach(departure)}
            </Text>
          </Column>
        </Row>
        <Row gap="lg" justify="space-between">
          <Column gap="xs" isFlexible style={{ maxWidth: 140 }}>
            <Text variant="caption" color="secondaryText" isNumeric>
              {t('departures.load', { passengerCount, seatCount })}
            </Text>
            <ProgressBar value={passengerCount} max={seatCount} />
          </Column>
          <DepartureStatusBadge status={departure.status} delayMinutes={departure.delayMinutes} />
        </Row>
      </Card>
    </Touchable>
  );
}

export function DeparturesScreen(): ReactNode {
  const { t } = useTranslation();
  const { counter } = useActor();
  const canChooseStop = useHasPermission(ALL_DEPARTURES_PERMISSIONS);
  const counterStop = counter && { id: counter.stopId, name: counter.stopName };
  const [date, setDate] = useState(useToday());
  const [stop, setStop] = useState<StopReference | null>(counterStop);
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const [isPickingStop, setIsPickingStop] = useState(false);
  const query = useListDeparturesInfiniteQuery(
    { date, stopId: stop?.id, status: isOpenOnly ? 'open' : 'all' },
    usePolling(MINUTE_MS),
  );
  const nextDate = addDays(date, 1);

  return (
    <Screen title={t('departures.title')} subtitle={canChooseStop ? undefined : stop?.name}>
      <PagedList
        query={query}
        header={
          <>
            <DateStrip date={date} onChange={setDate} />
            {canChooseStop && (
              <ChipRow label={t('departures.stop')}>
                <Chip
                  label={t('departures.allTrips')}
                  isSelected={stop === null}
                  onPress={() => setStop(null)}
                />
                <Chip
                  icon={MapPin}
                  label={stop?.name ?? t('departures.chooseStop')}
                  isSelected={stop !== null}
                  onPress={() => setIsPickingStop(true)}
                />
              </ChipRow>
            )}
            <SectionHeader
              title={formatDate(date)}
              action={
                <LinkButton
                  label={t(isOpenOnly ? 'departures.showAll' : 'departures.showOpen')}
                  onPress={() => setIsOpenOnly(!isOpenOnly)}
                />
              }
            />
          </>
        }
        emptyState={
          <EmptyState
            icon={BusFront}
            title={t(isOpenOnly ? 'departures.noneOpenTitle' : 'departures.emptyTitle')}
            message={t('departures.emptyMessage')}
            action={
              <Button
                variant="tinted"
                label={t('departures.nextDay', { date: formatDate(nextDate) })}
                onPress={() => setDate(nextDate)}
              />
            }
          />
        }
        renderItem={(departure) => (
          <DepartureCard
            departure={departure}
            title={stop === null ? departure.routeName : departure.destinationName}
            date={date}
          />
        )}
      />
      {isPickingStop && (
        <StopPickerSheet
          title={t('departures.stop')}
          selectedId={stop?.id}
          recentStops={counterStop === null ? [] : [counterStop]}
          onSelect={setStop}
          onClose={() => setIsPickingStop(false)}
        />
      )}
    </Screen>
  );
}
