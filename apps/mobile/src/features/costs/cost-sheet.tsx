import { costTypeSchema, type DepartureCost, MAX_COST_NOTE_LENGTH, type StaffMember } from '@bus/contract';
import { useFormik } from 'formik';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor, useMoneyFormatter } from '../../state/use-actor';
import { Chip } from '../../ui/choice-group';
import { FormAmountField } from '../../ui/form/form-amount-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { FormTextField } from '../../ui/form/form-text-field';
import { parseHundredths } from '../../ui/form/parse-hundredths';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SelectField } from '../../ui/select-field';
import { showSuccessToast } from '../../ui/toast';
import { StaffPickerSheet } from '../staff/staff-picker-sheet';
import { COST_ICONS } from './cost-icons';
import { convertToCostInput, type CostValues, createCostValues, validateCost } from './cost-values';
import { useCreateCostMutation, useUpdateCostMutation } from './costs-api';
import { DeleteCostButton } from './delete-cost-button';

interface CostSheetProps {
  tripId: string;
  /** The cost to edit. Without it, the sheet adds one. */
  cost?: DepartureCost;
  tripCosts: DepartureCost[];
  onClose: () => void;
}

export function CostSheet({ tripId, cost, tripCosts, onClose }: CostSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useActor().company;
  const formatMoney = useMoneyFormatter();
  const [createCost, creation] = useCreateCostMutation();
  const [updateCost, update] = useUpdateCostMutation();
  const [isPickingPayer, setIsPickingPayer] = useState(false);
  const formik = useFormik({
    initialValues: createCostValues(cost, currency),
    validate: (values) => validateCost(values, currency),
    onSubmit: saveCost,
  });
  const amountCents = parseHundredths(formik.values.amount);
  const isDuplicate =
    cost === undefined &&
    tripCosts.some((other) => other.type === formik.values.type && other.amountCents === amountCents);

  async function saveCost(values: CostValues): Promise<void> {
    const input = convertToCostInput(values);
    const { error } = await (cost
      ? updateCost({ costId: cost.id, ...input })
      : createCost({ tripId, ...input }));
    if (error !== undefined) return;
    onClose();
    showSuccessToast(t('costs.saved'));
  }

  function setPayer(payer?: StaffMember): void {
    void formik.setValues({
      ...formik.values,
      paidByUserId: payer?.id ?? null,
      paidByUserName: payer?.name ?? null,
    });
  }

  function getSubmitLabel(): string {
    if (cost || Number.isNaN(amountCents)) return t('common.save');
    return t(isDuplicate ? 'costs.addDuplicate' : 'costs.addAmount', { amount: formatMoney(amountCents) });
  }

  return (
    <FormSheet
      title={t(cost ? 'costs.edit' : 'costs.add')}
      formik={formik}
      submitLabel={getSubmitLabel()}
      error={creation.error ?? update.error}
      onClose={onClose}
    >
      <Row canWrap role="radiogroup" aria-label={t('costs.type')}>
        {costTypeSchema.options.map((type) => (
          <Row key={type} style={{ flexBasis: '40%', flexGrow: 1 }}>
            <Chip
              icon={COST_ICONS[type]}
              label={t(`costs.types.${type}`)}
              isSelected={type === formik.values.type}
              onPress={() => void formik.setFieldValue('type', type)}
              isFlexible
            />
          </Row>
        ))}
      </Row>
      <FormAmountField name="amount" nextName="note" label={t('costs.amount')} />
      {isDuplicate && <Notice message={t('costs.duplicate')} />}
      <FormTextField name="note" label={t('costs.note')} maxLength={MAX_COST_NOTE_LENGTH} />
      <SelectField
        label={t('costs.payer')}
        icon={Wallet}
        hint={t('costs.payerHint')}
        value={formik.values.paidByUserName ?? t('costs.office')}
        onPress={() => setIsPickingPayer(true)}
      />
      {cost && <DeleteCostButton cost={cost} onDeleted={onClose} />}
      {isPickingPayer && (
        <StaffPickerSheet
          title={t('costs.payer')}
          selectedId={formik.values.paidByUserId ?? undefined}
          clearOption={{ label: t('costs.office'), onSelect: () => setPayer() }}
          onSelect={setPayer}
          onClose={() => setIsPickingPayer(false)}
        />
      )}
    </FormSheet>
  );
}
