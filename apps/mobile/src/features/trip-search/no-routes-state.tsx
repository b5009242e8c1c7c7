import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';

/** What trip search shows until the company has its first trip. */
export function NoRoutesState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Route}
      title={t('tripSearch.noRoutesTitle')}
      message={t('tripSearch.noRoutesMessage')}
    />
  );
}
