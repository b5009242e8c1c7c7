import type { ReactNode } from 'react';
import { OptionRow } from './list-row';
import { SearchableList, type SearchableListProps } from './searchable-list';
import { Sheet } from './sheet';

interface PickerSheetProps<Item extends { id: string }> extends Omit<
  SearchableListProps<Item>,
  'renderItem'
> {
  title: string;
  selectedId?: string;
  describeItem: (item: Item) => { title: string; subtitle?: string };
  onSelect: (item: Item) => unknown;
  onClose: () => void;
}

/** Picks one item of a searchable, paged list, and closes. */
export function PickerSheet<Item extends { id: string }>({
  title,
  selectedId,
  describeItem,
  onSelect,
  onClose,
  ...listProps
}: PickerSheetProps<Item>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchableList
        {...listProps}
        renderItem={(item) => (
          <OptionRow
            {...describeItem(item)}
            isSelected={item.id === selectedId}
            onPress={() => {
              onClose();
              onSelect(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}
