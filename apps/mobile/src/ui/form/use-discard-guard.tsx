import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToken } from '../../state/session-slice';
import { DiscardSheet } from './discard-sheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call it before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks before the screen closes while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const isSignedIn = useSelector(selectToken) !== null;
  const [isLeavingAllowed, setIsLeavingAllowed] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(
    hasUnsavedInput && isSignedIn && !isLeavingAllowed,
    setBlockedNavigation,
  );

  function allowLeaving(): void {
    setIsLeavingAllowed(true);
    setBlockedNavigation(null);
    disablePrevention();
  }

  const discardSheet = blockedNavigation && (
    <DiscardSheet
      onClose={() => setBlockedNavigation(null)}
      onConfirm={() => {
        allowLeaving();
        blockedNavigation.repeat();
      }}
    />
  );
  return { discardSheet, allowLeaving };
}
