import type { Notification, NotificationKind } from '@bus/contract';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const APPEARANCE_BY_KIND: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  trip_delayed: { icon: Clock, tone: 'warning' },
  trip_cancelled: { icon: CircleX, tone: 'danger' },
  layout_changed: { icon: Armchair, tone: 'booked' },
  deposit_recorded: { icon: Landmark, tone: 'primary' },
  deposit_confirmed: { icon: Landmark, tone: 'success' },
  refund_approval_requested: { icon: Undo2, tone: 'warning' },
  refund_approved: { icon: BadgeCheck, tone: 'success' },
  late_payment: { icon: QrCode, tone: 'danger' },
  wrong_currency_payment: { icon: QrCode, tone: 'danger' },
};

interface NotificationRowProps {
  notification: Notification;
  today: string;
  onPress: () => void;
}

export function NotificationRow({ notification, today, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { kind, title, body, read: isRead, createdAt } = notification;
  const { icon, tone } = APPEARANCE_BY_KIND[kind];
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />
          <Column gap="xs" isFlexible>
            <Row align="flex-start">
              <Column isFlexible>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption" color="secondaryText" isNumeric>
                  {formatDateTime(createdAt, today)}
                </Text>
              </Column>
              {!isRead && <Badge tone="primary" label={t('notifications.new')} />}
            </Row>
            <Text variant="detail" color={isRead ? 'secondaryText' : 'text'}>
              {body}
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
