import { getTimestampDate, getTimestampTime, type RescheduleQuote, type Ticket } from '@bus/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCoach, formatDate } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING } from '../../ui/theme';

function TripColumn({
  ticket,
  fareCents,
  isNew = false,
}: {
  ticket: Ticket;
  fareCents: number;
  isNew?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { departAt, seatNumbers } = ticket;
  return (
    <Column accessible isFlexible gap="sm" style={[styles.column, isNew && styles.newColumn]}>
      <Text variant="captionStrong" color={isNew ? 'primary' : 'secondaryText'}>
        {t(isNew ? 'reschedule.newTrip' : 'reschedule.oldTrip')}
      </Text>
      <Column>
        <Text variant="title" isNumeric>
          {getTimestampTime(departAt)}
        </Text>
        <Text variant="detailStrong">{formatDate(getTimestampDate(departAt))}</Text>
      </Column>
      <Column style={{ flexGrow: 1 }}>
        <Text variant="caption" color="secondaryText">
          {formatCoach(ticket)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('reschedule.seats', { count: seatNumbers.length, seats: seatNumbers.join(', ') })}
        </Text>
      </Column>
      <Text variant="bodyStrong" isNumeric>
        {formatMoney(fareCents)}
      </Text>
    </Column>
  );
}

export interface TripComparisonProps {
  oldTicket: Ticket;
  newTicket: Ticket;
  quote: RescheduleQuote;
}

export function TripComparison({ oldTicket, newTicket, quote }: TripComparisonProps): ReactNode {
  return (
    <Card style={{ padding: SPACING.sm }}>
      <Row gap="xs" align="stretch">
        <TripColumn ticket={oldTicket} fareCents={quote.oldFareCents} />
        <Column justify="center">
          <Icon icon={ArrowRight} color="secondaryText" size={16} />
        </Column>
        <TripColumn ticket={newTicket} fareCents={quote.newFareCents} isNew />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  column: { padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.background },
  newColumn: { backgroundColor: colors.primaryTint },
}));
