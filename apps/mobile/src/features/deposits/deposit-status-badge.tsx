import type { DepositStatus } from '@bus/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

const APPEARANCE_BY_STATUS = {
  recorded: { icon: Clock, tone: 'warning' },
  confirmed: { icon: Check, tone: 'success' },
} as const;

export function DepositStatusBadge({ status }: { status: DepositStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...APPEARANCE_BY_STATUS[status]} label={t(`deposits.statuses.${status}`)} />;
}
