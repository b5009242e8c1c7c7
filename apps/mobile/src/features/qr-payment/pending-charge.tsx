import type { Payment, Ticket } from '@bus/contract';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { useMoneyFormatter } from '../../state/use-actor';
import { CountdownBadge } from '../../ui/countdown-badge';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';
import { QrCode } from '../../ui/qr-code';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useChargePolling } from './use-charge-polling';

const QR_SIZE = 208;
const QR_BOX_SIZE = QR_SIZE + 2 * SPACING.sm;

function ChargeCode({
  charge,
  hasGatewayTimedOut,
}: {
  charge: Payment;
  hasGatewayTimedOut: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (charge.qrText !== null)
    return <QrCode value={charge.qrText} size={QR_SIZE} label={t('qrPayment.code')} />;
  if (charge.reference !== null) {
    return (
      <EmptyState
        icon={Smartphone}
        title={t('qrPayment.confirming.title')}
        message={t('qrPayment.confirming.message')}
      />
    );
  }
  if (hasGatewayTimedOut) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title={t('qrPayment.timeout.title')}
        message={t('qrPayment.timeout.message')}
      />
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width={QR_BOX_SIZE} height={QR_BOX_SIZE} />
    </Column>
  );
}

export function PendingCharge({ ticket, charge }: { ticket: Ticket; charge: Payment }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { hasGatewayTimedOut, error } = useChargePolling(charge);
  const { seatNumbers } = ticket;

  return (
    <>
      {convertToApiError(error).code === 'NO_CONNECTION' ? (
        <Notice message={t('qrPayment.offline')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {hasGatewayTimedOut && charge.reference !== null && <Notice message={t('qrPayment.statusUnknown')} />}
      <Card align="center">
        <Column gap="xs">
          <Text variant="detail" color="secondaryText" align="center">
            {t(charge.qrText === null ? 'qrPayment.amount' : 'qrPayment.prompt')}
          </Text>
          <Text variant="display" align="center" isNumeric>
            {formatMoney(charge.amountCents)}
          </Text>
        </Column>
        <ChargeCode charge={charge} hasGatewayTimedOut={hasGatewayTimedOut} />
        <Row canWrap justify="center">
          <Text variant="detailStrong" color="warning">
            {t('qrPayment.waiting')}
          </Text>
          {charge.expiresAt !== null && (
            <CountdownBadge
              expiresAt={charge.expiresAt}
              describeTime={(time) => t('qrPayment.timeLeft', { time })}
            />
          )}
        </Row>
      </Card>
      {ticket.status === 'held' && (
        <Row style={{ paddingHorizontal: SPACING.sm }}>
          <Icon icon={Lock} color="secondaryText" size={18} />
          <Text variant="detail" color="secondaryText" isFlexible>
            {t('qrPayment.seatsHeld', { count: seatNumbers.length, seats: seatNumbers.join(', ') })}
          </Text>
        </Row>
      )}
    </>
  );
}
