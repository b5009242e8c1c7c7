import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectToken } from '../../state/session-slice';
import { ConfirmSheet } from '../confirm-sheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call it before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks before the screen closes while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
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
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setBlockedNavigation(null)}
      onConfirm={() => {
        allowLeaving();
        blockedNavigation.repeat();
      }}
    />
  );
  return { discardSheet, allowLeaving };
}
