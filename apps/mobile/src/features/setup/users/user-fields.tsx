import { useFormikContext } from 'formik';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '../../../ui/form/form-amount-field';
import { FormPasswordField } from '../../../ui/form/form-password-field';
import { FormPercentField } from '../../../ui/form/form-percent-field';
import { FormPickerField } from '../../../ui/form/form-picker-field';
import { FormTextField } from '../../../ui/form/form-text-field';
import { Card } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { formatRoleName } from '../../session/format-role-name';
import { CounterPickerSheet } from '../counters/counter-picker-sheet';
import { RolePickerSheet } from '../roles/role-picker-sheet';
import type { UserValues } from './user-values';

function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const hasPasswordField = useFormikContext<UserValues>().values.password !== undefined;
  return (
    <Card>
      <FormTextField
        name="displayName"
        nextName="username"
        label={t('accounts.users.displayName')}
        autoCapitalize="words"
      />
      <FormTextField
        name="username"
        nextName={hasPasswordField ? 'password' : undefined}
        label={t('session.username')}
        autoCapitalize="none"
        autoComplete="off"
      />
      {hasPasswordField && (
        <FormPasswordField
          name="password"
          label={t('session.password')}
          hint={t('accounts.users.passwordHint')}
          autoComplete="off"
        />
      )}
    </Card>
  );
}

function RoleField(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<UserValues>();
  return (
    <FormPickerField
      name="role"
      label={t('accounts.users.role')}
      icon={Shield}
      value={values.role ? formatRoleName(values.role.name) : undefined}
      renderPicker={(closePicker) => (
        <RolePickerSheet
          selectedId={values.role?.id}
          onSelect={(role) => setFieldValue('role', role)}
          onClose={closePicker}
        />
      )}
    />
  );
}

function CounterField(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<UserValues>();
  const { counter, role } = values;
  const missingCounterMessage = role?.permissions.includes('setup.manage')
    ? t('accounts.users.counterRequiredToSell')
    : t('accounts.users.counterRequiredToSignIn');
  return (
    <>
      <FormPickerField
        name="counter"
        label={t('accounts.users.counter')}
        icon={Store}
        value={counter?.name ?? t('session.noCounter')}
        renderPicker={(closePicker) => (
          <CounterPickerSheet
            selectedId={counter?.id}
            clearOption={{ label: t('session.noCounter'), onSelect: () => setFieldValue('counter', null) }}
            onSelect={({ id, name }) => setFieldValue('counter', { id, name })}
            onClose={closePicker}
          />
        )}
      />
      {counter === null && <Notice message={missingCounterMessage} />}
    </>
  );
}

export function UserFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IdentityCard />
      <Card>
        <RoleField />
        <CounterField />
      </Card>
      <Card>
        <FormAmountField
          name="refundLimitCents"
          nextName="commissionRate"
          label={t('accounts.users.refundLimit')}
          hint={t('accounts.users.refundLimitHint')}
          selectTextOnFocus
        />
        <FormPercentField
          name="commissionRate"
          nextName="email"
          label={t('accounts.users.commission')}
          hint={t('accounts.users.commissionHint')}
        />
      </Card>
      <Card>
        <FormTextField
          name="email"
          label={t('accounts.users.email')}
          hint={t('accounts.users.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
      </Card>
    </>
  );
}
