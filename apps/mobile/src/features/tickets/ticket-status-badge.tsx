import type { TicketStatus } from '@bus/contract';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

const STATUS_APPEARANCES: Record<TicketStatus, { tone: Tone; icon: LucideIcon }> = {
  held: { tone: 'warning', icon: Clock },
  booked: { tone: 'booked', icon: Bookmark },
  sold: { tone: 'success', icon: Check },
  cancelled: { tone: 'danger', icon: CircleX },
  rescheduled: { tone: 'primary', icon: CalendarSync },
  refunded: { tone: 'neutral', icon: Undo2 },
};

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`tickets.statuses.${status}`)} />;
}
