import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CameraViewProps } from '../../services/device/barcodeScanner';

/** Older paperbacks carry UPC-A. Reading it lets the screen say that it is not an ISBN. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a'];

/** Reads barcodes with ML Kit on Android. Metro resolves useBarcodeOutput.ios.ts on iOS. */
export function useBarcodeOutput({
  onBarcode,
  onError,
}: CameraViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onBarcode(rawValue);
        }
      }
    },
    onError,
  });
}
