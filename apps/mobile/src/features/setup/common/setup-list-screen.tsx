import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { SearchableList, type SearchableListProps } from '../../../ui/searchable-list';

interface SetupListScreenProps<Item extends { id: string }> extends SearchableListProps<Item> {
  title: string;
  subtitle?: string;
  addLabel: string;
  onAdd: () => void;
}

/** A searchable, paged list of setup records, with the button that adds one pinned at the bottom. */
export function SetupListScreen<Item extends { id: string }>({
  title,
  subtitle,
  addLabel,
  onAdd,
  ...listProps
}: SetupListScreenProps<Item>): ReactNode {
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<Button icon={Plus} label={addLabel} onPress={onAdd} />}
    >
      <SearchableList {...listProps} />
    </Screen>
  );
}
