import Building2 from 'lucide-react-native/icons/building-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/form/form-text-field';

/** The `companyCode` and `username` fields. `nextName` is the field that follows them. */
export function AccountFields({ nextName }: { nextName?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="companyCode"
        nextName="username"
        label={t('session.companyCode')}
        icon={Building2}
        autoCapitalize="characters"
      />
      <FormTextField
        name="username"
        nextName={nextName}
        label={t('session.username')}
        icon={UserRound}
        autoCapitalize="none"
        autoComplete="username"
      />
    </>
  );
}
