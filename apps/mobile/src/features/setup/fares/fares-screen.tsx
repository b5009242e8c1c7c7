import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { RouteListScreen } from '../routes/routes-screen';
import { formatFareProgress } from './fare-edits';

export function FaresScreen(): ReactNode {
  const { t } = useTranslation();
  const noFaresBadge = <Badge tone="warning" icon={CircleAlert} label={t('network.fares.noFares')} />;
  return (
    <RouteListScreen
      title={t('network.fares.title')}
      emptyMessage={t('network.fares.emptyMessage')}
      renderItem={(route) => (
        <ListRow
          title={route.name}
          subtitle={formatFareProgress(route)}
          trailing={route.pricedSegmentCount === 0 ? noFaresBadge : undefined}
          onPress={() => router.push(`/setup/routes/${route.id}/fares`)}
        />
      )}
    />
  );
}
