import type { TripStop } from '@bus/contract';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../i18n/format';
import { useToday } from '../../state/use-server-time';
import { OptionRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

interface TripStopPickerSheetProps {
  title: string;
  stops: TripStop[];
  selectedId: string;
  onSelect: (stop: TripStop) => unknown;
  onClose: () => void;
}

export function TripStopPickerSheet({
  title,
  stops,
  selectedId,
  onSelect,
  onClose,
}: TripStopPickerSheetProps): ReactNode {
  const today = useToday();
  return (
    <Sheet title={title} onClose={onClose}>
      {stops.map((stop) => (
        <OptionRow
          key={stop.stopId}
          title={stop.name}
          subtitle={formatDateTime(stop.expectedAt, today)}
          isSelected={stop.stopId === selectedId}
          onPress={() => {
            onSelect(stop);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
