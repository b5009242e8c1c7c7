import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/icon';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Skeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';

/** A schematic ticket that shows where the company's name and footer are printed. */
export function TicketPreview({ name, ticketFooter }: { name: string; ticketFooter: string }): ReactNode {
  return (
    <Card style={{ paddingHorizontal: SPACING.xxl }}>
      <Text variant="heading" align="center">
        {name}
      </Text>
      <Divider />
      <Row gap="lg">
        <Column gap="sm" isFlexible>
          <Skeleton height={8} />
          <Skeleton height={8} width="80%" />
          <Skeleton height={8} width="50%" />
        </Column>
        <Icon icon={QrCode} color="outline" size={52} />
      </Row>
      {ticketFooter.trim() !== '' && (
        <>
          <Divider />
          <Text variant="detail" align="center">
            {ticketFooter}
          </Text>
        </>
      )}
    </Card>
  );
}
