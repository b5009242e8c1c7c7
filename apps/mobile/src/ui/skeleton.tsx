import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { Card, Column, Row } from './layout';
import { type ColorName, SPACING, useColors } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  color?: ColorName;
}

export function Skeleton({ width = '100%', height = 16, color = 'divider' }: SkeletonProps): ReactNode {
  return <View style={{ width, height, borderRadius: SPACING.sm, backgroundColor: useColors()[color] }} />;
}

/** Stands in for a list of cards. */
export function CardsSkeleton({ count = 4 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width="55%" height={22} />
            <Skeleton width="20%" height={22} />
          </Row>
          <Skeleton width="40%" />
        </Card>
      ))}
    </Column>
  );
}
