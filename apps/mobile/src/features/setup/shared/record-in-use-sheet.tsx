import { type RecordInUseDetails, recordInUseDetailsSchema, type BlockingRecord } from '@bus/contract';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BusFront from 'lucide-react-native/icons/bus-front';
import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../../api/api-error';
import { formatDateTime } from '../../../i18n/format';
import { useToday } from '../../../state/use-server-time';
import { Button } from '../../../ui/button';
import { IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

const ICON_BY_RECORD_TYPE: Record<BlockingRecord['type'], LucideIcon> = {
  counter: Store,
  fare: Banknote,
  route: Route,
  trip: BusFront,
  user: UserRound,
};

/** Returns the details of a RECORD_IN_USE error, or undefined for any other value. */
export function parseRecordInUse(error: unknown): RecordInUseDetails | undefined {
  const { code, details } = convertToApiError(error);
  return code === 'RECORD_IN_USE' ? recordInUseDetailsSchema.safeParse(details).data : undefined;
}

function RecordRow({ record: { type, name, departAt } }: { record: BlockingRecord }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const typeName = t(`setup.inUse.types.${type}`);
  return (
    <Row gap="md">
      <IconTile icon={ICON_BY_RECORD_TYPE[type]} tone="warning" />
      <Column isFlexible>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {departAt === undefined ? typeName : `${typeName} · ${formatDateTime(departAt, today)}`}
        </Text>
      </Column>
    </Row>
  );
}

interface RecordInUseSheetProps {
  details: RecordInUseDetails;
  onClose: () => void;
}

/** Names the records because of which the server refused a change or a deletion. */
export function RecordInUseSheet({ details, onClose }: RecordInUseSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`setup.inUse.${details.reason}.title`)}
      onClose={onClose}
      footer={<Button variant="tinted" label={t('common.discard.cancel')} onPress={onClose} />}
    >
      <Text role="alert" color="secondaryText">
        {t(`setup.inUse.${details.reason}.message`)}
      </Text>
      {details.records.map((record) => (
        <RecordRow key={record.id} record={record} />
      ))}
      {details.hasMoreRecords && (
        <Text variant="detail" color="secondaryText">
          {t('setup.inUse.more')}
        </Text>
      )}
    </Sheet>
  );
}
