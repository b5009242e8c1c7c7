import { type CancelRule, type CancelRuleInput, cancelRuleInputSchema } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPercentField } from '../../../ui/form/form-percent-field';
import { FormTextField } from '../../../ui/form/form-text-field';
import { parseHundredths } from '../../../ui/form/parse-hundredths';
import { validateWithSchema } from '../../../ui/form/validation';
import { Card } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import {
  useCreateCancelRuleMutation,
  useDeleteCancelRuleMutation,
  useGetCancelRuleQuery,
  useUpdateCancelRuleMutation,
} from './cancel-rules-api';

interface RuleValues {
  minHoursBeforeDeparture: string;
  feePercent: string;
}

function convertToRuleInput(values: RuleValues): CancelRuleInput {
  return {
    minHoursBeforeDeparture: parseHundredths(values.minHoursBeforeDeparture) / 100,
    feePercent: parseHundredths(values.feePercent) / 100,
  };
}

function convertToRuleValues(rule: CancelRule): RuleValues {
  return {
    minHoursBeforeDeparture: String(rule.minHoursBeforeDeparture),
    feePercent: String(rule.feePercent),
  };
}

function CancelRuleFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <FormTextField
          name="minHoursBeforeDeparture"
          nextName="feePercent"
          label={t('accounts.cancelRules.hours')}
          hint={t('accounts.cancelRules.hoursHint')}
          inputMode="numeric"
        />
        <FormPercentField
          name="feePercent"
          label={t('accounts.cancelRules.feePercent')}
          hint={t('accounts.cancelRules.feeHint')}
        />
      </Card>
      <Notice tone="primary" icon={Info} message={t('accounts.cancelRules.appliesToSoldTickets')} />
    </>
  );
}

function CancelRuleForm({
  rule,
  initialValues,
}: {
  rule?: CancelRule;
  initialValues: RuleValues;
}): ReactNode {
  const { t } = useTranslation();
  const [createRule] = useCreateCancelRuleMutation();
  const [updateRule] = useUpdateCancelRuleMutation();
  const [deleteRule] = useDeleteCancelRuleMutation();
  const fieldErrors = t('accounts.cancelRules.fieldErrors', { returnObjects: true });

  function saveRule(values: RuleValues): Promise<CancelRule> {
    const input = convertToRuleInput(values);
    return (rule ? updateRule({ ...input, id: rule.id }) : createRule(input)).unwrap();
  }

  return (
    <SetupFormScreen
      title={t(rule ? 'accounts.cancelRules.editTitle' : 'accounts.cancelRules.newTitle')}
      initialValues={initialValues}
      validate={(values) =>
        validateWithSchema(cancelRuleInputSchema, convertToRuleInput(values), fieldErrors)
      }
      onSave={saveRule}
      duplicateMessages={{ minHoursBeforeDeparture: t('accounts.cancelRules.duplicate') }}
      deletion={
        rule && {
          label: t('accounts.cancelRules.delete'),
          title: t('accounts.cancelRules.deleteTitle'),
          message: t('accounts.cancelRules.deleteMessage'),
          onDelete: () => deleteRule(rule.id).unwrap(),
        }
      }
    >
      {() => <CancelRuleFields />}
    </SetupFormScreen>
  );
}

export function NewCancelRuleScreen(): ReactNode {
  const { hours = '' } = useLocalSearchParams<{ hours?: string }>();
  return <CancelRuleForm initialValues={{ minHoursBeforeDeparture: hours, feePercent: '' }} />;
}

export function EditCancelRuleScreen(): ReactNode {
  const { t } = useTranslation();
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();
  const query = useGetCancelRuleQuery(ruleId);
  return (
    <RecordLoader title={t('accounts.cancelRules.editTitle')} query={query}>
      {(rule) => <CancelRuleForm rule={rule} initialValues={convertToRuleValues(rule)} />}
    </RecordLoader>
  );
}
