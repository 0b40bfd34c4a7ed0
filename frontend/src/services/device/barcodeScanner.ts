import type { ComponentType } from 'react';

export interface CameraViewProps {
  /** Called for every frame that shows a barcode, so one code arrives many times. */
  onBarcode: (value: string) => void;
  /** Called when the camera is missing or fails. */
  onError: () => void;
}

export interface BarcodeScanner {
  /** Prompts only if the user has not answered yet. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent with the live camera image. */
  CameraView: ComponentType<CameraViewProps>;
}
