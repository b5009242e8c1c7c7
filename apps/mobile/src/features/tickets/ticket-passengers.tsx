import type { Passenger, Ticket } from '@bus/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PassengerSheet } from './passenger-sheet';

function PassengerRow({
  passenger,
  fare,
  isEditable,
}: {
  passenger: Passenger;
  fare: string;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { seatNumber, name, phone, gender, idNumber, isCancelled, hasBoarded } = passenger;
  const details = [
    isCancelled && t('tickets.statuses.cancelled'),
    hasBoarded && !isCancelled && t('tickets.events.boarded'),
    phone,
    t(`checkout.genders.${gender}`),
    idNumber !== null && t('tickets.idNumber', { idNumber }),
  ];
  return (
    <Row style={{ minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs }}>
      <Badge tone={isCancelled ? 'neutral' : 'primary'} label={seatNumber} />
      <Column isFlexible>
        <Row canWrap justify="space-between" style={{ rowGap: 0 }}>
          <Text
            variant="detailStrong"
            color={isCancelled ? 'secondaryText' : 'text'}
            style={[{ flexShrink: 1 }, isCancelled && { textDecorationLine: 'line-through' }]}
          >
            {name}
          </Text>
          <Text variant="detail" color="secondaryText" isNumeric style={{ marginLeft: 'auto' }}>
            {fare}
          </Text>
        </Row>
        <Text variant="caption" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {isEditable && <Icon icon={Pencil} color="primary" size={16} />}
    </Row>
  );
}

/** The passengers, or only the seats of a hold that has none yet. */
export function TicketPassengers({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const fare = useMoneyFormatter()(ticket.seatFareCents);
  const [editedPassenger, setEditedPassenger] = useState<Passenger | null>(null);

  if (ticket.passengers.length === 0) {
    return (
      <Row canWrap>
        {ticket.seatNumbers.map((seatNumber) => (
          <Badge key={seatNumber} tone="primary" label={seatNumber} />
        ))}
      </Row>
    );
  }
  return (
    <Column style={{ marginVertical: -SPACING.sm }}>
      {ticket.passengers.map((passenger, index) =>
        ticket.allowedActions.includes('editPassenger') && !passenger.isCancelled ? (
          <Touchable
            key={index}
            accessibilityHint={t('tickets.editPassenger')}
            onPress={() => setEditedPassenger(passenger)}
          >
            <PassengerRow passenger={passenger} fare={fare} isEditable />
          </Touchable>
        ) : (
          <PassengerRow key={index} passenger={passenger} fare={fare} isEditable={false} />
        ),
      )}
      {editedPassenger && (
        <PassengerSheet
          ticket={ticket}
          passenger={editedPassenger}
          onClose={() => setEditedPassenger(null)}
        />
      )}
    </Column>
  );
}
