import type { Passenger, Ticket } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { CheckboxRow } from '../../ui/checkbox-row';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface SeatChecklistProps {
  ticket: Ticket;
  seatNumbers: string[];
  onChange: (seatNumbers: string[]) => void;
}

export function SeatChecklist({ ticket, seatNumbers, onChange }: SeatChecklistProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();

  function renderPassenger({ seatNumber, name, hasBoarded }: Passenger): ReactNode {
    const otherSeatNumbers = seatNumbers.filter((candidate) => candidate !== seatNumber);
    return (
      <CheckboxRow
        key={seatNumber}
        label={`${seatNumber} · ${name}`}
        hint={hasBoarded ? t('refunds.alreadyBoarded') : undefined}
        isChecked={seatNumbers.includes(seatNumber)}
        isDisabled={!ticket.cancellableSeatNumbers.includes(seatNumber)}
        trailing={
          <Text variant="detailStrong" isNumeric>
            {formatMoney(ticket.seatFareCents)}
          </Text>
        }
        onChange={(isChecked) => onChange(isChecked ? [...otherSeatNumbers, seatNumber] : otherSeatNumbers)}
      />
    );
  }

  return (
    <Column gap="sm">
      {ticket.passengers.filter((passenger) => !passenger.isCancelled).map(renderPassenger)}
    </Column>
  );
}
