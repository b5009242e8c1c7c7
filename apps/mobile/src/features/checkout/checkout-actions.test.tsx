import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../i18n/i18n';
import { CheckoutActions } from './checkout-actions';

jest.mock('../../state/use-actor', () => ({ useMoneyFormatter: () => String }));
jest.useFakeTimers();

const BOOKING = {
  status: 'booked',
  totalFareCents: 50_000,
  allowedActions: ['sell'],
  passengers: [{ seatNumber: 'A1' }],
};

async function renderBookingActions() {
  const onSubmit = jest.fn();
  await render(
    <I18nextProvider i18n={i18n}>
      <CheckoutActions ticket={BOOKING} activeIntent={null} onSubmit={onSubmit} />
    </I18nextProvider>,
  );
  return onSubmit;
}

test('the second press of a double tap on Confirm sale does not sell the booking', async () => {
  const onSubmit = await renderBookingActions();
  await act(() => jest.advanceTimersByTime(300));

  await fireEvent.press(screen.getByRole('button'));

  expect(onSubmit).not.toHaveBeenCalled();
});

test('a booking can be sold once the double tap timeout has passed', async () => {
  const onSubmit = await renderBookingActions();
  await act(() => jest.advanceTimersByTime(400));

  await fireEvent.press(screen.getByRole('button'));

  expect(onSubmit).toHaveBeenCalledWith('sell');
});
