import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../../ui/field';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface StepAction {
  label: string;
  onPress: () => void;
}

function StepButton({
  icon,
  label,
  isDisabled,
  onPress,
}: StepAction & { icon: LucideIcon; isDisabled: boolean }): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={useStyles().button}>
      <Icon icon={icon} color={isDisabled ? 'divider' : 'primary'} />
    </Touchable>
  );
}

interface StepperProps {
  label: string;
  count: number;
  maxCount: number;
  decrement: StepAction;
  increment: StepAction;
}

/** A count from 1 to `maxCount`. */
export function Stepper({ label, count, maxCount, decrement, increment }: StepperProps): ReactNode {
  return (
    <Column isFlexible>
      <Field label={label}>
        <View style={useStyles().stepper}>
          <StepButton {...decrement} icon={Minus} isDisabled={count <= 1} />
          <Text variant="bodyStrong" align="center" aria-live="polite" isNumeric isFlexible>
            {count}
          </Text>
          <StepButton {...increment} icon={Plus} isDisabled={count >= maxCount} />
        </View>
      </Field>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
