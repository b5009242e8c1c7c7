import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface DetailRowProps {
  title: string;
  /** Joined into one line under the title. Null values are left out. */
  details: (string | null)[];
  value: string;
}

export function DetailRow({ title, details, value }: DetailRowProps): ReactNode {
  return (
    <Row align="flex-start">
      <Column isFlexible>
        <Text variant="detailStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {details.filter((detail) => detail !== null).join(' · ')}
        </Text>
      </Column>
      <Text variant="detail" color="secondaryText" isNumeric>
        {value}
      </Text>
    </Row>
  );
}
