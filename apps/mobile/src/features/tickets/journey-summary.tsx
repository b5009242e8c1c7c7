import { getTimestampDate, getTimestampTime, type Ticket } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCoach, formatDate, formatDuration, formatMinutes } from '../../i18n/format';
import { Column, Row } from '../../ui/layout';
import { StopMarker } from '../../ui/stop-marker';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';

interface JourneyStopProps {
  timestamp: string;
  name: string;
  details: string[];
  isDestination?: boolean;
}

function JourneyStop({ timestamp, name, details, isDestination = false }: JourneyStopProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Text variant="bodyStrong" isNumeric>
        {getTimestampTime(timestamp)}
      </Text>
      <Column align="center" style={styles.track}>
        <StopMarker isDestination={isDestination} />
        {!isDestination && <View style={styles.line} />}
      </Column>
      <Column isFlexible style={!isDestination && styles.origin}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {[formatDate(getTimestampDate(timestamp)), ...details].join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

export function JourneySummary({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const delay =
    ticket.delayMinutes > 0 ? [t('common.late', { duration: formatMinutes(ticket.delayMinutes) })] : [];
  return (
    <View>
      <JourneyStop
        timestamp={ticket.departAt}
        name={ticket.boardingStopName}
        details={[formatCoach(ticket), ...delay]}
      />
      <JourneyStop
        timestamp={ticket.arriveAt}
        name={ticket.droppingStopName}
        details={[formatDuration(ticket.departAt, ticket.arriveAt)]}
        isDestination
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { paddingTop: SPACING.xs },
  line: { flex: 1, width: 2, marginBottom: -SPACING.xs, backgroundColor: colors.primary },
  origin: { paddingBottom: SPACING.md },
}));
