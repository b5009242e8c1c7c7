import { formatPnr, type Refund, type Ticket } from '@bus/contract';
import { formatDateTime } from '../../../i18n/format';
import { sumAmountCents } from '../../payments/refund-rules';
import { type Block, createBanner, createCenteredText, createValueRow, DIVIDER } from '../rendering/blocks';
import { buildPrintDetails, type DocumentContext, joinDetails } from './document-context';

function buildRefundSection({ t, formatMoney }: DocumentContext, refund: Refund): Block[] {
  const { paidMethod, reference } = refund;
  const title = joinDetails(t(`printing.refundReceipt.kinds.${refund.kind}`), refund.seatNumbers.join(', '));
  const details = joinDetails(
    formatDateTime(t, refund.paidAt ?? refund.createdAt),
    reference && t('printing.refundReceipt.reference', { reference }),
  );
  const payoutLabel =
    paidMethod === null
      ? t('printing.refundReceipt.notPaidOut')
      : joinDetails(t('printing.refundReceipt.paidOut'), t(`printing.methods.${paidMethod}`));
  return [
    { type: 'row', main: { text: title, style: 'strong' } },
    { type: 'row', main: { text: details, style: 'small' } },
    ...(refund.feeCents > 0
      ? [createValueRow(t('printing.refundReceipt.fee'), formatMoney(refund.feeCents))]
      : []),
    createValueRow(payoutLabel, formatMoney(refund.amountCents)),
    DIVIDER,
  ];
}

function sumRefunds(refunds: Refund[], status: Refund['status']): number {
  return sumAmountCents(refunds.filter((refund) => refund.status === status));
}

/** Lists every refund of the ticket, so the receipt is also the passenger's proof of a refund that is due. */
export function buildRefundReceiptDocument(context: DocumentContext, ticket: Ticket): Block[] {
  const { t, actor, formatMoney } = context;
  const paidCents = sumRefunds(ticket.refunds, 'paid');
  const dueCents = sumRefunds(ticket.refunds, 'due');
  return [
    createCenteredText(actor.company.name, 'title'),
    createBanner(t('printing.refundReceipt.title')),
    createCenteredText(`${t('printing.pnr')} ${formatPnr(ticket.pnr)}`, 'title'),
    ...ticket.passengers.slice(0, 1).map(({ name }) => createCenteredText(name, 'body')),
    createCenteredText(`${ticket.boardingStopName} – ${ticket.droppingStopName}`, 'small'),
    createCenteredText(formatDateTime(t, ticket.departAt), 'small'),
    DIVIDER,
    ...ticket.refunds.flatMap((refund) => buildRefundSection(context, refund)),
    createValueRow(t('printing.refundReceipt.totalPaid'), formatMoney(paidCents), 'title'),
    ...(dueCents > 0
      ? [createValueRow(t('printing.refundReceipt.totalDue'), formatMoney(dueCents), 'title')]
      : []),
    DIVIDER,
    createCenteredText(t('printing.refundReceipt.notATicket'), 'small'),
    ...buildPrintDetails(context),
  ];
}
