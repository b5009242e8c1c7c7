import type { BoardingOutcome, BoardingResult } from '@bus/contract';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BusFront from 'lucide-react-native/icons/bus-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Repeat from 'lucide-react-native/icons/repeat';
import SearchX from 'lucide-react-native/icons/search-x';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, type Tone, TONE_COLORS, useColors } from '../../ui/theme';

const OUTCOME_APPEARANCES: Record<BoardingOutcome, { tone: Tone; icon: LucideIcon }> = {
  boarded: { tone: 'success', icon: CircleCheck },
  already_boarded: { tone: 'warning', icon: Repeat },
  unpaid: { tone: 'booked', icon: Banknote },
  wrong_stop: { tone: 'warning', icon: MapPinOff },
  wrong_trip: { tone: 'danger', icon: BusFront },
  cancelled: { tone: 'danger', icon: TicketX },
  not_found: { tone: 'danger', icon: SearchX },
};

interface ScanResultProps {
  result: BoardingResult;
  onOpenTicket: (ticketId: string) => void;
}

export function ScanResult({ result: { outcome, ticket }, onOpenTicket }: ScanResultProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const { tone, icon } = OUTCOME_APPEARANCES[outcome];
  const { foreground, background } = TONE_COLORS[tone];
  const messageValues = ticket && {
    name: ticket.passengers.find((passenger) => !passenger.isCancelled)?.name,
    seats: ticket.seatNumbers.join(', '),
    fare: formatMoney(ticket.totalFareCents),
    departure: formatDateTime(ticket.departAt, today),
    routeName: ticket.routeName,
    coachNumber: ticket.coachNumber,
    boardingStopName: ticket.boardingStopName,
    droppingStopName: ticket.droppingStopName,
  };

  return (
    <Card
      justify="center"
      style={{ flexGrow: 1, padding: SPACING.md, paddingRight: 0, backgroundColor: colors[background] }}
    >
      <Row>
        <Icon icon={icon} color={foreground} size={32} />
        <Column accessible role="alert" aria-live="assertive" isFlexible>
          <Text variant="heading" color={foreground}>
            {t(`boarding.outcomes.${outcome}.title`)}
          </Text>
          <Text variant="detail">{t(`boarding.outcomes.${outcome}.message`, { ...messageValues })}</Text>
        </Column>
        {ticket && (
          <IconButton
            icon={ChevronRight}
            color={foreground}
            label={t('boarding.openTicket')}
            onPress={() => onOpenTicket(ticket.id)}
          />
        )}
      </Row>
    </Card>
  );
}
