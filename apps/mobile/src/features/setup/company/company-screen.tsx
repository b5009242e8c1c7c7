import { type Company, companyChangesSchema } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/form/form-text-field';
import { validateWithSchema } from '../../../ui/form/validation';
import { Card } from '../../../ui/layout';
import { AmountRow, SectionHeader } from '../../../ui/list-row';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { useGetCompanyQuery, useUpdateCompanyMutation } from './company-api';
import { TicketPreview } from './ticket-preview';

/** "Kuala Lumpur" for `Asia/Kuala_Lumpur`. */
function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function CompanyForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const [updateCompany] = useUpdateCompanyMutation();
  const fieldErrors = t('accounts.company.fieldErrors', { returnObjects: true });
  return (
    <SetupFormScreen
      title={t('accounts.company.title')}
      initialValues={{ name: company.name, ticketFooter: company.ticketFooter }}
      validate={(values) => validateWithSchema(companyChangesSchema, values, fieldErrors)}
      onSave={(values) => updateCompany(values).unwrap()}
    >
      {({ values }) => (
        <>
          <Card>
            <FormTextField
              name="name"
              nextName="ticketFooter"
              label={t('accounts.company.name')}
              autoCapitalize="words"
            />
            <FormTextField
              name="ticketFooter"
              label={t('accounts.company.ticketFooter')}
              hint={t('accounts.company.ticketFooterHint')}
              multiline
            />
          </Card>
          <SectionHeader title={t('accounts.company.preview')} />
          <TicketPreview {...values} />
          <SectionHeader title={t('accounts.company.fixedDetails')} />
          <Card>
            <AmountRow label={t('session.companyCode')} value={company.code} />
            <AmountRow label={t('accounts.company.currency')} value={company.currency} />
            <AmountRow label={t('accounts.company.timezone')} value={formatTimezone(company.timezone)} />
          </Card>
        </>
      )}
    </SetupFormScreen>
  );
}

export function CompanyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetCompanyQuery(undefined);
  return (
    <RecordLoader title={t('accounts.company.title')} query={query}>
      {(company) => <CompanyForm company={company} />}
    </RecordLoader>
  );
}
