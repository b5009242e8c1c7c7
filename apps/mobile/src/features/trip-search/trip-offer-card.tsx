import { countDaysBetween, getTimestampDate, getTimestampTime, type TripOffer } from '@bus/contract';
import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCoach, formatDuration, formatMinutes } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { Badge } from '../../ui/badge';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const LOW_SEAT_COUNT = 5;

function AvailabilityBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return <Badge label={t('tripSearch.soldOut')} />;
  if (count <= LOW_SEAT_COUNT)
    return <Badge tone="warning" icon={Armchair} label={t('tripSearch.seatsLeft', { count })} />;
  return <Badge tone="success" icon={Armchair} label={t('tripSearch.seatsFree', { count })} />;
}

function JourneyTimes({ departAt, arriveAt }: Pick<TripOffer, 'departAt' | 'arriveAt'>): ReactNode {
  const nightCount = countDaysBetween(getTimestampDate(departAt), getTimestampDate(arriveAt));
  return (
    <Row gap="xs" align="flex-start" style={{ flexGrow: 1 }}>
      <Text variant="heading" isNumeric>
        {getTimestampTime(departAt)}
      </Text>
      <Column style={{ flexGrow: 1, maxWidth: 160, marginHorizontal: SPACING.xs }}>
        <Text variant="caption" color="secondaryText" align="center">
          {formatDuration(departAt, arriveAt)}
        </Text>
        <Divider />
      </Column>
      <Text variant="heading" color="secondaryText" isNumeric style={{ fontFamily: 'Inter_500Medium' }}>
        {getTimestampTime(arriveAt)}
      </Text>
      {nightCount > 0 && (
        <Text variant="captionStrong" color="warning">
          +{nightCount}
        </Text>
      )}
    </Row>
  );
}

export function TripOfferCard({ offer, onPress }: { offer: TripOffer; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  return (
    <Touchable onPress={onPress}>
      <Card gap="sm" style={{ paddingTop: SPACING.md }}>
        <Row gap="lg" align="flex-end" justify="flex-end" canWrap>
          <JourneyTimes departAt={offer.departAt} arriveAt={offer.arriveAt} />
          <Column align="flex-end">
            <Text variant="caption" color="secondaryText">
              {t('tripSearch.fareFrom')}
            </Text>
            <Text variant="heading" isNumeric>
              {formatMoney(offer.minFareCents)}
            </Text>
          </Column>
        </Row>
        <Row justify="flex-end" canWrap>
          <Text variant="detail" color="secondaryText" style={{ flexGrow: 1, flexShrink: 1 }}>
            {formatCoach(offer)}
          </Text>
          {offer.isBoarding && <Badge tone="success" icon={DoorOpen} label={t('tripSearch.boarding')} />}
          {offer.delayMinutes > 0 && (
            <Badge
              tone="warning"
              icon={Clock}
              label={t('common.late', { duration: formatMinutes(offer.delayMinutes) })}
            />
          )}
          <AvailabilityBadge count={offer.freeSeatCount} />
        </Row>
      </Card>
    </Touchable>
  );
}
