import type { CostType } from '@bus/contract';
import type { LucideIcon } from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Milestone from 'lucide-react-native/icons/milestone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

export const COST_ICONS: Record<CostType, LucideIcon> = {
  fuel: Fuel,
  toll: Milestone,
  allowance: HandCoins,
  other: ReceiptText,
};
