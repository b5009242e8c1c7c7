import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../state/use-actor';
import { Button } from '../../../ui/button';

interface AddRecordButtonProps {
  label: string;
  href: string;
  /** Closes the picker. */
  onClose: () => void;
}

/** The action of an empty picker. The form under the picker keeps its input while the record is added. */
export function AddRecordButton({ label, href, onClose }: AddRecordButtonProps): ReactNode {
  const canManageSetup = useHasPermission('setup.manage');

  function openForm(): void {
    onClose();
    router.push(href);
  }

  return canManageSetup && <Button variant="tinted" icon={Plus} label={label} onPress={openForm} />;
}
