import type { ActiveHold } from '@bus/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useToday } from '../../state/use-server-time';
import { CountdownBadge } from '../../ui/countdown-badge';
import { ListCard } from '../../ui/layout';
import { ListRow, SectionHeader } from '../../ui/list-row';
import { HoldSheet } from '../seat-map/hold-sheet';

export function ActiveHolds({ holds }: { holds: ActiveHold[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [openTicketId, setOpenTicketId] = useState<string | null>(null);
  const openHold = holds.find((hold) => hold.ticketId === openTicketId);
  if (holds.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('dashboard.holds')} />
      <ListCard>
        {holds.map((hold) => (
          <ListRow
            key={hold.ticketId}
            title={hold.seatNumbers.join(', ')}
            subtitle={`${hold.droppingStopName} · ${formatDateTime(hold.departAt, today)}`}
            trailing={<CountdownBadge expiresAt={hold.expiresAt} />}
            onPress={() => setOpenTicketId(hold.ticketId)}
          />
        ))}
      </ListCard>
      {openHold && (
        <HoldSheet
          ticketId={openHold.ticketId}
          seatNumbers={openHold.seatNumbers}
          onClose={() => setOpenTicketId(null)}
        />
      )}
    </>
  );
}
