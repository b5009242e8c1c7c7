import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Called by Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

// iOS does not present a Modal beside one that is open, and the pending request sheets open at any time.
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  // Unlike a Modal, the overlay does not take the focus from the field that it covers.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/** Covers the window while it is mounted, above every overlay that mounted earlier. */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactNode {
  if (Platform.OS === 'ios') return <WindowOverlay>{children}</WindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
