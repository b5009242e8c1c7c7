import type { Ticket, TicketAction } from '@bus/contract';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../state/use-actor';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CancellationSheet } from '../refunds/cancellation-sheet';
import type { CancellationMode } from '../refunds/cancellation-values';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isDisabled, onPress }: ActionTileProps): ReactNode {
  const color = isDisabled ? 'outline' : 'primary';
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={{ flex: 1 }}>
      <Card
        gap="xs"
        align="center"
        style={{
          flexGrow: 1,
          borderRadius: RADII.button,
          paddingHorizontal: SPACING.xs,
          paddingVertical: SPACING.md,
        }}
      >
        <Icon icon={icon} color={color} />
        <Text variant="detailStrong" color={color} align="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

/** Shows the actions of the user's role. One that the ticket does not allow now is disabled, with the reason below. */
export function TicketActions({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const canReschedule = useHasPermission('tickets.reschedule');
  const canCancel = useHasPermission('tickets.cancel');
  const [mode, setMode] = useState<CancellationMode | null>(null);
  const isIssued = ticket.status === 'booked' || ticket.status === 'sold';
  if (!isIssued || (!canReschedule && !canCancel)) return null;

  const isDisabled = (action: TicketAction): boolean => !ticket.allowedActions.includes(action);
  return (
    <Column gap="sm">
      <Row align="stretch">
        {canReschedule && (
          <ActionTile
            icon={CalendarSync}
            label={t('tickets.actions.reschedule')}
            isDisabled={isDisabled('reschedule')}
            onPress={() => router.navigate(`/tickets/${ticket.id}/reschedule`)}
          />
        )}
        {canCancel && ticket.status === 'sold' && (
          <ActionTile
            icon={Undo2}
            label={t('tickets.actions.refund')}
            isDisabled={isDisabled('refund')}
            onPress={() => setMode('refund')}
          />
        )}
        {canCancel && (
          <ActionTile
            icon={CircleX}
            label={t('tickets.actions.cancel')}
            isDisabled={isDisabled('cancel')}
            onPress={() => setMode('cancel')}
          />
        )}
      </Row>
      {ticket.restriction !== null && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(`tickets.restrictions.${ticket.restriction}`)}
        </Text>
      )}
      {mode !== null && <CancellationSheet ticket={ticket} mode={mode} onClose={() => setMode(null)} />}
    </Column>
  );
}
