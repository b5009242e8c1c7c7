import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { Card, Column } from '../../../ui/layout';
import type { QueryState } from '../../../ui/query-view';
import { Skeleton } from '../../../ui/skeleton';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';

const SKELETON_FIELD_COUNT = 3;

function FormSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="lg" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" height={12} />
          <Skeleton height={MIN_TOUCH_SIZE} />
        </Column>
      ))}
    </Card>
  );
}

interface RecordLoaderProps<Data> {
  title: string;
  /** A form reads its initial values once, so the endpoint of an edited record sets `keepUnusedDataFor: 0`. */
  query: QueryState<Data>;
  /** Renders the whole screen once the record has loaded. */
  children: (record: Data) => ReactNode;
}

/** Shows the loading and error states of a screen that cannot render without its record. */
export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return <FallbackScreen title={title} query={query} skeleton={<FormSkeleton />} />;
}
