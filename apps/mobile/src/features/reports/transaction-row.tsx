import { formatPnr, type LedgerEntryType, type Transaction } from '@bus/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Fuel from 'lucide-react-native/icons/fuel';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { IconTile } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const APPEARANCE_BY_TYPE: Record<LedgerEntryType, { icon: LucideIcon; tone: Tone }> = {
  sale: { icon: TicketCheck, tone: 'success' },
  refund: { icon: Undo2, tone: 'danger' },
  commission: { icon: Percent, tone: 'booked' },
  deposit: { icon: Landmark, tone: 'primary' },
  cost: { icon: Fuel, tone: 'warning' },
  overpayment: { icon: CircleAlert, tone: 'warning' },
  transfer: { icon: ArrowLeftRight, tone: 'neutral' },
};

function formatTitle(t: TFunction, { type, amountCents }: Transaction): string {
  if (type === 'commission' && amountCents < 0) return t('reports.entryTypes.commissionReversal');
  if (type === 'overpayment' && amountCents < 0) return t('reports.entryTypes.overpaymentRefund');
  if (type === 'cost' && amountCents > 0) return t('reports.entryTypes.costReversal');
  return t(`reports.entryTypes.${type}`);
}

function formatSubject(t: TFunction, { pnr, coachNumber }: Transaction): string | null {
  if (pnr !== null) return formatPnr(pnr);
  return coachNumber === null ? null : t('reports.coach', { coachNumber });
}

function formatChannel(t: TFunction, { type, channel }: Transaction): string | null {
  if (channel !== null) return t(`reports.channels.${channel}.name`);
  return type === 'cost' ? t('reports.paidByOffice') : null;
}

function getRecordPath({ ticketId, depositId }: Transaction): string | null {
  if (ticketId !== null) return `/tickets/${ticketId}`;
  return depositId === null ? null : `/deposits/${depositId}`;
}

function CaptionLine({ parts }: { parts: (string | null)[] }): ReactNode {
  const text = parts.filter((part) => part !== null).join(' · ');
  if (text === '') return null;
  return (
    <Text variant="caption" color="secondaryText">
      {text}
    </Text>
  );
}

interface TransactionRowProps {
  transaction: Transaction;
  shouldShowUser?: boolean;
}

/** Opens the transaction's ticket or deposit, if it has one. */
export function TransactionRow({ transaction, shouldShowUser = false }: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const { type, amountCents, reference, userName, createdAt } = transaction;
  const recordPath = getRecordPath(transaction);
  const card = (
    <Card
      accessible={recordPath === null}
      align="center"
      style={{ flexDirection: 'row', paddingVertical: SPACING.md }}
    >
      <IconTile {...APPEARANCE_BY_TYPE[type]} size={36} />
      <Column isFlexible>
        <Row>
          <Text variant="bodyStrong" isFlexible>
            {formatTitle(t, transaction)}
          </Text>
          <Text variant="bodyStrong" isNumeric>
            {formatMoney(amountCents)}
          </Text>
        </Row>
        <CaptionLine
          parts={[
            formatSubject(t, transaction),
            formatChannel(t, transaction),
            reference === null ? null : t('reports.reference', { reference }),
          ]}
        />
        <CaptionLine parts={[formatDateTime(createdAt, today), shouldShowUser ? userName : null]} />
      </Column>
    </Card>
  );
  return recordPath === null ? card : <Touchable onPress={() => router.push(recordPath)}>{card}</Touchable>;
}
