import type { Ticket } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDoubleTapGuard } from './use-double-tap-guard';

export type CheckoutIntent = 'book' | 'sell';

interface CheckoutActionsProps {
  ticket: Ticket;
  /** The action whose request is in flight. */
  activeIntent: CheckoutIntent | null;
  onSubmit: (intent: CheckoutIntent) => unknown;
}

export function CheckoutActions({ ticket, activeIntent, onSubmit }: CheckoutActionsProps): ReactNode {
  const { t } = useTranslation();
  const total = useMoneyFormatter()(ticket.totalFareCents);
  const isHold = ticket.status === 'held';
  const canBook = ticket.allowedActions.includes('book');
  // With stored passengers the form is valid at once, and Sell appears under the button that opened it.
  const isGuarding = useDoubleTapGuard(ticket.passengers.length > 0);
  return (
    <>
      {isHold && !canBook && (
        <Text variant="caption" color="secondaryText">
          {t('errors.BOOKING_CLOSED')}
        </Text>
      )}
      <Row>
        {isHold && (
          <Button
            variant="tinted"
            label={t('checkout.book')}
            isDisabled={!canBook}
            isLoading={activeIntent === 'book'}
            onPress={() => onSubmit('book')}
          />
        )}
        <Button
          isFlexible
          label={t('checkout.sell', { total })}
          isDisabled={isGuarding}
          isLoading={activeIntent === 'sell'}
          onPress={() => onSubmit('sell')}
        />
      </Row>
    </>
  );
}
