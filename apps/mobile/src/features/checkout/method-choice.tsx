import type { PaymentMethod } from '@bus/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../ui/choice-group';

const METHOD_ICONS = { cash: Banknote, card: CreditCard, qr: QrCode };

interface MethodChoiceProps {
  label: string;
  methods: readonly PaymentMethod[];
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => unknown;
}

export function MethodChoice({ methods, ...props }: MethodChoiceProps): ReactNode {
  const { t } = useTranslation();
  const choices = methods.map((value) => ({
    value,
    label: t(`common.paymentMethods.${value}`),
    icon: METHOD_ICONS[value],
  }));
  return <ChoiceGroup {...props} choices={choices} />;
}
