import { getTimestampTime, type Manifest, type TripStop } from '@bus/contract';
import Ban from 'lucide-react-native/icons/ban';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { EmptyState } from '../../ui/empty-state';
import { Column, ListCard, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { SectionHeader } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { type QueryState, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { formatTripSummary } from '../departures/format-trip';
import { type BoardingGroup, createBoardingGroup, listBoardingGroups } from './boarding-groups';
import { BoardingProgress } from './boarding-progress';
import { DepartButton } from './depart-button';
import { PassengerRow } from './passenger-row';
import { ScanButton } from './scan-button';

interface PassengerGroupProps {
  group: BoardingGroup;
  tripId: string;
  canBoard: boolean;
}

function PassengerGroup({ group: { stop, passengers }, ...rowProps }: PassengerGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeader
        title={`${getTimestampTime(stop.expectedAt)} ${stop.name}`}
        action={
          <Text variant="caption" color="secondaryText">
            {t('boarding.passengerCount', { count: passengers.length })}
          </Text>
        }
      />
      <ListCard>
        {passengers.map((passenger) => (
          <PassengerRow
            key={`${passenger.ticketId}:${passenger.seatNumber}`}
            passenger={passenger}
            {...rowProps}
          />
        ))}
      </ListCard>
    </Column>
  );
}

interface PassengerListScreenProps {
  title: string;
  tripId: string;
  query: QueryState<Manifest>;
  /** The stop that the progress and the buttons apply to. */
  currentStop: TripStop | undefined;
  onStopChange?: (stop: TripStop) => void;
  headerAccessory?: ReactNode;
}

export function PassengerListScreen({
  tripId,
  query,
  currentStop,
  onStopChange,
  ...screenProps
}: PassengerListScreenProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const manifest = query.currentData;
  const currentGroup = manifest && currentStop && createBoardingGroup(manifest, currentStop);
  const isTripActive = manifest !== undefined && manifest.trip.status !== 'cancelled';
  const canBoard = useHasPermission('boarding.manage') && isTripActive;
  const canDepart = useHasPermission('departures.manage') && isTripActive && !currentStop?.isMarkedDeparted;

  return (
    <Screen
      {...screenProps}
      subtitle={manifest && formatTripSummary(manifest.trip, today)}
      footer={
        (canBoard || canDepart) && (
          <Row align="stretch">
            {canBoard && <ScanButton tripId={tripId} isMainAction={!canDepart} />}
            {canDepart && currentGroup && (
              <DepartButton
                tripId={tripId}
                stop={currentGroup.stop}
                missingCount={currentGroup.passengers.length - currentGroup.boardedCount}
              />
            )}
          </Row>
        )
      }
    >
      <List
        items={manifest === undefined ? [] : listBoardingGroups(manifest)}
        getKey={(group) => group.stop.stopId}
        renderItem={(group) => <PassengerGroup group={group} tripId={tripId} canBoard={canBoard} />}
        onRefresh={query.refetch}
        header={
          <QueryView query={query}>
            {({ trip }) =>
              trip.status === 'cancelled' ? (
                <Notice
                  tone="danger"
                  icon={Ban}
                  message={t('departures.cancelled', { reason: trip.cancelReason })}
                />
              ) : (
                currentGroup && (
                  <BoardingProgress trip={trip} group={currentGroup} onStopChange={onStopChange} />
                )
              )
            }
          </QueryView>
        }
        emptyState={
          manifest && (
            <EmptyState
              icon={UsersRound}
              title={t('boarding.emptyTitle')}
              message={t('boarding.emptyMessage')}
            />
          )
        }
        footer={
          canBoard &&
          manifest.passengers.length > 0 && (
            <Text variant="caption" color="secondaryText" align="center">
              {t('boarding.tapHelp')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
