import { type Passenger, passengerChangesSchema, type Ticket } from '@bus/contract';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/form/form-sheet';
import { FormTextField } from '../../ui/form/form-text-field';
import { validateWithSchema } from '../../ui/form/validation';
import { showSuccessToast } from '../../ui/toast';
import { useCorrectPassengerMutation } from './tickets-api';

interface PassengerSheetProps {
  ticket: Ticket;
  passenger: Passenger;
  onClose: () => void;
}

/** Corrects a passenger's name or phone, and leads to the seat change. */
export function PassengerSheet({ ticket, passenger, onClose }: PassengerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { seatNumber, name, phone } = passenger;
  const [correctPassenger, correction] = useCorrectPassengerMutation();

  const formik = useFormik({
    initialValues: { name, phone },
    validate: (values) =>
      validateWithSchema(passengerChangesSchema, values, t('checkout.fieldErrors', { returnObjects: true })),
    onSubmit: async (values) => {
      if (values.name === name && values.phone === phone) return onClose();
      const { error } = await correctPassenger({ ...values, ticketId: ticket.id, seatNumber });
      if (error !== undefined) return;
      onClose();
      showSuccessToast(t('tickets.passengerSaved'));
    },
  });

  function openSeatChange(): void {
    onClose();
    router.navigate({
      pathname: '/tickets/[ticketId]/change-seat',
      params: { ticketId: ticket.id, seatNumber },
    });
  }

  return (
    <FormSheet
      title={t('tickets.passengerTitle', { seatNumber })}
      formik={formik}
      submitLabel={t('common.save')}
      error={correction.error}
      onClose={onClose}
    >
      <FormTextField
        name="name"
        nextName="phone"
        label={t('checkout.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField name="phone" label={t('checkout.phone')} inputMode="tel" autoComplete="off" />
      {ticket.allowedActions.includes('changeSeat') && !formik.dirty && (
        <Button variant="tinted" icon={Armchair} label={t('tickets.changeSeat')} onPress={openSeatChange} />
      )}
    </FormSheet>
  );
}
