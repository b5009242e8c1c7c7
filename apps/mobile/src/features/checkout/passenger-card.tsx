import { type Gender, genderSchema } from '@bus/contract';
import { useField, useFormikContext } from 'formik';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { LinkButton } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { FormTextField } from '../../ui/form/form-text-field';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type PassengerValues, resolvePassengers } from './checkout-values';
import { useReturningPassenger } from './use-returning-passenger';

interface PassengerProps {
  passenger: PassengerValues;
  index: number;
}

function PassengerHeader({ passenger, index, action }: PassengerProps & { action: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Badge tone="primary" label={passenger.seatNumber} />
      <Column isFlexible>
        <Text role="heading" variant="bodyStrong">
          {t('checkout.passenger', { number: index + 1 })}
        </Text>
        {passenger.isSameAsFirst && (
          <Text variant="caption" color="secondaryText">
            {t('checkout.sameAsFirst')}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

function PassengerFields({ passenger, index }: PassengerProps): ReactNode {
  const { t } = useTranslation();
  const prefix = `passengers.${index}`;
  const isReturning = useReturningPassenger(prefix);
  const [, genderState, genderField] = useField<Gender | null>(`${prefix}.gender`);
  const [, { initialValue: wasSameAsFirst }] = useField<boolean>(`${prefix}.isSameAsFirst`);
  const [hasIdNumber, setHasIdNumber] = useState(passenger.idNumber !== '');
  return (
    <>
      <PassengerHeader
        passenger={passenger}
        index={index}
        action={
          !hasIdNumber && <LinkButton label={t('checkout.addId')} onPress={() => setHasIdNumber(true)} />
        }
      />
      <FormTextField
        isCompact
        name={`${prefix}.phone`}
        nextName={`${prefix}.name`}
        label={t('checkout.phone')}
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
        autoFocus={index === 0 && passenger.phone === ''}
        accessory={isReturning && <Badge tone="success" label={t('checkout.returning')} />}
      />
      <FormTextField
        isCompact
        name={`${prefix}.name`}
        nextName={hasIdNumber ? `${prefix}.idNumber` : undefined}
        label={t('checkout.name')}
        icon={UserRound}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={wasSameAsFirst}
        selectTextOnFocus={wasSameAsFirst}
      />
      {hasIdNumber && (
        <FormTextField
          isCompact
          name={`${prefix}.idNumber`}
          label={t('checkout.idNumber')}
          icon={IdCard}
          autoCapitalize="characters"
          autoFocus={passenger.idNumber === ''}
        />
      )}
      <ChoiceGroup
        label={t('checkout.gender')}
        choices={genderSchema.options.map((value) => ({ value, label: t(`checkout.genders.${value}`) }))}
        value={passenger.gender}
        onChange={genderField.setValue}
        error={genderState.touched ? genderState.error : undefined}
      />
    </>
  );
}

export function PassengerCard({ passenger, index }: PassengerProps): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<{ passengers: PassengerValues[] }>();

  function startEditing(): void {
    void setFieldValue(`passengers.${index}`, {
      ...resolvePassengers(values.passengers)[index],
      isSameAsFirst: false,
    });
  }

  return (
    <Card>
      {passenger.isSameAsFirst ? (
        <PassengerHeader
          passenger={passenger}
          index={index}
          action={
            <LinkButton
              label={t('common.edit')}
              accessibilityLabel={t('checkout.editPassenger', { number: index + 1 })}
              onPress={startEditing}
            />
          }
        />
      ) : (
        <PassengerFields passenger={passenger} index={index} />
      )}
    </Card>
  );
}
