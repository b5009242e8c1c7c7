import type { Refund } from '@bus/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { PayoutSheet } from './payout-sheet';
import { useApproveRefundMutation } from './refunds-api';

function ApprovalSheet({ refund, onClose }: { refund: Refund; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const amount = useMoneyFormatter()(refund.amountCents);
  const [approveRefund, approval] = useApproveRefundMutation();

  async function submitApproval(): Promise<void> {
    const { error } = await approveRefund(refund);
    if (error !== undefined) return;
    onClose();
    showSuccessToast(t('refunds.approved'));
  }

  return (
    <ConfirmSheet
      variant="filled"
      title={t('refunds.approvalTitle')}
      message={t('refunds.approvalMessage')}
      confirmLabel={t('refunds.approveAmount', { amount })}
      mutation={approval}
      onConfirm={submitApproval}
      onClose={onClose}
    />
  );
}

interface DueRefundCardProps {
  refund: Refund;
  title: string;
  /** Shown beside the refund's status. */
  link?: ReactNode;
}

export function DueRefundCard({ refund, title, link }: DueRefundCardProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const [openSheet, setOpenSheet] = useState<'approval' | 'payout' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canPay = refund.payoutMethods.length > 0;
  const details = [
    t(`refunds.kinds.${refund.kind}`, { seats: refund.seatNumbers.join(', ') }),
    t(`refunds.originalMethods.${refund.method}`),
    refund.feeCents > 0 && t('refunds.afterFee', { fee: formatMoney(refund.feeCents) }),
  ];

  return (
    <Card>
      <Column>
        <Row>
          <Text variant="bodyStrong" isFlexible>
            {title}
          </Text>
          <Text variant="heading" isNumeric>
            {formatMoney(refund.amountCents)}
          </Text>
        </Row>
        <Text variant="caption" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Row justify="space-between">
        {refund.isAwaitingApproval ? (
          <Badge tone="warning" icon={Clock} label={t('refunds.needsApproval')} />
        ) : (
          <Badge tone="success" icon={Check} label={t('refunds.readyToPay')} />
        )}
        {link}
      </Row>
      {canPay && (
        <Row>
          {refund.canApprove && (
            <Button
              isFlexible
              variant="tinted"
              label={t('refunds.approve')}
              onPress={() => setOpenSheet('approval')}
            />
          )}
          <Button
            isFlexible
            variant="tinted"
            label={t('refunds.payOut')}
            onPress={() => setOpenSheet('payout')}
          />
        </Row>
      )}
      {openSheet === 'approval' && <ApprovalSheet refund={refund} onClose={closeSheet} />}
      {openSheet === 'payout' && <PayoutSheet refund={refund} onClose={closeSheet} />}
    </Card>
  );
}
