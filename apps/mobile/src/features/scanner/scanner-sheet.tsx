import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { ScannerFailure } from '../../services/qr-scanner';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createRepeatFilter } from './repeat-filter';
import { Viewfinder } from './viewfinder';

interface ScannerSheetProps {
  title: string;
  help: string;
  /** Called once each time a code comes into view. The sheet stays open. Never log or store `code`. */
  onScan: (code: string) => unknown;
  onClose: () => void;
  /** The way to go on without a camera. It is offered when the camera is denied or unavailable. */
  alternative: { label: string; onPress: () => unknown };
  /** Shows progress and reports no code, for example while a request is in flight. */
  isPaused?: boolean;
  /** Shown under the viewfinder, for the result of the last scan. */
  children?: ReactNode;
}

export function ScannerSheet({
  title,
  help,
  onScan,
  onClose,
  alternative,
  isPaused = false,
  children,
}: ScannerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { qrScanner, haptics } = useServices();
  const [failure, setFailure] = useState<ScannerFailure | null>(null);
  const [repeatFilter] = useState(createRepeatFilter);

  // Restarts the camera when the user returns from Settings with the permission granted.
  useEffect(() => {
    if (failure !== 'denied') return;
    async function checkPermission(): Promise<void> {
      if (await qrScanner.hasPermission()) setFailure(null);
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void checkPermission();
    });
    return () => subscription.remove();
  }, [failure, qrScanner]);

  function handleDetect(code: string): void {
    const nowMs = performance.now();
    if (repeatFilter.isRepeat(code, nowMs)) {
      repeatFilter.recordCode(code, nowMs);
    } else if (!isPaused) {
      repeatFilter.recordCode(code, nowMs);
      haptics.signalSelection();
      onScan(code);
    }
  }

  if (failure === null) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Viewfinder isPaused={isPaused} onDetect={handleDetect} onFailure={setFailure} />
        <Text variant="detail" color="secondaryText" align="center">
          {help}
        </Text>
        {children}
      </Sheet>
    );
  }

  const footer = (
    <>
      {failure === 'denied' ? (
        <Button label={t('scanner.openSettings')} onPress={() => qrScanner.openSettings()} />
      ) : (
        <Button label={t('common.retry')} onPress={() => setFailure(null)} />
      )}
      <Button variant="tinted" label={alternative.label} onPress={alternative.onPress} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t(`scanner.${failure}.title`)}
        message={t(`scanner.${failure}.message`)}
      />
    </Sheet>
  );
}
