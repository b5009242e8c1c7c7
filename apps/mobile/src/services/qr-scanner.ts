import type { ComponentType } from 'react';

export type ScannerFailure = 'denied' | 'unavailable';

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called several times a second while a code is in view. Never log or store `code`. */
  onDetect: (code: string) => void;
  onFailure: (failure: ScannerFailure) => void;
}

export interface QrScanner {
  /** The camera preview, which fills its parent. It asks for the camera permission when it mounts. */
  Camera: ComponentType<QrCameraProps>;
  /** Reads the camera permission without asking for it. */
  hasPermission(): Promise<boolean>;
  /** Opens the system screen where the user grants the permission. */
  openSettings(): Promise<void>;
}
