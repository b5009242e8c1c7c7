import { type RecordInUseDetails, recordInUseDetailsSchema, type BlockingRecord } from '@bus/contract';
import { router } from 'expo-router';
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
import { useHasPermission } from '../../../state/use-actor';
import { useToday } from '../../../state/use-server-time';
import { Button } from '../../../ui/button';
import { IconTile } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';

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

function getRecordPath({ type, id }: BlockingRecord, reason: RecordInUseDetails['reason']): string {
  const pathByType: Record<BlockingRecord['type'], string> = {
    counter: `/setup/counters/${id}`,
    fare: '/setup/fares',
    route: `/setup/routes/${id}`,
    // A trip with tickets is delayed, cancelled or given another coach on its departure screen.
    trip: reason === 'seatsTaken' ? `/trips/${id}` : `/setup/trips/${id}`,
    user: `/setup/users/${id}`,
  };
  return pathByType[type];
}

function RecordRow({ record, onPress }: { record: BlockingRecord; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { type, name, departAt } = record;
  const canOpen = useHasPermission(type === 'user' ? 'users.manage' : 'setup.manage');
  const typeName = t(`setup.inUse.types.${type}`);
  return (
    <ListRow
      leading={<IconTile icon={ICON_BY_RECORD_TYPE[type]} tone="warning" />}
      title={name}
      subtitle={departAt === undefined ? typeName : `${typeName} · ${formatDateTime(departAt, today)}`}
      onPress={canOpen ? onPress : undefined}
    />
  );
}

interface RecordInUseSheetProps {
  details: RecordInUseDetails;
  onClose: () => void;
}

/** Names and opens the records because of which the server refused a change or a deletion. */
export function RecordInUseSheet({ details, onClose }: RecordInUseSheetProps): ReactNode {
  const { t } = useTranslation();

  function openRecord(record: BlockingRecord): void {
    onClose();
    router.push(getRecordPath(record, details.reason));
  }

  return (
    <Sheet
      title={t(`setup.inUse.${details.reason}.title`)}
      onClose={onClose}
      footer={<Button variant="tinted" label={t('common.discard.cancel')} onPress={onClose} />}
    >
      <Text role="alert" color="secondaryText">
        {t(`setup.inUse.${details.reason}.message`)}
      </Text>
      <Column style={{ marginHorizontal: -SPACING.lg }}>
        {details.records.map((record) => (
          <RecordRow key={record.id} record={record} onPress={() => openRecord(record)} />
        ))}
      </Column>
      {details.hasMoreRecords && (
        <Text variant="detail" color="secondaryText">
          {t('setup.inUse.more')}
        </Text>
      )}
    </Sheet>
  );
}
