import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { showErrorToast } from '../../ui/toast';
import { ScannerSheet } from '../scanner/scanner-sheet';
import { useChargeScannedCodeMutation } from './charges-api';

/** Charges the code in the passenger's wallet app instead of the displayed one. */
export function ScanCodeButton({ paymentId }: { paymentId: string }): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const [chargeScannedCode, request] = useChargeScannedCodeMutation();
  const closeScanner = (): void => setIsScanning(false);

  async function submitCode(scannedCode: string): Promise<void> {
    const { error } = await chargeScannedCode({ paymentId, scannedCode });
    closeScanner();
    if (error !== undefined) showErrorToast(error);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={ScanLine}
        label={t('qrPayment.scan')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScannerSheet
          title={t('qrPayment.scan')}
          help={t('qrPayment.scanHelp')}
          alternative={{ label: t('qrPayment.showCodeInstead'), onPress: closeScanner }}
          isPaused={request.isLoading}
          onScan={submitCode}
          onClose={closeScanner}
        />
      )}
    </>
  );
}
