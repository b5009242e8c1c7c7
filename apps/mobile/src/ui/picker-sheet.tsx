import type { ReactNode } from 'react';
import { OptionRow } from './list-row';
import { SearchableList, type SearchableListProps } from './searchable-list';
import { Sheet } from './sheet';

/** What the caller of a picker decides. */
export interface PickerProps<Item> {
  selectedId?: string;
  /** A first option that selects no item, such as "All agents". */
  clearOption?: { label: string; onSelect: () => unknown };
  onSelect: (item: Item) => unknown;
  onClose: () => void;
}

interface PickerSheetProps<Item extends { id: string }>
  extends PickerProps<Item>, Omit<SearchableListProps<Item>, 'renderItem'> {
  title: string;
  describeItem: (item: Item) => { title: string; subtitle?: string };
}

/** Picks one item of a searchable, paged list, and closes. */
export function PickerSheet<Item extends { id: string }>({
  title,
  selectedId,
  clearOption,
  header,
  describeItem,
  onSelect,
  onClose,
  ...listProps
}: PickerSheetProps<Item>): ReactNode {
  const clearRow = clearOption && listProps.search.text === '' && (
    <OptionRow
      title={clearOption.label}
      isSelected={selectedId === undefined}
      onPress={() => {
        onClose();
        clearOption.onSelect();
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchableList
        {...listProps}
        header={header ?? clearRow}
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
