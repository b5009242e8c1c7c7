import { type Fare, formatAmount, getCurrencySymbol, getFareKey, type Route } from '@bus/contract';
import { useFormikContext } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useActor } from '../../../state/use-actor';
import { Badge } from '../../../ui/badge';
import { FieldError } from '../../../ui/field';
import { useInputRegistry } from '../../../ui/form/form';
import { Column, ListCard, Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { TextField, type TextInputHandle } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import type { RouteStop } from '../routes/route-stops';
import type { FareEdit, FareEdits } from './fare-edits';

const AMOUNT_FIELD_WIDTH = 132;

interface FareRowProps {
  fromStop: RouteStop;
  toStop: RouteStop;
  layoutId: string | null;
  text: string;
  /** The fare for all layouts, which applies while a layout's own fare is empty. */
  inheritedText: string;
  error?: string;
  onChange: (edit: FareEdit) => void;
}

// Reads nothing from Formik's context, so that a keystroke re-renders one row instead of up to 99.
const FareRow = memo(function FareRow({
  fromStop,
  toStop,
  layoutId,
  text,
  inheritedText,
  error,
  onChange,
}: FareRowProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useActor().company;
  const inputs = useInputRegistry();
  const segment = { fromStopId: fromStop.stopId, toStopId: toStop.stopId, layoutId };
  const name = `${getFareKey(segment)}.text`;
  const isEmpty = text.trim() === '';
  const registerInput = useCallback(
    (input: TextInputHandle | null) => void (input === null ? inputs.delete(name) : inputs.set(name, input)),
    [inputs, name],
  );

  function focusNextInput(): void {
    const nextInput = [...inputs.values()][[...inputs.keys()].indexOf(name) + 1];
    if (nextInput === undefined) Keyboard.dismiss();
    else nextInput.focus();
  }

  return (
    <Column gap="xs" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
      <Row gap="md">
        <Column gap="xs" align="flex-start" isFlexible>
          <Text variant="detailStrong">{t('network.fares.to', { name: toStop.name })}</Text>
          {isEmpty && inheritedText === '' && (
            <Badge tone="warning" icon={CircleAlert} label={t('network.fares.noFare')} />
          )}
          {isEmpty && inheritedText !== '' && (
            <Text variant="caption" color="secondaryText">
              {t('network.fares.inherited')}
            </Text>
          )}
        </Column>
        <View style={{ width: AMOUNT_FIELD_WIDTH }}>
          <TextField
            ref={registerInput}
            isCompact
            isInvalid={error !== undefined}
            label={t('network.fares.fareLabel', { fromName: fromStop.name, toName: toStop.name })}
            placeholder={inheritedText}
            inputMode="decimal"
            returnKeyType="next"
            submitBehavior="submit"
            selectTextOnFocus
            accessory={<Text color="secondaryText">{getCurrencySymbol(currency)}</Text>}
            value={text}
            onChangeText={(newText) => onChange({ ...segment, text: newText })}
            onSubmitEditing={focusNextInput}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </Column>
  );
});

interface OriginFaresProps {
  route: Route;
  fromStop: RouteStop;
  layoutId: string | null;
  savedFares: Fare[];
}

/** The fares from one stop to each later stop. */
export function OriginFares({ route, fromStop, layoutId, savedFares }: OriginFaresProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useActor().company;
  const { values: edits, errors, setFieldValue } = useFormikContext<FareEdits>();
  const changeFare = useCallback(
    (edit: FareEdit) => void setFieldValue(getFareKey(edit), edit),
    [setFieldValue],
  );
  const savedTextByKey = new Map(
    savedFares.map((fare) => [getFareKey(fare), formatAmount(fare.amountCents, currency)]),
  );
  const getText = (fareKey: string): string => edits[fareKey]?.text ?? savedTextByKey.get(fareKey) ?? '';

  return (
    <>
      <SectionHeader title={t('network.fares.from', { name: fromStop.name })} />
      <ListCard>
        {route.stops.slice(route.stops.indexOf(fromStop) + 1).map((toStop) => {
          const segment = { fromStopId: fromStop.stopId, toStopId: toStop.stopId };
          const fareKey = getFareKey({ ...segment, layoutId });
          return (
            <FareRow
              key={fareKey}
              fromStop={fromStop}
              toStop={toStop}
              layoutId={layoutId}
              text={getText(fareKey)}
              inheritedText={layoutId === null ? '' : getText(getFareKey({ ...segment, layoutId: null }))}
              error={errors[fareKey]?.text}
              onChange={changeFare}
            />
          );
        })}
      </ListCard>
    </>
  );
}
